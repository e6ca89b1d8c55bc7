import { along, requestOn } from './support/examples';
import { SUNDAY } from '../../../src/transit/days';
import { whyNoJourney } from '../../../src/transit/planner/whyNoJourney';
import { day, networkOf } from '../../support/networks';

const ranOut = { line: 'L2', service: { lastDay: day('2026-09-30') } };
const onSundays = { service: { weekdays: [SUNDAY] } };

const reasonFor = (trips, changes) => {
  const network = networkOf(trips);
  return whyNoJourney(network, requestOn(network, changes));
};

test('a line that runs on other days means nothing that day', () => {
  expect(reasonFor([{ calls: 'A 08:00, Z 08:30', ...onSundays }])).toBe('notThatDay');
});

test('a line that only runs the other way is no connection', () => {
  expect(reasonFor([{ calls: 'Z 08:00, A 08:30' }])).toBe('noConnection');
});

test('a point far from every stop has no connection', () => {
  expect(reasonFor([{ calls: 'A 08:00, Z 08:30' }], { origin: { point: along(0) } })).toBe(
    'noConnection'
  );
});

test('a timetable that has run out for one of the rides is the reason', () => {
  expect(reasonFor([{ calls: 'A 08:00, B 08:10' }, { calls: 'B 06:00, Z 06:30', ...ranOut }])).toBe(
    'unpublished'
  );
});

test("after the last published day's last bus, tomorrow's timetable is the reason", () => {
  const trips = [{ calls: 'A 08:00, Z 08:30', service: { lastDay: day('2026-10-05') } }];

  expect(reasonFor(trips, { at: '22:00' })).toBe('unpublished');
});

test('an unpublished line is not blamed when publishing it would not help', () => {
  const trips = [
    { calls: 'A 08:00, B 08:10', ...onSundays },
    { calls: 'B 09:00, Z 09:30', ...ranOut },
  ];

  expect(reasonFor(trips)).toBe('notThatDay');
});
