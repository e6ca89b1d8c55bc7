import { SUNDAY, dateOf, dayOf, sundayOnOrBefore, weekdayOf } from './days';
import { remember } from './remember';

// Andalusia's fixed public holidays, as [month, date].
const FIXED_HOLIDAYS = [
  [1, 1],
  [1, 6],
  [2, 28],
  [5, 1],
  [8, 15],
  [10, 12],
  [11, 1],
  [12, 6],
  [12, 8],
  [12, 25],
];

/** The Sunday after the church's spring full moon, by the Gregorian tables (Lichtenberg's form). */
const easterSunday = (year) => {
  const century = Math.floor(year / 100);
  const lunarYear = year % 19;
  const moonShift = 15 + Math.floor((3 * century + 3) / 4) - Math.floor((8 * century + 13) / 25);
  const daysToMoon = (19 * lunarYear + moonShift) % 30;
  const correction = Math.floor((daysToMoon + Math.floor(lunarYear / 11)) / 29);
  const fullMoon = dayOf(year, 3, 21) + daysToMoon - correction;
  return sundayOnOrBefore(fullMoon) + 7;
};

const listHolidays = (year) => {
  const easter = easterSunday(year);
  const fixed = FIXED_HOLIDAYS.map(([month, date]) => dayOf(year, month, date));
  const observed = fixed.map((day) => (weekdayOf(day) === SUNDAY ? day + 1 : day));
  return new Set([...observed, easter - 3, easter - 2]);
};

const holidaysByYear = new Map();

export const isRegionalHoliday = (day) =>
  remember(holidaysByYear, dateOf(day).year, listHolidays).has(day);
