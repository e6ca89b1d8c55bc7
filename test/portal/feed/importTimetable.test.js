import { importTimetable } from '../../../src/portal/feed/importTimetable';
import { departuresBetween } from '../../../src/transit/departures';
import { openNetwork } from '../../../src/transit/network';
import { feedWith, tripRows } from '../../support/feeds';
import { instant, minutes } from '../../support/networks';

const sevilleWith = (...additions) => importTimetable(feedWith(...additions), 1);

test('a stored timetable opens as a network with the departures of the feed', async () => {
  const network = openNetwork(JSON.parse(JSON.stringify(await sevilleWith())));

  const departures = departuresBetween(
    network,
    network.stopById.get('1_2'),
    instant('2026-10-05T00:00+02:00'),
    instant('2026-10-06T00:00+02:00')
  );

  expect(departures.map(({ time }) => time)).toEqual([instant('2026-10-05T08:20+02:00')]);
});

describe('stops', () => {
  test("only the consortium's are kept, under the names that riders read", async () => {
    const { stops } = await importTimetable(feedWith({ stops: ['22_1,"Other",37,-6'] }), 2);

    expect(stops).toEqual([
      { id: '2_1', name: 'Terminal', lat: 36.53, lng: -6.29 },
      { id: '2_2', name: 'El Puerto', lat: 36.59, lng: -6.22 },
    ]);
  });

  test('coordinates are not rounded', async () => {
    const { stops } = await sevilleWith();

    expect(stops[0]).toMatchObject({ lat: 37.39212345678901, lng: -6.004212345678901 });
  });
});

describe('lines', () => {
  const directRoute = { routes: ['1_428,CTMAS,"1776","M-177 Torre - Sevilla (Directo)",3'] };
  const directTrip = (id) => tripRows(id, ['1_3 09:00', '1_1 09:25'], { route: '1_428' });

  test('routes that share a public code are one line, and keep their own names', async () => {
    const { routes } = await sevilleWith(directRoute);

    expect(routes).toEqual([
      { id: '1_236', name: 'Guillena - Sevilla (Por Camas)', line: 0 },
      { id: '1_428', name: 'Torre - Sevilla (Directo)', line: 0 },
    ]);
  });

  test("a line takes its busiest route's name, without the remark", async () => {
    const { lines } = await sevilleWith(directRoute, directTrip('1_b'), directTrip('1_c'));

    expect(lines).toEqual([{ id: '1_M-177', code: 'M-177', name: 'Torre - Sevilla', mode: 'bus' }]);
  });

  test('a line with one route keeps the remark', async () => {
    const { lines } = await sevilleWith();

    expect(lines[0].name).toBe('Guillena - Sevilla (Por Camas)');
  });

  test('a remark that every route shares stays in the name', async () => {
    const { lines } = await sevilleWith({
      routes: ['1_428,CTMAS,"1776","M-177 Torre - Sevilla (Por Camas)",3'],
    });

    expect(lines[0].name).toBe('Guillena - Sevilla (Por Camas)');
  });

  test.each([
    [0, 'tram'],
    [1, 'metro'],
    [2, 'train'],
    [4, 'ferry'],
    [700, 'bus'],
  ])('route type %i is a %s', async (type, mode) => {
    const { lines } = await sevilleWith({ routes: [`1_9,CTMAS,"9","T-1 Centro",${type}`] });

    expect(lines[1]).toMatchObject({ code: 'T-1', mode });
  });
});

describe('patterns', () => {
  const calls = ['1_3 09:00', '1_2 09:20', '1_1 09:35'];

  test('trips with the same calls share one', async () => {
    const { patterns } = await sevilleWith(tripRows('1_b', calls));

    expect(patterns).toEqual([
      {
        route: 0,
        direction: 'outbound',
        shapeId: '1_236_I',
        stops: [2, 1, 0],
        noBoarding: [],
        noAlighting: [],
        trips: [
          { service: 1, minutes: ['08:00', '08:20', '08:35'].map(minutes) },
          { service: 1, minutes: ['09:00', '09:20', '09:35'].map(minutes) },
        ],
      },
    ]);
  });

  test.each([
    ['the other direction', tripRows('1_b', calls, { direction: 1 }), { direction: 'return' }],
    ['a stop visited twice', tripRows('1_b', [...calls, '1_3 10:00']), { stops: [2, 1, 0, 2] }],
    [
      'boarding limits',
      tripRows('1_b', ['1_3 09:00 0,1', '1_2 09:20 1,0', '1_1 09:35']),
      { noAlighting: [0], noBoarding: [1] },
    ],
  ])('a trip with %s has its own', async (_, trip, difference) => {
    const { patterns } = await sevilleWith(trip);

    expect(patterns).toHaveLength(2);
    expect(patterns).toContainEqual(expect.objectContaining(difference));
  });

  test('a trip with one call is dropped', async () => {
    expect(await sevilleWith(tripRows('1_b', ['1_3 09:00']))).toEqual(await sevilleWith());
  });

  test.each([
    ['23:50', '24:25'],
    ['00:30', '01:05'],
  ])('night times are kept as written: %s to %s', async (first, last) => {
    const { patterns } = await sevilleWith(tripRows('1_b', [`1_1 ${first}`, `1_3 ${last}`]));

    expect(patterns[0].trips[0].minutes).toEqual([minutes(first), minutes(last)]);
  });
});
