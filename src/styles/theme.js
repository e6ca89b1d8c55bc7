import Color from 'color';
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import {
  MINIMUM_CONTRAST,
  contrastRatio,
  legibleOn,
  mix,
  needsLightText,
  textOn,
} from './contrast';
import { PAPER_FONTS } from './fonts';
import { DARK_PALETTE, LIGHT_PALETTE } from '../data/palettes';

/** The palette that a theme setting stands for while the phone is in `systemScheme`. */
export const paletteOf = (setting, systemScheme) => {
  if (setting.mode === 'custom') return setting;
  const scheme = setting.mode === 'system' ? systemScheme : setting.mode;
  return scheme === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
};

// Surfaces are lighter than the ground, unless that would wash out white text.
const surfaceOn = (background) => {
  const lighter = mix(background, 'white', needsLightText(background) ? 0.07 : 0.92);
  const isLegible = contrastRatio(textOn(background), lighter) >= MINIMUM_CONTRAST + 1;
  return isLegible ? lighter : mix(background, 'black', 0.25);
};

/** A whole Paper theme from three colours. */
export const buildTheme = ({ primary, background, accent }) => {
  const base = needsLightText(background) ? MD3DarkTheme : MD3LightTheme;
  const text = textOn(background);
  const surface = surfaceOn(background);
  const surfaceVariant = mix(surface, text, 0.08);
  const primaryContainer = mix(surface, primary, 0.16);
  const accentContainer = mix(surface, accent, 0.2);

  return {
    ...base,
    fonts: PAPER_FONTS,
    colors: {
      ...base.colors,
      background,
      onBackground: text,
      surface,
      onSurface: text,
      surfaceVariant,
      onSurfaceVariant: legibleOn(background, legibleOn(surfaceVariant, mix(text, surface, 0.32))),
      primary,
      onPrimary: textOn(primary),
      primaryContainer,
      onPrimaryContainer: textOn(primaryContainer),
      secondaryContainer: primaryContainer,
      onSecondaryContainer: textOn(primaryContainer),
      accent,
      onAccent: textOn(accent),
      accentContainer,
      onAccentContainer: textOn(accentContainer),
      error: legibleOn(background, base.colors.error),
      outline: mix(surface, text, 0.5),
      outlineVariant: mix(surface, text, 0.16),
      inverseSurface: text,
      inverseOnSurface: textOn(text),
      inversePrimary: legibleOn(text, accent),
      shadow: Color('black').alpha(0.16).string(),
      backdrop: Color('black').alpha(0.5).string(),
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
};
