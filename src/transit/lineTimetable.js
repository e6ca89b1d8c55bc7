import { dayTypeOf, isPublishedOn } from './calendar';
import { daysFrom, weekdayOf } from './days';
import { callsGoing } from './lineRoutes';
import { instantAt } from './madridTime';
import { remember } from './remember';
import { tripsOn } from './runningTrips';

// Long enough to find each weekday even when holidays take the same one twice running.
const DAYS_AHEAD = 28;

/** The dates that a day type stands for: its next one, and for weekdays the next of each. */
const daysStandingFor = (network, dayType, today) => {
  const days = daysFrom(today, DAYS_AHEAD).filter((day) => dayTypeOf(network, day) === dayType);
  if (dayType !== 'weekday') return days.slice(0, 1);
  return days.filter((day) => day === days.find((other) => weekdayOf(other) === weekdayOf(day)));
};

/** A stop where a loop both starts and ends lists only its departures. */
const callsToList = (line, direction, stop) =>
  callsGoing(stop, { line, direction }).filter(
    ({ pattern, position }) => position < pattern.stops.length - 1 || pattern.stops[0] !== stop
  );

/**
 * A line's times at one stop for a day type: `{ day, isPublished, rows }`. Each row is
 * `{ key, minute, trip, position, days, onlyWeekdays }`; `onlyWeekdays` is null for a trip that runs on all.
 */
export const lineTimetable = (network, { line, direction, stop, dayType }, today) => {
  const days = daysStandingFor(network, dayType, today);
  const publishedDays = days.filter((day) => isPublishedOn(line, day));

  const rowsByCalls = new Map();
  for (const { pattern, position } of callsToList(line, direction, stop)) {
    for (const day of publishedDays) {
      for (const trip of tripsOn(network, pattern, day)) {
        const key = `${position} ${trip.minutes}`;
        const row = remember(rowsByCalls, key, () => ({
          key,
          minute: trip.minutes[position],
          trip,
          position,
          days: [],
        }));
        if (!row.days.includes(day)) row.days.push(day);
      }
    }
  }

  const rows = [...rowsByCalls.values()]
    .map((row) => ({
      ...row,
      onlyWeekdays: row.days.length < publishedDays.length ? row.days.map(weekdayOf).sort() : null,
    }))
    .sort((a, b) => a.minute - b.minute);

  return {
    day: publishedDays[0] ?? days[0],
    isPublished: publishedDays.length > 0,
    rows,
  };
};

/** A bus stays the next one until its minute is over. */
export const findNextRow = (rows, today, now) =>
  rows.find((row) => row.days.includes(today) && instantAt(today, row.minute + 1) > now);
