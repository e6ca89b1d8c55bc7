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

export const servicesOn = (network, day) => {
  const holiday = isHoliday(network, day);
  const runs = (service) =>
    isPublishedOn(service, day) &&
    !service.removedDays.includes(day) &&
    (holiday ? service.onHolidays : service.weekdays.includes(weekdayOf(day)));
  return new Set(network.services.filter(runs));
};
