// What a stop's departure board shows.
import { isHoliday, isPublishedOn, serviceDayAt } from './calendar';
import { MINUTE_MS } from './days';
import { byTime, departuresBetween } from './departures';
import { instantAt, wallClockAt } from './madridTime';
import { linesAt } from './stopLines';

// A departure goes when its rounded-up minutes fall below -1.
const GONE_AFTER_MS = 2 * MINUTE_MS;
// To a rider the 00:30 is tonight's bus, even where the consortium files it under tomorrow.
const EARLIEST_DAWN = 4 * 60;
const FEWEST_ROWS = 3;
const FIRST_BUSES = 10;
const DAYS_AHEAD = 7;

const markLastBuses = (departures) => {
  const lastOfEachWay = new Map();
  for (const departure of departures) {
    lastOfEachWay.set(departure.line.id + departure.trip.pattern.direction, departure);
  }
  for (const departure of lastOfEachWay.values()) departure.isLast = true;
};

/**
 * The rest of today's departures and, as those run out, the first of the next days with service,
 * each marked with its `laterDay`. `lineIds` limits the lines. `portalDepartures` replace whatever
 * the feed has for their lines.
 */
export const stopBoard = (network, stop, now, { lineIds = [], portalDepartures = [] } = {}) => {
  const isWanted = (line) => lineIds.length === 0 || lineIds.includes(line.id);
  const from = now - GONE_AFTER_MS + 1;
  const fromPortal = portalDepartures.filter(({ line, time }) => isWanted(line) && time >= from);
  const portalLineIds = new Set(fromPortal.map(({ line }) => line.id));
  const fromFeed = (start, end) =>
    departuresBetween(network, stop, start, end).filter(
      ({ line }) => isWanted(line) && !portalLineIds.has(line.id)
    );

  const dawn = Math.max(network.nightCutOff, EARLIEST_DAWN);
  const clock = wallClockAt(now);
  const today = clock.minutes < dawn ? clock.day - 1 : clock.day;
  const departures = fromFeed(from, instantAt(today + 1, dawn));
  markLastBuses(departures);

  let day = today;
  while (departures.length < FEWEST_ROWS && day < today + DAYS_AHEAD) {
    day++;
    const marks = { laterDay: day, isOnHoliday: isHoliday(network, day) };
    const firstBuses = fromFeed(instantAt(day, dawn), instantAt(day + 1, dawn)).slice(
      0,
      FIRST_BUSES
    );
    departures.push(...firstBuses.map((departure) => ({ ...departure, ...marks })));
  }

  const feedLines = linesAt(stop).filter(isWanted);
  const serviceDay = serviceDayAt(network, now);
  return {
    departures: fromPortal.length > 0 ? [...departures, ...fromPortal].sort(byTime) : departures,
    isHoliday: isHoliday(network, serviceDay),
    hasFeedLines: feedLines.length > 0,
    unpublishedLines: feedLines.filter(
      (line) => !(isPublishedOn(line, serviceDay) && line.lastDay >= day)
    ),
  };
};
