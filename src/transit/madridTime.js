// Converts between instants (epoch milliseconds) and Madrid's wall clock. The EU rule is written out
// because time zone libraries lean on parts of Intl that Hermes has got wrong.
import { DAY_MINUTES, DAY_MS, MINUTE_MS, dateOf, dayOf, sundayOnOrBefore } from './days';
import { remember } from './remember';

const WINTER_OFFSET = 60;
const SUMMER_OFFSET = 120;
const CHANGE_AT_UTC = 60;

// March and October both have 31 days.
const lastSunday = (year, month) => sundayOnOrBefore(dayOf(year, month, 31));

const summerByDay = new Map();

/** When summer time starts and ends in the year of `day`, in UTC minutes. */
const findSummer = (day) => {
  const { year } = dateOf(day);
  return {
    start: lastSunday(year, 3) * DAY_MINUTES + CHANGE_AT_UTC,
    end: lastSunday(year, 10) * DAY_MINUTES + CHANGE_AT_UTC,
  };
};

const offsetAt = (utcMinutes) => {
  const { start, end } = remember(summerByDay, Math.floor(utcMinutes / DAY_MINUTES), findSummer);
  return utcMinutes >= start && utcMinutes < end ? SUMMER_OFFSET : WINTER_OFFSET;
};

/**
 * The instant at which Madrid's clocks show `minutes` past the midnight that starts `day`.
 * Trying summer time first makes a repeated time its first occurrence and moves a skipped one on.
 */
export const instantAt = (day, minutes) => {
  const wallMinutes = day * DAY_MINUTES + minutes;
  return (wallMinutes - offsetAt(wallMinutes - SUMMER_OFFSET)) * MINUTE_MS;
};

/** What Madrid's calendar and clocks show at an instant. */
export const wallClockAt = (instant) => {
  const wallMs = instant + offsetAt(instant / MINUTE_MS) * MINUTE_MS;
  return { day: Math.floor(wallMs / DAY_MS), minutes: Math.floor((wallMs % DAY_MS) / MINUTE_MS) };
};
