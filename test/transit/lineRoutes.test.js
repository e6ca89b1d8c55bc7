import { stopsOfVariants, waysOf } from '../../src/transit/lineRoutes';
import { lineTimetable } from '../../src/transit/lineTimetable';
import { day, networkOf } from '../support/networks';

const weekdayRows = (trip, today) => {
  const network = networkOf([trip]);
  const choice = {
    line: network.lines[0],
    direction: 'outbound',
    stop: network.stops[0],
    dayType: 'weekday',
  };
  return lineTimetable(network, choice, day(today)).rows;
};

test('a line can run in the return direction only', () => {
  const [line] = networkOf([{ calls: 'A 08:00, B 08:10', direction: 'return' }]).lines;

  expect(waysOf(line).map(({ direction }) => direction)).toEqual(['return']);
});

test('a detour’s stops are listed where it branches off', () => {
  const { patterns } = networkOf([
    { calls: 'A 08:00, B 08:10, D 08:20' },
    { calls: 'Z 08:50, A 09:00, B 09:10, C 09:15, D 09:20' },
  ]);

  expect(stopsOfVariants(patterns).map(({ id }) => id)).toEqual(['Z', 'A', 'B', 'C', 'D']);
});

test('a loop’s timetable at its terminus lists no arrivals', () => {
  expect(
    weekdayRows({ calls: 'A 08:00, B 08:10, A 08:20' }, '2026-10-05').map(({ minute }) => minute)
  ).toEqual([480]);
});

test('a Friday-only trip is found even when the next two Fridays are holidays', () => {
  const [row] = weekdayRows(
    { calls: 'A 08:00, B 08:10', service: { weekdays: [4] } },
    '2026-12-21'
  );

  expect(row.onlyWeekdays).toEqual([4]);
});

test('a timetable that ends midweek does not make daily trips look part-time', () => {
  const [row] = weekdayRows(
    { calls: 'A 08:00, B 08:10', service: { lastDay: day('2026-10-06') } },
    '2026-10-05'
  );

  expect(row.onlyWeekdays).toBeNull();
});
