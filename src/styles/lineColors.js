import { textOn } from './contrast';

// The feed paints whole consortiums red, so a line's colour comes from its code instead.
// Their number is prime, so that codes a round step apart (110, 120, 130) differ too.
const LINE_COLORS = [
  '#C62F3B',
  '#1E6FC8',
  '#E8871E',
  '#1D7F4E',
  '#8A4FBF',
  '#1FA9B8',
  '#C23A86',
  '#86B22C',
  '#5560D6',
  '#B0532A',
  '#E2B714',
  '#0F7B85',
  '#EE7F93',
];

const TEXT_COLORS = LINE_COLORS.map(textOn);

const indexOf = (code) =>
  [...code].reduce((hash, letter) => (hash * 11 + letter.charCodeAt(0)) % LINE_COLORS.length, 0);

export const lineColor = (code) => LINE_COLORS[indexOf(code)];

export const lineTextColor = (code) => TEXT_COLORS[indexOf(code)];
