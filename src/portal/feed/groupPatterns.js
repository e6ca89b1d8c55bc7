import { inKeyOrder } from './ordering';
import { remember } from '../../transit/remember';

const bySequence = (a, b) => a.sequence - b.sequence || a.minute - b.minute || a.stop - b.stop;

const byTimes = (a, b) => {
  const at = a.minutes.findIndex((minute, position) => minute !== b.minutes[position]);
  return at === -1 ? 0 : a.minutes[at] - b.minutes[at];
};

const byServiceAndTimes = (a, b) => a.service - b.service || byTimes(a, b);

const describeCalls = (calls) => {
  const stops = [];
  const minutes = [];
  const noBoarding = [];
  const noAlighting = [];
  calls.sort(bySequence).forEach((call, position) => {
    stops.push(call.stop);
    minutes.push(call.minute);
    if (call.noBoarding) noBoarding.push(position);
    if (call.noAlighting) noAlighting.push(position);
  });
  return { stops, minutes, noBoarding, noAlighting };
};

/** Gathers the trips that share a route, direction, stops and boarding limits. */
export const groupPatterns = async (trips, pace) => {
  const groups = new Map();
  for (const { route, service, direction, shapeId, calls } of trips) {
    if (calls.length < 2) continue;
    const { stops, minutes, noBoarding, noAlighting } = describeCalls(calls);
    const key = JSON.stringify([route, direction, stops, noBoarding, noAlighting]);
    const group = remember(groups, key, () => ({
      pattern: { route, direction, stops, noBoarding, noAlighting, trips: [] },
      shapeIds: new Set(),
    }));
    group.pattern.trips.push({ service, minutes });
    if (shapeId) group.shapeIds.add(shapeId);
    await pace();
  }

  const patterns = [];
  for (const { pattern, shapeIds } of inKeyOrder(groups).items) {
    pattern.trips.sort(byServiceAndTimes);
    patterns.push({ ...pattern, shapeId: [...shapeIds].sort()[0] ?? null });
    await pace();
  }
  return patterns;
};
