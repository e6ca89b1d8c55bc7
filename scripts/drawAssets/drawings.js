// The SVG of each image in assets/. Marks are drawn in a square of 100 and pins in one of 48.
import { LIGHT_PALETTE } from '../../src/data/palettes';

const { primary: GREEN, accent: YELLOW } = LIGHT_PALETTE;
const GREY = '#4B514E';

const GROUND = `<rect width="100" height="100" fill="${GREEN}"/>`;

const hop = (
  scale
) => `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)" fill="none" stroke-linecap="round">
  <path d="M27 52C32 19 68 19 73 52" stroke="${YELLOW}" stroke-width="8"/>
  <circle cx="26" cy="68" r="7" stroke="white" stroke-width="5"/>
  <circle cx="74" cy="68" r="9.5" fill="white"/></g>`;

export const MARKS = {
  icon: { size: 1024, svg: GROUND + hop(1) },
  'adaptive-icon': { size: 1024, svg: hop(0.66) },
  splash: { size: 512, svg: hop(1) },
  mark: { size: 192, svg: GROUND + hop(0.85) },
};

const disc = (radius, fill, ring, ringWidth) =>
  `<circle cx="24" cy="24" r="${radius}" fill="${fill}" stroke="${ring}" stroke-width="${ringWidth}"/>`;

const label = (text, size) =>
  `<text x="24" y="24" dy=".36em" text-anchor="middle" font-family="Figtree" font-size="${size}" fill="white">${text}</text>`;

const starPoints = Array.from({ length: 10 }, (_, corner) => {
  const radius = corner % 2 ? 8 : 16;
  return `${24 + radius * Math.sin((corner * Math.PI) / 5)},${24 - radius * Math.cos((corner * Math.PI) / 5)}`;
});

const clusters = [3, 5, 10, 25, 50, 100].map((count, step) => [
  `cluster${count}`,
  disc(15 + step, GREY, 'white', 2) + label(`${count}+`, 13),
]);

export const PINS = {
  stop: disc(10, 'white', GREY, 5),
  routeStop: disc(3.5, 'white', GREY, 2),
  selected: disc(14, YELLOW, GREY, 3) + disc(5, GREY, 'none', 0),
  favourite: `<polygon points="${starPoints.join(' ')}" fill="${YELLOW}" stroke="${GREY}" stroke-width="2.5" stroke-linejoin="round"/>`,
  salesPoint: `<rect x="10" y="10" width="28" height="28" rx="8" fill="${GREEN}" stroke="white" stroke-width="2"/>${label('€', 17)}`,
  ...Object.fromEntries(clusters),
};
