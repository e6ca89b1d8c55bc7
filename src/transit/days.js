// A "day" is a calendar date counted from 1970-01-01. It has no time zone, so the phone's own zone
// can never shift it, and tomorrow is `day + 1`.

export const MINUTE_MS = 60 * 1000;
export const DAY_MINUTES = 24 * 60;
export const DAY_MS = DAY_MINUTES * MINUTE_MS;

export const MONDAY = 0;
export const FRIDAY = 4;
export const SATURDAY = 5;
export const SUNDAY = 6;

/** `month` runs from 1 to 12. */
export const dayOf = (year, month, date) => Date.UTC(year, month - 1, date) / DAY_MS;

export const dateOf = (day) => {
  const midnight = new Date(day * DAY_MS);
  return {
    year: midnight.getUTCFullYear(),
    month: midnight.getUTCMonth() + 1,
    date: midnight.getUTCDate(),
  };
};

/** Monday is 0. Day 0 was a Thursday. */
export const weekdayOf = (day) => (day + 3) % 7;

export const sundayOnOrBefore = (day) => day - ((weekdayOf(day) + 1) % 7);

export const twoDigits = (number) => String(number).padStart(2, '0');

/** Minutes past midnight as a clock shows them, so 24:30 reads 00:30. */
export const clockTime = (minutes) =>
  `${twoDigits(Math.floor(minutes / 60) % 24)}:${twoDigits(minutes % 60)}`;

export const daysFrom = (firstDay, count) =>
  Array.from({ length: count }, (_, offset) => firstDay + offset);
