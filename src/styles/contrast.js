import Color from 'color';

export const MINIMUM_CONTRAST = 4.5;

const INK = '#151716';
const PAPER = '#FFFFFF';

export const contrastRatio = (a, b) => Color(a).contrast(Color(b));

export const mix = (base, other, amount) => Color(base).mix(Color(other), amount).hex();

export const needsLightText = (ground) => contrastRatio(PAPER, ground) > contrastRatio(INK, ground);

export const textOn = (ground) => (needsLightText(ground) ? PAPER : INK);

/** `color`, moved towards the ground's text colour as far as it takes to be read there. */
export const legibleOn = (ground, color) =>
  [0, 0.2, 0.4, 0.6, 0.8]
    .map((amount) => mix(color, textOn(ground), amount))
    .find((candidate) => contrastRatio(candidate, ground) >= MINIMUM_CONTRAST) ?? textOn(ground);
