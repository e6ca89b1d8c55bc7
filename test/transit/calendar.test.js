import { dayTypeOf, runsOutSoon, serviceDayAt } from '../../src/transit/calendar';
import { isRegionalHoliday } from '../../src/transit/holidays';
import { day, instant, networkOf } from '../support/networks';

const TRIP = { calls: 'A 08:00, B 08:10' };

test.each(['2025-04-20', '2026-04-05', '2027-03-28', '2038-04-25', '2049-04-18'])(
  'of the days before Easter %s, Thursday and Friday are holidays',
  (easter) => {
    expect([4, 3, 2, 1].map((before) => isRegionalHoliday(day(easter) - before))).toEqual([
      false,
      true,
      true,
      false,
    ]);
  }
);

test('a holiday on a Sunday moves to the Monday', () => {
  expect(['2026-11-01', '2026-11-02'].map(day).map(isRegionalHoliday)).toEqual([false, true]);
});

test('a holiday on a Saturday has the holiday timetable', () => {
  expect(dayTypeOf(networkOf([TRIP]), day('2026-08-15'))).toBe('holiday');
});

test('a consortium’s own holiday counts', () => {
  const network = networkOf([TRIP], { localHolidays: [day('2026-06-04')] });

  expect(dayTypeOf(network, day('2026-06-04'))).toBe('holiday');
});

test('before the night cut-off it is still yesterday', () => {
  const granada = networkOf([TRIP], { consortiumId: 3 });

  expect(serviceDayAt(granada, instant('2026-10-10T04:59+02:00'))).toBe(day('2026-10-09'));
});

test.each([
  ['2026-12-29', false],
  ['2026-12-30', true],
  ['2027-01-07', true],
])('on %s, whether a timetable ending with the year runs out soon is %s', (date, expected) => {
  const network = networkOf([{ ...TRIP, service: { lastDay: day('2026-12-31') } }]);

  expect(runsOutSoon(network, instant(`${date}T12:00+01:00`))).toBe(expected);
});
