import { plan, requestOn } from './support/examples';
import { MONDAY } from '../../../src/transit/days';
import { earliestArrival } from '../../../src/transit/planner/bestTimes';
import { instant, networkOf } from '../../support/networks';

const arrivalOf = (trips, changes) => {
  const network = networkOf(trips);
  return earliestArrival(network, requestOn(network, changes));
};

test("after the last bus comes tomorrow's first", () => {
  expect(arrivalOf([{ calls: 'A 06:00, Z 07:00' }])).toBe(instant('2026-10-06T07:00+02:00'));
});

test('a journey must arrive by the same clock time on the next day', () => {
  expect(arrivalOf([{ calls: 'A 06:00, Z 07:01' }])).toBeNull();
});

test('a bus that left seconds ago is missed', () => {
  const time = instant('2026-10-05T08:00:20+02:00');

  expect(arrivalOf([{ calls: 'A 08:00, Z 08:30' }], { time })).toBeNull();
});

test("yesterday's last bus can be caught after midnight", () => {
  const trips = [{ calls: 'B 23:50, A 24:20, Z 24:40', service: { weekdays: [MONDAY] } }];

  expect(arrivalOf(trips, { date: '2026-10-06', at: '00:10' })).toBe(
    instant('2026-10-06T00:40+02:00')
  );
});

test('when the clocks go back, the search covers 25 hours', () => {
  const trips = [{ calls: 'A 01:50, Z 07:00' }];

  expect(arrivalOf(trips, { date: '2026-10-24' })).toBe(instant('2026-10-25T07:00+01:00'));
});

test('when the clocks go forward, a skipped arrival misses its usual connection', () => {
  const trips = [
    { calls: 'A 01:50, B 02:30' },
    { calls: 'B 03:10, Z 03:20' },
    { calls: 'B 03:40, Z 03:50' },
  ];

  expect(arrivalOf(trips, { date: '2027-03-28', at: '01:00' })).toBe(
    instant('2027-03-28T03:50+02:00')
  );
});

test('when the clocks go forward, no ride arrives before it leaves', () => {
  const network = networkOf([{ calls: 'A 02:50, Z 03:10' }]);

  expect(plan(network, { date: '2027-03-28', at: '01:00' }).direct).toEqual([
    'ride A 03:50 Z 03:50',
  ]);
});

test('a search is not misled by the date searched before it', () => {
  const network = networkOf([{ calls: 'A 08:00, Z 08:30' }]);

  plan(network, { date: '2026-11-16' });

  expect(plan(network).direct).toEqual(['ride A 08:00 Z 08:30']);
});
