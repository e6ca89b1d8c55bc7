// The one place that decides which trips run on a day. Boards, timetables and the planner all ask it.
import { servicesOn } from './calendar';
import { remember } from './remember';
import { isRuledOutByNote } from './tripNotes';

const sameItems = (a, b) => a.length === b.length && a.every((item, index) => item === b[index]);

const hasSameCalls = (a, b) =>
  sameItems(a.minutes, b.minutes) &&
  sameItems(a.pattern.stops, b.pattern.stops) &&
  sameItems(a.pattern.canBoard, b.pattern.canBoard) &&
  sameItems(a.pattern.canAlight, b.pattern.canAlight);

/** A line is worked out whole, because the feed repeats some trips across its routes. */
const findLineTrips = (line, runs) => {
  const tripsByStart = new Map();
  const isFirstOfItsKind = (trip) => {
    const startingTogether = remember(tripsByStart, trip.minutes[0], () => []);
    if (startingTogether.some((other) => hasSameCalls(trip, other))) return false;
    startingTogether.push(trip);
    return true;
  };
  return new Map(
    line.patterns.map((pattern) => [pattern, pattern.trips.filter(runs).filter(isFirstOfItsKind)])
  );
};

const daysByNetwork = new WeakMap();

/** A pattern's trips on a service day, by first time. Minutes past 24:00 fall on the next date. */
export const tripsOn = (network, pattern, day) => {
  const days = remember(daysByNetwork, network, () => new Map());
  const { services, tripsByLine } = remember(days, day, () => ({
    services: servicesOn(network, day),
    tripsByLine: new Map(),
  }));
  const runs = (trip) => services.has(trip.service) && !isRuledOutByNote(network, trip, day);
  return remember(tripsByLine, pattern.line, (line) => findLineTrips(line, runs)).get(pattern);
};
