// The three colours from which a theme is built.
export const LIGHT_PALETTE = { primary: '#00693E', background: '#F6F6F6', accent: '#F5BD32' };
export const DARK_PALETTE = { primary: '#6FD6A0', background: '#121413', accent: '#F5BD32' };

export const SWATCHES = {
  primary: {
    green: '#00693E',
    blue: '#1554A8',
    red: '#B3261E',
    violet: '#6A3FA0',
    mint: '#6FD6A0',
    sky: '#8CC4FF',
  },
  background: {
    white: '#F6F6F6',
    cream: '#FBF3E0',
    sky: '#E6F0FA',
    navy: '#0E1B2E',
    charcoal: '#121413',
    black: '#000000',
  },
  accent: {
    yellow: '#F5BD32',
    orange: '#F2883B',
    pink: '#F29BB5',
    turquoise: '#4CC9C0',
    blue: '#1554A8',
    green: '#00693E',
  },
};
