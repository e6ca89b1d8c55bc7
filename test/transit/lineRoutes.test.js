import { stopsOfVariants, directionsOf } from '../../src/transit/lineRoutes';
import { dayInProgress, lineTimetable } from '../../src/transit/lineTimetable';
import { day, instant, networkOf } from '../support/networks';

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

  expect(directionsOf(line).map(({ direction }) => direction)).toEqual(['return']);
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

test('a part-week trip keeps its mark on a timetable’s last day', () => {
  const service = { weekdays: [0, 1, 2, 3], lastDay: day('2026-12-31') };
  const [row] = weekdayRows({ calls: 'A 08:00, B 08:10', service }, '2026-12-31');

  expect(row.onlyWeekdays).toEqual([0, 1, 2, 3]);
});

test('next season’s trips are not mixed into this one’s', () => {
  expect(
    weekdayRows(
      { calls: 'A 08:00, B 08:10', service: { firstDay: day('2026-10-07') } },
      '2026-10-05'
    )
  ).toEqual([]);
});

test('after midnight a timetable stays on yesterday until its last bus has called', () => {
  const network = networkOf([{ calls: 'A 23:50, B 24:30, C 24:40' }]);
  const choice = { line: network.lines[0], direction: 'outbound', stop: network.stops[1] };

  expect(dayInProgress(network, choice, instant('2026-10-10T00:05+02:00'))).toBe(day('2026-10-09'));
});
