import { metresBetween } from '../distance';
import { remember } from '../remember';

export const MAX_WALK_METRES = 1000;

// Slower than people walk, because streets are longer than the straight line.
const METRES_PER_MINUTE = 60;

// Wider than the longest walk anywhere in Spain, so a walk ends in its own cell or one beside it.
const CELL_DEGREES = 0.0125;
const CELLS_PER_ROW = 360 / CELL_DEGREES;
const CELLS_AROUND = [-CELLS_PER_ROW, 0, CELLS_PER_ROW].flatMap((row) => [row - 1, row, row + 1]);

const cellOf = ({ lat, lng }) =>
  Math.floor(lat / CELL_DEGREES) * CELLS_PER_ROW + Math.floor(lng / CELL_DEGREES);

const groupByCell = ({ stops }) => {
  const cells = new Map();
  for (const stop of stops) remember(cells, cellOf(stop), () => []).push(stop);
  return cells;
};

const walkBetween = (from, to) => {
  const metres = metresBetween(from, to);
  return { from, to, metres, minutes: Math.ceil(metres / METRES_PER_MINUTE) };
};

const cellsByNetwork = new WeakMap();

const findWalks = (network, place) => {
  const cells = remember(cellsByNetwork, network, groupByCell);
  const walks = [];
  for (const offset of CELLS_AROUND) {
    for (const stop of cells.get(cellOf(place) + offset) ?? []) {
      const walk = walkBetween(place, stop);
      if (walk.metres <= MAX_WALK_METRES) walks.push(walk);
    }
  }
  return walks;
};

const walksByNetwork = new WeakMap();

/** Gives the walks from a stop to each stop in range. Staying put is a walk of no length. */
export const walksIn = (network) => {
  const known = remember(walksByNetwork, network, () => new Map());
  const find = (stop) => findWalks(network, stop);
  return (stop) => remember(known, stop, find);
};

const shorter = (a, b) => (a && a.metres <= b.metres ? a : b);

/** The shortest walk from one end of a journey to each stop in range of it. */
export const walksFromEnd = (network, end) => {
  if (!end.stops) return findWalks(network, end.point);
  const walkByStop = new Map();
  for (const walk of end.stops.flatMap(walksIn(network))) {
    walkByStop.set(walk.to, shorter(walkByStop.get(walk.to), walk));
  }
  return [...walkByStop.values()];
};

const placesOf = (end) => end.stops ?? [end.point];

/** The whole way on foot, however far that is. */
export const walkBetweenEnds = (origin, destination) =>
  placesOf(origin)
    .flatMap((from) => placesOf(destination).map((to) => walkBetween(from, to)))
    .reduce(shorter);
