import { byArrival, journeyOf, rideLeg } from './journeys';
import { patternsAt } from './searchRounds';

const MAX_DIRECT = 10;

const positionsOf = (pattern, stops, allowed) =>
  pattern.stops.flatMap((stop, position) =>
    allowed[position] && stops.includes(stop) ? [position] : []
  );

/** One ride a run: to its earliest arrival, from the last chance to board before that. */
const ridesAlong = (pattern, { lanesOf, from, until }, { origin, destination }) => {
  const boardings = positionsOf(pattern, origin.stops, pattern.canBoard);
  const alightings = positionsOf(pattern, destination.stops, pattern.canAlight);
  if (alightings.length === 0) return [];

  const rideOn = (run) => {
    const inTime = boardings.filter((position) => run.times[position] >= from);
    const alighting = alightings.find((position) => inTime.some((boarding) => boarding < position));
    if (alighting === undefined || run.times[alighting] > until) return [];
    const boarding = Math.max(...inTime.filter((position) => position < alighting));
    return [rideLeg(run, boarding, alighting)];
  };
  return lanesOf(pattern).flatMap(({ runs }) => runs.flatMap(rideOn));
};

/** The journeys on one trip from stop to stop that arrive nearest to the chosen time. */
export const directJourneys = (network, { forward }, request) => {
  if (!request.origin.stops || !request.destination.stops) return [];
  const journeys = patternsAt(network, request.origin.stops)
    .flatMap((pattern) => ridesAlong(pattern, forward, request))
    .map((ride) => journeyOf([ride]))
    .sort(byArrival);
  return request.arriveBy ? journeys.slice(-MAX_DIRECT) : journeys.slice(0, MAX_DIRECT);
};
