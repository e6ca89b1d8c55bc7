import { metresBetween } from '../distance';
import { createGrid } from '../grid';
import { remember } from '../remember';

export const MAX_WALK_METRES = 1000;

// Slower than people walk, because streets are longer than the straight line.
const METRES_PER_MINUTE = 60;

const walkBetween = (from, to) => {
  const metres = metresBetween(from, to);
  return { from, to, metres, minutes: Math.ceil(metres / METRES_PER_MINUTE) };
};

const gridByNetwork = new WeakMap();

const findWalks = (network, place) => {
  const around = remember(gridByNetwork, network, ({ stops }) =>
    createGrid(stops, MAX_WALK_METRES)
  );
  return around(place)
    .map((stop) => walkBetween(place, stop))
    .filter(({ metres }) => metres <= MAX_WALK_METRES);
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
