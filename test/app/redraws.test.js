import { memo } from 'react';

import Row from '../../src/components/shared/Row';
import { heard, openApp, openLine, openStop, press, type, waitSeconds } from '../support/app';

// Every list row is a Row, so its calls count the rows drawn.
jest.mock('../../src/components/shared/Row', () => ({
  __esModule: true,
  default: jest.fn(jest.requireActual('../../src/components/shared/Row').default),
}));

const rowsDrawnBy = async (action, pattern) => {
  expect(heard(pattern)).not.toEqual([]);
  Row.mockClear();
  await action();
  return [
    ...new Set(Row.mock.calls.map(([{ label }]) => label).filter((label) => pattern.test(label))),
  ];
};

test('a minute’s tick redraws only the departures that are counting down', async () => {
  await openApp();
  await openStop('C/ Real');

  expect(await rowsDrawnBy(() => waitSeconds(60), /^Line /)).toEqual([
    'Line M-240 to Atarfe, 09:45, 1 h 54 min, scheduled',
  ]);
});

test('a tick redraws no trip of a timetable', async () => {
  await openApp();
  await openLine('M-110');
  await press('Timetable');

  expect(await rowsDrawnBy(() => waitSeconds(60), /^\d\d:\d\d/)).toEqual([]);
});

test('a keystroke in Lines redraws none of the lines that stay', async () => {
  await openApp();
  await press('Lines');

  expect(await rowsDrawnBy(() => type('Search by number or place', 'g'), /^Line /)).toEqual([]);
});

test('a keystroke in the stop search redraws none of the stops that stay', async () => {
  await openApp();
  await press('Search for a stop');
  await type('Search for a stop', 'and');

  expect(await rowsDrawnBy(() => type('Search for a stop', 'anda'), /, To /)).toEqual([]);
});

test.each([
  ['the mini map', 'Home'],
  ['the map under a stop’s sheet', 'Map'],
])('a tick does not redraw %s', async (_, tab) => {
  const drawMap = jest.fn(() => null);
  await openApp({ services: { MapView: memo(drawMap) } });
  await press(tab);
  await openStop('Ayuntamiento');
  expect(drawMap).toHaveBeenCalled();

  drawMap.mockClear();
  await waitSeconds(60);
  expect(drawMap).not.toHaveBeenCalled();
});
