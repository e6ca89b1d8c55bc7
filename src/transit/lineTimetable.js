import { dayTypeOf, isHoliday, isPublishedOn, serviceDayAt } from './calendar';
import { daysFrom, weekdayOf } from './days';
import { callsGoing } from './lineRoutes';
import { instantAt } from './madridTime';
import { remember } from './remember';
import { tripsOn } from './runningTrips';

// Long enough to find an ordinary date for each weekday, even across Christmas.
const DAYS_AHEAD = 28;

/** A day type's next date and, for weekdays, an ordinary date for each of the other four. */
const daysStandingFor = (network, dayType, today) => {
  const [first, ...later] = daysFrom(today, DAYS_AHEAD).filter(
    (day) => dayTypeOf(network, day) === dayType
  );
  if (dayType !== 'weekday') return [first];
  // A holiday's eve has extra night buses.
  const days = [first, ...later.filter((day) => !isHoliday(network, day + 1))];
  return days.filter((day) => day === days.find((other) => weekdayOf(other) === weekdayOf(day)));
};

/** Each trip's call at the chosen stop on a day. Where a loop starts and ends, only its start counts. */
const callsOn = (network, { line, direction, stop }, day) =>
  callsGoing(stop, { line, direction })
    .filter(
      ({ pattern, position }) => position < pattern.stops.length - 1 || pattern.stops[0] !== stop
    )
    .flatMap(({ pattern, position }) =>
      tripsOn(network, pattern, day).map((trip) => ({
        trip,
        position,
        minute: trip.minutes[position],
      }))
    );

// A bus is still to come until its minute is over.
const isToCome = ({ minute }, day, now) => instantAt(day, minute + 1) > now;

/** The service day to show as today's: still yesterday's while one of its buses is yet to call. */
export const dayInProgress = (network, choice, now) => {
  const yesterday = serviceDayAt(network, now) - 1;
  return callsOn(network, choice, yesterday).some((call) => isToCome(call, yesterday, now))
    ? yesterday
    : yesterday + 1;
};

/** The weekdays of `days` on which a row runs, or null for all. A season's end makes no trip part-time. */
const onlyWeekdaysOf = (row, days) => {
  const wouldRun = (day) =>
    row.services.some(
      ({ lastDay, weekdays }) => lastDay < day && weekdays.includes(weekdayOf(day))
    );
  const running = days.filter((day) => row.days.includes(day) || wouldRun(day));
  return running.length < days.length ? running.map(weekdayOf).sort() : null;
};

/**
 * The times for a `choice` of `{ line, direction, stop, dayType }`, in the season of the `day` that
 * they stand for. Each row is `{ key, minute, trip, position, days, onlyWeekdays }`.
 */
export const lineTimetable = (network, choice, today) => {
  const days = daysStandingFor(network, choice.dayType, today);
  const rowsByKey = new Map();
  for (const day of days) {
    for (const call of callsOn(network, choice, day)) {
      const { service, minutes } = call.trip;
      if (!isPublishedOn(service, days[0])) continue;
      // Trips that are alike from this stop on are one row.
      const key = minutes.slice(call.position).join();
      const row = remember(rowsByKey, key, () => ({ ...call, key, days: [], services: [] }));
      row.days.push(day);
      row.services.push(service);
    }
  }

  const rows = [...rowsByKey.values()].map((row) => ({
    ...row,
    onlyWeekdays: onlyWeekdaysOf(row, days),
  }));
  return {
    day: days[0],
    isPublished: isPublishedOn(choice.line, days[0]),
    rows: rows.sort((a, b) => a.minute - b.minute),
  };
};

export const findNextRow = (rows, today, now) =>
  rows.find((row) => row.days.includes(today) && isToCome(row, today, now));
