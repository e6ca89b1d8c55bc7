import { readDay } from './cells';
import { inKeyOrder } from './ordering';
import { SUNDAY } from '../../transit/days';
import { remember } from '../../transit/remember';

const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];
const CALENDAR = {
  file: 'calendar.txt',
  columns: ['service_id', 'start_date', 'end_date', ...WEEKDAYS],
};
const CALENDAR_DATES = {
  file: 'calendar_dates.txt',
  columns: ['service_id', 'date', 'exception_type'],
};
const ADDED = '1';
const REMOVED = '2';

const isFlag = (cell) => cell === '0' || cell === '1';

const inOrder = (days) => [...days].sort((a, b) => a - b);

/**
 * The portal lists each holiday service under each holiday, even outside the service's own dates,
 * and never removes the weekday ones. So an adding row is not obeyed as GTFS intends: it only shows
 * that its date is a holiday, and that its service runs on holidays.
 */
const readExceptions = async (feed) => {
  const holidays = new Set();
  const holidayServices = new Set();
  const removedDays = new Map();
  const takeRow = (serviceId, date, type) => {
    const day = readDay(date);
    if (day === null || (type !== ADDED && type !== REMOVED)) return false;
    if (type === ADDED) {
      holidays.add(day);
      holidayServices.add(serviceId);
    } else {
      remember(removedDays, serviceId, () => new Set()).add(day);
    }
    return true;
  };
  if (feed.hasTable(CALENDAR_DATES)) await feed.readTable(CALENDAR_DATES, takeRow);
  return { holidays, holidayServices, removedDays };
};

export const readServices = async (feed) => {
  const { holidays, holidayServices, removedDays } = await readExceptions(feed);
  const serviceById = new Map();
  await feed.readTable(CALENDAR, (id, startDate, endDate, ...flags) => {
    const firstDay = readDay(startDate);
    const lastDay = readDay(endDate);
    if (firstDay === null || lastDay === null || !flags.every(isFlag)) return false;
    const weekdays = flags.flatMap((flag, weekday) => (flag === '1' ? [weekday] : []));
    serviceById.set(id, {
      weekdays,
      // A consortium that marks no holiday services runs its Sunday ones.
      onHolidays: holidayServices.size > 0 ? holidayServices.has(id) : weekdays.includes(SUNDAY),
      firstDay,
      lastDay,
      removedDays: inOrder(removedDays.get(id) ?? []),
    });
    return true;
  });

  const { items, indexes } = inKeyOrder(serviceById);
  return { services: items, serviceIndexes: indexes, localHolidays: inOrder(holidays) };
};
