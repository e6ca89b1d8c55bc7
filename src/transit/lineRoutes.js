import { remember } from './remember';

export const DIRECTIONS = ['outbound', 'return'];

const BUSY_SHARE = 0.8;

/** One pattern for each distinct list of stops, the most travelled first. */
const toVariants = (patterns) => {
  const variants = new Map();
  for (const pattern of patterns) {
    const key = pattern.stops.map(({ id }) => id).join();
    const variant = remember(variants, key, () => ({ pattern, weeklyTrips: 0 }));
    for (const { service } of pattern.trips) variant.weeklyTrips += service.weekdays.length;
  }
  return [...variants.values()]
    .sort((a, b) => b.weeklyTrips - a.weeklyTrips)
    .map(({ pattern }) => pattern);
};

/** The directions in which a line runs, as `[{ direction, variants }]`. */
export const directionsOf = (line) =>
  DIRECTIONS.map((direction) => ({
    direction,
    variants: toVariants(line.patterns.filter((pattern) => pattern.direction === direction)),
  })).filter(({ variants }) => variants.length > 0);

/** Every stop of some variants, once each. A detour's stops follow the stop where it branches off. */
export const stopsOfVariants = (variants) => {
  const stops = [];
  for (const variant of variants) {
    let position = 0;
    for (const stop of new Set(variant.stops)) {
      if (!stops.includes(stop)) stops.splice(position, 0, stop);
      position = stops.indexOf(stop) + 1;
    }
  }
  return stops;
};

export const callsGoing = (stop, { line, direction }) =>
  stop.calls.filter(({ pattern }) => pattern.line === line && pattern.direction === direction);

/** The first stop of a pattern at which most of its direction's trips call, whatever their variant. */
export const firstBusyStop = (pattern) => {
  const tripCounts = pattern.stops.map(
    (stop) => new Set(callsGoing(stop, pattern).flatMap((call) => call.pattern.trips)).size
  );
  const most = Math.max(...tripCounts.slice(0, -1));
  return pattern.stops[tripCounts.findIndex((count) => count >= most * BUSY_SHARE)];
};

/** A stop midway along the part of a variant that the main one does not serve. */
export const detourStop = (variant, mainVariant) => {
  const extraStops = variant.stops.slice(1, -1).filter((stop) => !mainVariant.stops.includes(stop));
  return extraStops[Math.floor(extraStops.length / 2)];
};
