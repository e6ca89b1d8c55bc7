import Color from 'color';

/** What a rider typed as '#RRGGBB', or null unless it is six hex digits with or without a '#'. */
export const parseHex = (typed) => {
  const digits = typed.trim().match(/^#?([0-9a-f]{6})$/i)?.[1];
  return digits ? Color(`#${digits}`).hex() : null;
};
