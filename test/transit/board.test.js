import * as fc from 'fast-check';

import { stopBoard } from '../../src/transit/board';
import { MINUTE_MS, clockTime } from '../../src/transit/days';
import { departuresBetween } from '../../src/transit/departures';
import { beyondFeed } from '../../src/transit/portalDepartures';
import { forAll } from '../support/forAll';
import { day, instant, networkOf } from '../support/networks';

const boardAt = (time, network, options) =>
  stopBoard(network, network.stopById.get('A'), instant(time), options);
const timesOf = (departures) => departures.map(({ time }) => time);

test('a board skips no departure before its last row, at any hour of the week the clocks go back', () => {
  const trip = fc.record({
    start: fc.nat(1439),
    weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  });
  forAll(
    fc.array(trip, { minLength: 1 }),
    fc.constantFrom(1, 3, 7),
    fc.nat(6 * 1440),
    (trips, consortiumId, offset) => {
      const network = networkOf(
        trips.map(({ start, weekdays }) => ({
          calls: `A ${clockTime(start)}, B 24:10`,
          service: { weekdays },
        })),
        { consortiumId }
      );
      const now = instant('2026-10-21T00:00+02:00') + offset * MINUTE_MS;
      const shown = timesOf(stopBoard(network, network.stops[0], now).departures);

      expect(shown).toEqual(
        timesOf(departuresBetween(network, network.stops[0], now - MINUTE_MS, shown.at(-1) + 1))
      );
    }
  );
});

test('the last bus is the one after midnight, even where that is filed under tomorrow', () => {
  const network = networkOf([{ calls: 'A 23:30, B 23:40' }, { calls: 'A 00:30, B 00:40' }]);
  const { departures } = boardAt('2026-10-05T23:00+02:00', network);

  expect(timesOf(departures.filter(({ isLast }) => isLast))).toEqual([
    instant('2026-10-06T00:30+02:00'),
  ]);
});

test('after Friday’s last bus, the next day with service follows', () => {
  const network = networkOf([
    { calls: 'A 08:00, B 08:10', service: { weekdays: [0, 1, 2, 3, 4], onHolidays: false } },
  ]);

  expect(boardAt('2026-10-09T20:00+02:00', network).departures[0].laterDay).toBe(day('2026-10-13'));
});

test('on a timetable’s last evening, tomorrow is unpublished rather than empty', () => {
  const network = networkOf([
    { calls: 'A 08:00, B 08:10', service: { lastDay: day('2026-12-31') } },
  ]);

  expect(boardAt('2026-12-31T20:00+01:00', network).unpublishedLines).toHaveLength(1);
});

test('a line’s departures never come from both the feed and the portal', () => {
  const network = networkOf([
    { calls: 'A 08:00, B 08:10', service: { firstDay: day('2026-10-06') } },
  ]);
  const portalDepartures = [{ line: { id: 'L1' }, time: instant('2026-10-05T09:00+02:00') }];

  expect(boardAt('2026-10-05T08:30+02:00', network, { portalDepartures }).departures).toEqual(
    portalDepartures
  );
});

test('the portal’s departures that fall on a holiday are left out', () => {
  const [eve, holiday] = ['2026-10-11T23:50+02:00', '2026-10-12T00:10+02:00'].map((time) => ({
    line: { id: 'T-1' },
    time: instant(time),
  }));

  expect(beyondFeed(networkOf([{ calls: 'A 08:00, B 08:10' }]), [eve, holiday])).toEqual([eve]);
});

test('a line that runs through the night has no last bus', () => {
  const network = networkOf([{ calls: 'A 03:10, B 03:30' }, { calls: 'A 04:30, B 04:50' }]);

  expect(boardAt('2026-10-10T02:00+02:00', network).departures[0].isLast).toBe(false);
});

test('trips that differ only before the stop are one row', () => {
  const network = networkOf([
    { calls: 'A 08:00, B 08:10' },
    { calls: 'Z 07:50, A 08:00, B 08:10' },
  ]);
  const [first, second] = timesOf(boardAt('2026-10-05T07:00+02:00', network).departures);

  expect(second).toBeGreaterThan(first);
});
