import { departuresBetween } from '../../src/transit/departures';
import { earliestArrival } from '../../src/transit/planner/bestTimes';
import { planTrip } from '../../src/transit/planner/planTrip';

const instantOf = (text) => {
  const instant = Date.parse(text);
  if (Number.isNaN(instant)) throw new Error(`${text} is not an ISO instant`);
  return instant;
};

const toIso = (instant) => instant && new Date(instant).toISOString();

const stopOf = (network, id) => {
  if (network.stopById.has(id)) return network.stopById.get(id);
  throw new Error(`Consortium ${network.consortiumId} has no stop ${id}`);
};

const requestOf = (network, { origin, destination, at }) => ({
  origin: { stops: [stopOf(network, origin)] },
  destination: { stops: [stopOf(network, destination)] },
  time: instantOf(at),
});

/** How each kind of question is answered. */
export const QUESTIONS = {
  counts: (network) => ({ stops: network.stops.length, lines: network.lines.length }),

  departures: (network, { stop, from, until }) =>
    departuresBetween(network, stopOf(network, stop), instantOf(from), instantOf(until)).map(
      ({ time, line }) => ({ time: toIso(time), line: line.code })
    ),

  direct: (network, question) =>
    planTrip(network, requestOf(network, question)).direct.map(({ arriveAt }) => ({
      arriveAt: toIso(arriveAt),
    })),

  earliest: (network, question) => ({
    arriveAt: toIso(earliestArrival(network, requestOf(network, question))),
  }),
};
