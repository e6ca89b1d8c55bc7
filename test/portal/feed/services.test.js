import { importTimetable } from '../../../src/portal/feed/importTimetable';
import { TABLES, feedWith, zipOf } from '../../support/feeds';
import { day } from '../../support/networks';

const importDates = async (...rows) => {
  const calendar = ['1_holiday,0,0,0,0,0,0,0,20260901,20270630'];
  const timetable = await importTimetable(feedWith({ calendar, calendar_dates: rows }), 1);
  const [holiday, sunday, weekday] = timetable.services;
  return { holiday, sunday, weekday, localHolidays: timetable.localHolidays };
};

test('a service has its weekdays, from Monday as 0, and its dates', async () => {
  const { weekday } = await importDates();

  expect(weekday).toEqual({
    weekdays: [0, 1, 2, 3, 4],
    onHolidays: false,
    firstDay: day('2026-09-01'),
    lastDay: day('2027-06-30'),
    removedDays: [],
  });
});

test('a consortium with no adding rows runs its Sunday services on holidays', async () => {
  expect(await importDates()).toMatchObject({
    sunday: { onHolidays: true },
    holiday: { onHolidays: false },
  });
});

test('otherwise only services with an adding row, for whatever date, run on holidays', async () => {
  expect(await importDates('1_holiday,20260101,1')).toMatchObject({
    sunday: { onHolidays: false },
    holiday: { onHolidays: true },
  });
});

test("the dates of the consortium's own adding rows are its local holidays", async () => {
  const { localHolidays } = await importDates('1_holiday,20260604,1', '1_sun,20260604,1');

  expect(localHolidays).toEqual([day('2026-06-04')]);
});

test('a removing row takes the day from its service and makes no holiday', async () => {
  expect(await importDates('1_week,20261224,2')).toMatchObject({
    weekday: { removedDays: [day('2026-12-24')] },
    localHolidays: [],
  });
});

test('calendar_dates.txt is optional, as in any GTFS feed', async () => {
  const timetable = await importTimetable(zipOf({ ...TABLES, calendar_dates: null }), 1);

  expect(timetable).toEqual(await importTimetable(feedWith(), 1));
});
