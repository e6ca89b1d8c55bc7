// The SVG of each image in assets/. Marks are drawn in a square of 100 and pins in one of 48.
import { LIGHT_PALETTE } from '../../src/data/palettes';

const { primary: GREEN, accent: YELLOW } = LIGHT_PALETTE;
const GREY = '#4B514E';

const GROUND = `<rect width="100" height="100" fill="${GREEN}"/>`;

const LEAPING_BUS = `
  <path d="M20 79Q50 55 80 79" fill="none" stroke="${YELLOW}" stroke-width="4" stroke-linecap="round" stroke-dasharray="0 8.25"/>
  <circle cx="20" cy="79" r="5" fill="${YELLOW}"/><circle cx="80" cy="79" r="5" fill="${YELLOW}"/>
  <g transform="rotate(-12 50 38)">
    <path d="M25 21H70Q78 21 79 30L80 45Q80 50 75 50H25Q20 50 20 45V26Q20 21 25 21Z" fill="white"/>
    <path d="M26 27H35V36H26ZM40 27H49V36H40ZM54 27H63V36H54ZM68 27H71Q74 27 74.3 31L75 39H68Z" fill="${GREEN}" stroke="${GREEN}" stroke-width="1.5" stroke-linejoin="round"/>
    <g fill="white" stroke="${GREEN}" stroke-width="2.5"><circle cx="34" cy="50" r="6"/><circle cx="66" cy="50" r="6"/></g>
  </g>`;

const hop = (scale) =>
  `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${LEAPING_BUS}</g>`;

export const MARKS = {
  icon: { size: 1024, svg: GROUND + hop(0.95) },
  'adaptive-icon': { size: 1024, svg: hop(0.62) },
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
  routeStop: disc(2.75, 'white', GREY, 1),
  selected: disc(14, YELLOW, GREY, 3) + disc(5, GREY, 'none', 0),
  favourite: `<polygon points="${starPoints.join(' ')}" fill="${YELLOW}" stroke="${GREY}" stroke-width="2.5" stroke-linejoin="round"/>`,
  salesPoint: `<rect x="10" y="10" width="28" height="28" rx="8" fill="${GREEN}" stroke="white" stroke-width="2"/>${label('€', 17)}`,
  ...Object.fromEntries(clusters),
};
