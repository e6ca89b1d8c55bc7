import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { MD3LightTheme } from 'react-native-paper';

export const FONT_FILES = { Figtree_400Regular, Figtree_600SemiBold, Figtree_700Bold };

// Each weight is a family of its own. Given a weight as well, Android would use the system font.
export const REGULAR = { fontFamily: 'Figtree_400Regular', fontWeight: 'normal' };
export const SEMIBOLD = { fontFamily: 'Figtree_600SemiBold', fontWeight: 'normal' };
export const BOLD = { fontFamily: 'Figtree_700Bold', fontWeight: 'normal' };

const weightOf = (variant) => {
  if (/^(display|headline|titleLarge)/.test(variant)) return BOLD;
  return /^(title|label)/.test(variant) ? SEMIBOLD : REGULAR;
};

const variants = Object.fromEntries(
  Object.entries(MD3LightTheme.fonts).map(([variant, font]) => [
    variant,
    { ...font, ...weightOf(variant), letterSpacing: 0 },
  ])
);

export const PAPER_FONTS = { ...variants, heading: { ...BOLD, fontSize: 19, lineHeight: 24 } };
