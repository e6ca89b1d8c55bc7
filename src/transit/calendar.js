import { SATURDAY, SUNDAY, weekdayOf } from './days';
import { isRegionalHoliday } from './holidays';
import { wallClockAt } from './madridTime';

export const DAY_TYPES = ['weekday', 'saturday', 'holiday'];

export const isHoliday = (network, day) => network.localHolidays.has(day) || isRegionalHoliday(day);

export const dayTypeOf = (network, day) => {
  if (weekdayOf(day) === SUNDAY || isHoliday(network, day)) return 'holiday';
  return weekdayOf(day) === SATURDAY ? 'saturday' : 'weekday';
};

/** The day whose timetable is in force: until the night cut-off, that is still yesterday's. */
export const serviceDayAt = (network, instant) => {
  const { day, minutes } = wallClockAt(instant);
  return minutes < network.nightCutOff ? day - 1 : day;
};

/** Whether a day is within the dates of a service, or of a line's published timetable. */
export const isPublishedOn = ({ firstDay, lastDay }, day) => firstDay <= day && day <= lastDay;

// A line without trips has no dates.
const lastDaysOf = ({ lines }) =>
  lines.filter(({ patterns }) => patterns.length > 0).map(({ lastDay }) => lastDay);

/** Whether some line's timetable has run out, or will within two days. */
export const runsOutSoon = (network, now) => {
  const { day } = wallClockAt(now);
  return lastDaysOf(network).some((lastDay) => lastDay < day + 2);
};

/** How many lines' timetables have run out, and the last day on which all the others are published. */
export const publicationOf = (network, now) => {
  const { day } = wallClockAt(now);
  const lastDays = lastDaysOf(network);
  const stillToCome = lastDays.filter((lastDay) => lastDay >= day);
  return {
    unpublishedCount: lastDays.length - stillToCome.length,
    lastDay: stillToCome.length > 0 ? Math.min(...stillToCome) : null,
  };
};

/** On a holiday the weekday does not count. */
export const fallsOn = (network, { weekdays, onHolidays }, day) =>
  isHoliday(network, day) ? onHolidays : weekdays.includes(weekdayOf(day));

export const servicesOn = (network, day) => {
  const runs = (service) =>
    isPublishedOn(service, day) &&
    !service.removedDays.includes(day) &&
    fallsOn(network, service, day);
  return new Set(network.services.filter(runs));
};
