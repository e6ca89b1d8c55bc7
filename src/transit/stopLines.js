import { destinationOf } from './destination';
import { byCode } from './lines';

/** The lines that call at a stop, in natural order. */
export const linesAt = (stop) =>
  [...new Set(stop.calls.map(({ pattern }) => pattern.line))].sort(byCode);

export const boardingCallsAt = (stop) =>
  stop.calls.filter(({ pattern, position }) => pattern.canBoard[position]);

/** How many trips make some calls, on any day. */
export const countTrips = (calls) =>
  calls.reduce((sum, { pattern }) => sum + pattern.trips.length, 0);

/** Where the buses that pick up at a stop go, the best served first. */
export const destinationsFrom = (stop, placeOf) => {
  const destinations = boardingCallsAt(stop)
    .sort((a, b) => b.pattern.trips.length - a.pattern.trips.length)
    .map(({ pattern, position }) => destinationOf(pattern, position, placeOf));
  return [...new Set(destinations)];
};
