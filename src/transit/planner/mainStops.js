import { metresBetween } from '../distance';
import { nearestWithin } from '../nearest';
import { countTrips } from '../stopLines';

// How far from the centre a main stop may be. A city's terminals lie all around its old town.
const CENTRAL_METRES = 800;
const OUTER_METRES = 3500;

const ACROSS_THE_ROAD_METRES = 60;
const MIN_CALLS_TO_SERVE = 4;

// The share of a stop's trips for which it must be the best stop in town.
const MIN_SHARE = 0.1;

const isEnd = ({ pattern, position }) => position === 0 || position === pattern.stops.length - 1;

const tripsEndingAt = (stop) => countTrips(stop.calls.filter(isEnd));

/** The busiest stop in the town's inner quarter, which leaves out a busy boundary road. */
const centreOf = (stops) => {
  // The root lets well served streets count for more without one road outweighing the town.
  const weighted = stops.map((stop) => ({ stop, weight: Math.sqrt(countTrips(stop.calls)) }));
  const remotenessOf = (from) =>
    weighted.reduce((sum, { stop, weight }) => sum + weight * metresBetween(from, stop), 0);
  const inner = weighted
    .map((each) => ({ ...each, remoteness: remotenessOf(each.stop) }))
    .sort((a, b) => a.remoteness - b.remoteness)
    .slice(0, Math.ceil(stops.length / 4));
  return inner.sort((a, b) => b.weight - a.weight)[0].stop;
};

/** The stops where a pattern takes riders out of the town, and those where it brings them in. */
const waysOutAndIn = ({ stops, canBoard, canAlight }, town) => {
  const inTown = stops.map((stop) => town.has(stop));
  if (!inTown.includes(false)) return [];
  return [
    stops.filter((_, at) => inTown[at] && canBoard[at] && at < inTown.lastIndexOf(false)),
    stops.filter((_, at) => inTown[at] && canAlight[at] && at > inTown.indexOf(false)),
  ];
};

const isTerminal = (stop) => tripsEndingAt(stop) > countTrips(stop.calls) / 2;

/** The best of a pattern's stops in town, or none if it only skirts the town. */
const bestStop = (choices, centre) => {
  const hubs = choices.filter((stop) => tripsEndingAt(stop) > countTrips(centre.calls) / 2);
  const terminals = choices.filter(isTerminal);
  const servesTheTown = choices.length >= MIN_CALLS_TO_SERVE;
  return (
    nearestWithin(hubs, centre, OUTER_METRES) ??
    nearestWithin(terminals, centre, CENTRAL_METRES) ??
    nearestWithin(choices, centre, CENTRAL_METRES) ??
    nearestWithin(terminals, centre, OUTER_METRES) ??
    nearestWithin(servesTheTown ? choices : [], centre, OUTER_METRES)
  );
};

/** The stops that stand for a town as an end of a journey: the best of each way in and out. */
export const mainStops = (stops) => {
  if (stops.length === 0) return [];
  const town = new Set(stops);
  const centre = centreOf(stops);
  const patterns = new Set(stops.flatMap(({ calls }) => calls.map(({ pattern }) => pattern)));
  const tripsChoosing = new Map();
  for (const pattern of patterns) {
    for (const choices of waysOutAndIn(pattern, town)) {
      const stop = bestStop(choices, centre);
      tripsChoosing.set(stop, (tripsChoosing.get(stop) ?? 0) + pattern.trips.length);
    }
  }
  // Journeys end at the first main stop they reach, so a rare trip must not cut the others short.
  const chosen = stops.filter(
    (stop) => tripsChoosing.get(stop) >= countTrips(stop.calls) * MIN_SHARE
  );
  if (chosen.length === 0) return stops;
  return stops.filter((stop) => nearestWithin(chosen, stop, ACROSS_THE_ROAD_METRES));
};
