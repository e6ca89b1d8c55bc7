import { importTimetable } from '../../../src/portal/feed/importTimetable';
import { TABLES, feedWith, tripRows, zipOf } from '../../support/feeds';

const namesOfAddedStops = async (rows) => {
  const { stops } = await importTimetable(feedWith({ stops: rows }), 1);
  return stops.slice(3).map(({ name }) => name);
};

test.each([
  ['"Oasis " Viveros ""', 'Oasis " Viveros "'],
  ['"Polígono "La Rosa" Norte"', 'Polígono "La Rosa" Norte'],
  ['"Bar ""Pepe"", centro"', 'Bar "Pepe", centro'],
  ['"Real, 12"', 'Real, 12'],
  [' "Real, 12" ', 'Real, 12'],
  ['Venta "El Cruce"', 'Venta "El Cruce"'],
])('the name written %s is read whole, and so is the next row', async (written, name) => {
  const names = await namesOfAddedStops([`1_4,${written},37.4,-6`, '1_5,"Next",37.4,-6']);

  expect(names).toEqual([name, 'Next']);
});

test('a quote that never closes does not swallow the next row', async () => {
  const names = await namesOfAddedStops(['1_4,"Open,37.4,-6', '1_5,"Next",37.4,-6']);

  expect(names).toEqual(['Open', 'Next']);
});

test('rows and accents survive being cut between the pieces of a long table', async () => {
  const rows = Array.from({ length: 5000 }, (_, at) => `1_4${at},"Ñáéíóúñáéíóú",37.4,-6`);

  expect(await namesOfAddedStops(rows)).toEqual(rows.map(() => 'Ñáéíóúñáéíóú'));
});

test.each([
  ['a stop without coordinates', { stops: ['1_4,"Nowhere",,'] }],
  ['a stop at 0, 0', { stops: ['1_4,"Nowhere",0,0'] }],
  ['a route without a code', { routes: ['1_9,CTMAS,"","",3'] }],
  ['a service with an impossible date', { calendar: ['1_x,1,1,1,1,1,1,1,20260231,20270630'] }],
  ['an exception of an unknown type', { calendar_dates: ['1_week,20261005,3'] }],
  ['a trip of an unknown service', tripRows('1_b', ['1_1 09:00', '1_2 09:10'], { service: '1_x' })],
  ['a call at an unknown stop', { stop_times: ['1_a,08:25:00,08:25:00,1_99,3,0,0'] }],
  ['a call with no time', { stop_times: ['1_a,,,1_3,3,0,0'] }],
  ['a call at an impossible time', { stop_times: ['1_a,08:75:00,08:75:00,1_3,3,0,0'] }],
  ['a row cut short', { stop_times: ['1_a,08:25:00,08:25:00,1_3'] }],
  ['an empty line', { stop_times: ['', ',,,,,,'] }],
])('%s is skipped', async (_, rows) => {
  expect(await importTimetable(feedWith(rows), 1)).toEqual(await importTimetable(feedWith(), 1));
});

test('without the columns for boarding limits, no call has any', async () => {
  const stopTimes = TABLES.stop_times.map((line) => line.split(',').slice(0, -2).join(','));

  const { patterns } = await importTimetable(zipOf({ ...TABLES, stop_times: stopTimes }), 1);

  expect(patterns).toMatchObject([{ noBoarding: [], noAlighting: [] }]);
});
