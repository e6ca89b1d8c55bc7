import { remember } from './remember';

// A degree of longitude is longer than this anywhere in Spain, and one of latitude is too.
const METRES_PER_DEGREE = 80000;

/** Gives `around(point)`: every place within `metres` of it and some a little further, without a full scan. */
export const createGrid = (places, metres) => {
  const cellDegrees = metres / METRES_PER_DEGREE;
  const cellsPerRow = Math.ceil(360 / cellDegrees);
  const neighbours = [-cellsPerRow, 0, cellsPerRow].flatMap((row) => [row - 1, row, row + 1]);
  const cellOf = ({ lat, lng }) =>
    Math.floor(lat / cellDegrees) * cellsPerRow + Math.floor(lng / cellDegrees);

  const cells = new Map();
  for (const place of places) remember(cells, cellOf(place), () => []).push(place);

  const blocks = new Map();
  const blockAround = (cell) => neighbours.flatMap((offset) => cells.get(cell + offset) ?? []);
  return (point) => remember(blocks, cellOf(point), blockAround);
};
