// What a stop's departure board shows.
import { isHoliday, isPublishedOn, serviceDayAt } from './calendar';
import { MINUTE_MS } from './days';
import { byTime, departuresBetween } from './departures';
import { instantAt, wallClockAt } from './madridTime';
import { linesAt } from './stopLines';
import { uniqueBy } from './uniqueBy';

// A bus reads "Now" until just short of two minutes after its time.
const STAYS_FOR_MS = 2 * MINUTE_MS - 1;
// To a rider the 00:30 is tonight's bus, even where the consortium files it under tomorrow.
const EARLIEST_DAWN = 4 * 60;
// On weekends some lines run through the night, and then no bus is the last.
const GAP_AFTER_LAST_MS = 100 * MINUTE_MS;
const FEWEST_ROWS = 3;
const FIRST_BUSES = 10;
const DAYS_AHEAD = 7;

const dawnOf = (network, day) => instantAt(day, Math.max(network.nightCutOff, EARLIEST_DAWN));

/** A board's day runs from dawn to dawn. */
const boardDayAt = (network, now) => {
  const { day } = wallClockAt(now);
  return now < dawnOf(network, day) ? day - 1 : day;
};

/** Two trips that differ only before this stop are one row to a rider standing at it. */
export const rowKeyOf = ({ time, line, trip, direction }) =>
  `${time} ${line.id} ${trip ? trip.pattern.stops.at(-1).id : direction}`;

const lineAndDirectionOf = ({ line, trip }) => line.id + trip.pattern.direction;

const markLastBuses = (departures, afterDawn) => {
  for (const last of uniqueBy(departures, lineAndDirectionOf)) {
    const follows = (next) =>
      next.time <= last.time + GAP_AFTER_LAST_MS &&
      lineAndDirectionOf(next) === lineAndDirectionOf(last);
    last.isLast = !afterDawn.some(follows);
  }
};

/**
 * The rest of today's departures and, as those run out, the first of the next days with service,
 * each marked with its `laterDay`. `portalDepartures` replace whatever the feed has for their lines.
 */
export const stopBoard = (
  network,
  stop,
  now,
  { isChosen = () => true, portalDepartures = [] } = {}
) => {
  const from = now - STAYS_FOR_MS;
  const fromPortal = portalDepartures.filter(({ line, time }) => isChosen(line) && time >= from);
  const portalLineIds = new Set(fromPortal.map(({ line }) => line.id));
  const isFromFeed = ({ line }) => isChosen(line) && !portalLineIds.has(line.id);
  const fromFeed = (start, end) =>
    uniqueBy(departuresBetween(network, stop, start, end).filter(isFromFeed), rowKeyOf);

  const today = boardDayAt(network, now);
  const nextDawn = dawnOf(network, today + 1);
  const departures = fromFeed(from, nextDawn);
  markLastBuses(departures, fromFeed(nextDawn, nextDawn + GAP_AFTER_LAST_MS));

  let lastDaySearched = today;
  while (departures.length < FEWEST_ROWS && lastDaySearched < today + DAYS_AHEAD) {
    const laterDay = lastDaySearched + 1;
    const marks = { laterDay, isOnHoliday: isHoliday(network, laterDay) };
    const firstBuses = fromFeed(dawnOf(network, laterDay), dawnOf(network, laterDay + 1)).slice(
      0,
      FIRST_BUSES
    );
    departures.push(...firstBuses.map((departure) => ({ ...departure, ...marks })));
    lastDaySearched = laterDay;
  }

  const feedLines = linesAt(stop).filter(isChosen);
  const serviceDay = serviceDayAt(network, now);
  return {
    departures: fromPortal.length > 0 ? [...departures, ...fromPortal].sort(byTime) : departures,
    isHoliday: isHoliday(network, serviceDay),
    hasFeedLines: feedLines.length > 0,
    unpublishedLines: feedLines.filter(
      (line) => !isPublishedOn(line, serviceDay) || line.lastDay < lastDaySearched
    ),
  };
};
