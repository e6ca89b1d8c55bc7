// How long a cache entry counts as fresh, in milliseconds.
export const HALF_MINUTE = 30 * 1000;
export const ONE_HOUR = 60 * 60 * 1000;
export const ONE_DAY = 24 * ONE_HOUR;
export const ONE_WEEK = 7 * ONE_DAY;
