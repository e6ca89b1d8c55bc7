import * as fc from 'fast-check';

import { DARK_PALETTE, LIGHT_PALETTE } from '../../src/data/palettes';
import { contrastRatio } from '../../src/styles/contrast';
import { lineColor, lineTextColor } from '../../src/styles/lineColors';
import { parseHex } from '../../src/styles/parseHex';
import { buildTheme } from '../../src/styles/theme';
import { forAll } from '../support/forAll';

const anyColor = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('in the %s theme', (_, palette) => {
  const { colors } = buildTheme(palette);
  const grounds = [
    colors.background,
    colors.surface,
    colors.surfaceVariant,
    colors.accentContainer,
  ];

  test.each(['onSurface', 'onSurfaceVariant', 'primary', 'error'])(
    '%s text is legible on every ground',
    (text) => {
      expect(
        Math.min(...grounds.map((ground) => contrastRatio(colors[text], ground)))
      ).toBeGreaterThanOrEqual(4.5);
    }
  );
});

test('a chip, such as Reset, is legible in any custom theme', () => {
  forAll(fc.record({ primary: anyColor, background: anyColor, accent: anyColor }), (palette) => {
    const { onSurface, surface } = buildTheme(palette).colors;

    expect(contrastRatio(onSurface, surface)).toBeGreaterThanOrEqual(4.5);
  });
});

test('every line badge is legible', () => {
  forAll(fc.string(), (code) => {
    expect(contrastRatio(lineTextColor(code), lineColor(code))).toBeGreaterThanOrEqual(4.5);
  });
});

test.each(['#12', '#123', '#1234567', 'red', '12 34 56', '##123456', 'GGGGGG', ''])(
  '"%s" is not a colour',
  (typed) => {
    expect(parseHex(typed)).toBeNull();
  }
);
