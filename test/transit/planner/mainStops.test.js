import { along } from './support/examples';
import { mainStops } from '../../../src/transit/planner/mainStops';
import { networkOf } from '../../support/networks';

/** `town` gives each of its stops' metres along one road. A route is its stops' names in order. */
const mainStopsOf = (town, routes) => {
  const trips = routes.map((route) => ({ calls: route.replace(/\w+/g, '$& 08:00') }));
  const stops = Object.fromEntries(Object.entries(town).map(([id, metres]) => [id, along(metres)]));
  const inTown = networkOf(trips, { stops }).stops.filter(({ id }) => id in town);
  return mainStops(inTown)
    .map(({ id }) => id)
    .sort();
};

test('a town on a through road has its central stop on both sides', () => {
  const town = { South: 0, Square: 1000, Facing: 1020, North: 2000 };
  const routes = ['X, South, Square, North, Y', 'Y, North, Facing, South, X'];

  expect(mainStopsOf(town, routes)).toEqual(['Facing', 'Square']);
});

test('a busy stop on the boundary is not a main stop', () => {
  const town = { Bypass: 0, School: 1700, Square: 2000, Park: 2300, Pool: 2600 };
  const routes = [
    'X, Bypass, School, Square, Park, Pool, W',
    'X, Square, W',
    ...Array(4).fill('X, Bypass, Y'),
  ];

  expect(mainStopsOf(town, routes)).toEqual(['Square']);
});

test("a city has each corridor's terminal, and not the stops on the way in", () => {
  const town = { Bridge: 0, West: 500, East: 2500, Stadium: 3500 };
  const routes = ['X, Bridge, West', 'West, Bridge, X', 'Y, Stadium, East', 'East, Stadium, Y'];

  expect(mainStopsOf(town, routes)).toEqual(['East', 'West']);
});

test('one trip that ends short of the terminal does not make a main stop', () => {
  const town = { Bridge: 0, Terminal: 500, Market: 700 };
  const routes = ['X, Bridge', ...Array(20).fill('X, Bridge, Market, Terminal')];

  expect(mainStopsOf(town, routes)).toEqual(['Terminal']);
});

test('a town whose buses never leave it keeps all its stops', () => {
  expect(mainStopsOf({ Beach: 0, Square: 900 }, ['Beach, Square'])).toEqual(['Beach', 'Square']);
});
