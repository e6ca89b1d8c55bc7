import { metresBetween } from './distance';
import { remember } from './remember';

const SAME_PLACE_METRES = 300;

// Timing points have no position, so only their identity can close a loop.
export const isCircular = ({ stops }) =>
  stops[0] === stops.at(-1) ||
  (stops[0].lat !== null &&
    stops.length > 2 &&
    metresBetween(stops[0], stops.at(-1)) < SAME_PLACE_METRES);

const turningPositions = new WeakMap();

const findTurningPosition = (pattern) => {
  if (!isCircular(pattern)) return 0;
  const distances = pattern.stops.map((stop) => metresBetween(pattern.stops[0], stop));
  return distances.indexOf(Math.max(...distances));
};

/**
 * Where a bus is heading, as told to a rider at `position`: the last stop's town, or its name once
 * in that town. A circular line heads first for its far end.
 */
export const destinationOf = (pattern, position, placeOf) => {
  const turning = remember(turningPositions, pattern, findTurningPosition);
  const target = pattern.stops.at(position < turning ? turning : -1);
  const { town } = placeOf(target);
  return town && town !== placeOf(pattern.stops[position]).town ? town : target.name;
};
