import * as fc from 'fast-check';

import { DAY_MS, clockTime } from '../../src/transit/days';
import { instantAt, wallClockAt } from '../../src/transit/madridTime';
import { forAll } from '../support/forAll';
import { day, instant, minutes } from '../support/networks';

test('the wall clock agrees with Node’s time zone database', () => {
  forAll(fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2036, 0) }), (time) => {
    const clock = wallClockAt(time);
    const shown = `${new Date(clock.day * DAY_MS).toISOString().slice(0, 10)} ${clockTime(clock.minutes)}`;

    expect(new Date(time).toLocaleString('sv', { timeZone: 'Europe/Madrid' })).toMatch(shown);
  });
});

test.each([
  ['a repeated time is its first occurrence', '2026-10-25', '02:30', '2026-10-25T02:30+02:00'],
  [
    'the hour after the clocks go back is winter time',
    '2026-10-25',
    '03:00',
    '2026-10-25T03:00+01:00',
  ],
  ['a skipped time moves an hour on', '2027-03-28', '02:30', '2027-03-28T03:30+02:00'],
  [
    'the hour after the clocks go forward stays put',
    '2027-03-28',
    '03:00',
    '2027-03-28T03:00+02:00',
  ],
  ['a time past 24:00 falls on the next date', '2026-10-05', '24:50', '2026-10-06T00:50+02:00'],
])('%s', (_, date, time, expected) => {
  expect(instantAt(day(date), minutes(time))).toBe(instant(expected));
});
