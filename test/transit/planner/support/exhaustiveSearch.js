// Lists every journey that the rules allow. It shares no code with the planner.
import { MINUTE_MS, daysFrom } from '../../../../src/transit/days';
import { metresBetween } from '../../../../src/transit/distance';
import { instantAt, wallClockAt } from '../../../../src/transit/madridTime';
import { tripsOn } from '../../../../src/transit/runningTrips';

export const CHANGE_MS = 3 * MINUTE_MS;

export const walkMs = (metres) => (metres <= 1000 ? Math.ceil(metres / 60) * MINUTE_MS : Infinity);

const walkOf = (metres) => ({ metres, ms: walkMs(metres) });

export const placesOf = (end) => end.stops ?? [end.point];

export const windowOf = ({ time, arriveBy }) => {
  const { day, minutes } = wallClockAt(time);
  return arriveBy ? [instantAt(day - 1, minutes), time] : [time, instantAt(day + 1, minutes)];
};

const ridesOn = (trip, day) => {
  const { stops, canBoard, canAlight } = trip.pattern;
  return stops.flatMap((from, fromPosition) =>
    stops.flatMap((to, toPosition) => {
      if (toPosition <= fromPosition || !canBoard[fromPosition] || !canAlight[toPosition])
        return [];
      const departAt = instantAt(day, trip.minutes[fromPosition]);
      const arriveAt = instantAt(day, trip.minutes[toPosition]);
      return [{ kind: 'ride', trip, day, fromPosition, toPosition, from, to, departAt, arriveAt }];
    })
  );
};

/** Every ride from one call to a later one within the request's 24 hours. */
export const everyRide = (network, request) => {
  const [opensAt, closesAt] = windowOf(request);
  const tripsOf = (day) => network.patterns.flatMap((pattern) => tripsOn(network, pattern, day));
  return daysFrom(wallClockAt(request.time).day - 3, 6)
    .flatMap((day) => tripsOf(day).flatMap((trip) => ridesOn(trip, day)))
    .filter(({ departAt, arriveAt }) => departAt >= opensAt && arriveAt <= closesAt);
};

/** Each journey is `{ departAt, arriveAt, rides, metres }`. */
const everyJourney = (network, request) => {
  const [opensAt, closesAt] = windowOf(request);
  const metresTo = (end, stop) =>
    Math.min(...placesOf(end).map((place) => metresBetween(place, stop)));
  const rides = everyRide(network, request).map((ride) => ({
    ...ride,
    lastWalk: walkOf(metresTo(request.destination, ride.to)),
  }));
  const walks = network.stops.map((a) => network.stops.map((b) => walkOf(metresBetween(a, b))));
  const journeys = [];

  const follow = (ride, departAt, count, metres) => {
    const arriveAt = ride.arriveAt + ride.lastWalk.ms;
    if (arriveAt <= closesAt)
      journeys.push({ departAt, arriveAt, rides: count, metres: metres + ride.lastWalk.metres });
    if (count === 3) return;
    for (const next of rides) {
      const walk = walks[ride.to.index][next.from.index];
      const readyAt = ride.arriveAt + walk.ms + CHANGE_MS;
      if (readyAt <= next.departAt) follow(next, departAt, count + 1, metres + walk.metres);
    }
  };

  for (const ride of rides) {
    const walk = walkOf(metresTo(request.origin, ride.from));
    if (ride.departAt - walk.ms >= opensAt) follow(ride, ride.departAt - walk.ms, 1, walk.metres);
  }
  return journeys;
};

/** Those that no other beats on departure, arrival and rides. Of equals, one that walks least. */
export const unbeatenJourneys = (network, request) => {
  const bestFirst = (a, b) =>
    a.arriveAt - b.arriveAt || b.departAt - a.departAt || a.rides - b.rides || a.metres - b.metres;
  const kept = [];
  for (const journey of everyJourney(network, request).sort(bestFirst)) {
    const beats = (other) => other.departAt >= journey.departAt && other.rides <= journey.rides;
    if (!kept.some(beats)) kept.push(journey);
  }
  return kept;
};
