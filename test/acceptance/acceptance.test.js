import { screen } from '@testing-library/react-native';

import { createAndroidStorage } from '../support/androidStorage';
import {
  departures,
  fillPlanner,
  heard,
  openApp,
  openLine,
  openStop,
  press,
  type,
  waitSeconds,
} from '../support/app';

test('1. A fresh install lists the nine consortiums with no network', async () => {
  await openApp({ storage: createAndroidStorage(), switches: { network: 'offline' } });

  expect(heard(/./)).toEqual([
    'Seville Area',
    'Bay of Cádiz',
    'Granada Area',
    'Málaga Area',
    'Campo de Gibraltar',
    'Almería Area',
    'Jaén Area',
    'Córdoba Area',
    'Huelva Coast',
  ]);
});

test('1. Choosing Granada Area opens Home with no favourites', async () => {
  await openApp({ storage: createAndroidStorage(), switches: { network: 'offline' } });
  await press('Granada Area');

  expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
});

test('2. Typing a line code filters Lines', async () => {
  await openApp();
  await press('Lines');
  await type('Search by number or place', '110');

  expect(heard(/^Line /)).toEqual(['Line M-110, Granada - Maracena - Atarfe, Bus']);
});

test('3. Switching to return changes the stop order and the polyline', async () => {
  const ends = /^(Estación de Autobuses|Ayuntamiento),/;
  await openApp();
  await openLine('M-110');
  expect(heard(ends)).toEqual(['Estación de Autobuses, Granada', 'Ayuntamiento, Atarfe']);

  await press('Return, To Granada');

  expect(heard(ends)).toEqual(['Ayuntamiento, Atarfe', 'Estación de Autobuses, Granada']);
  expect(
    screen.getByLabelText('Path from 37.228, -3.679 to 37.183, -3.606', { hidden: true })
  ).toBeOnTheScreen();
});

test('4. After 30 s a stop refreshes and its minutes decrease', async () => {
  const { portal } = await openApp({ now: '2026-10-05T07:50:40+02:00' });
  await openStop('Rtda. del Estadio', /Estadio.*To Atarfe/);
  expect(departures()[0]).toMatch('18 min, 08:08');

  const requests = portal.countOf('servicios');
  await waitSeconds(30);

  expect(departures()[0]).toMatch('17 min, 08:08');
  expect(portal.countOf('servicios')).toBeGreaterThan(requests);
});

test.each([
  ['weekday', '2026-10-05', '09:38'],
  ['Saturday', '2026-10-10', '10:08'],
  ['Sunday', '2026-10-11', '11:23'],
  ['holiday', '2026-10-12', '11:23'],
])('5. On a %s the times are that day’s, marked scheduled', async (_, date, time) => {
  await openApp({ now: `${date}T09:30:00+02:00` });
  await openStop('Rtda. del Estadio', /Estadio.*To Atarfe/);

  expect(departures()[0]).toMatch(new RegExp(`${time}.*, scheduled`));
});

test('6. With location denied the map centres on the consortium, says so and disables Nearest', async () => {
  await openApp({ switches: { location: 'denied' } });
  await press('Map');

  expect(screen.getByLabelText('Map at 37.1830, -3.6059')).toBeOnTheScreen();
  expect(screen.getByText(/Location is off for this app/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Nearest' })).toBeDisabled();
});

test('7. Nearest lists ten stops, ascending by distance', async () => {
  await openApp();
  await press('Map', 'Nearest');

  const metres = heard(/\d k?m$/)
    .map((row) => row.match(/([\d.]+) (k?m)$/))
    .map(([, amount, unit]) => amount * (unit === 'km' ? 1000 : 1));
  expect(metres).toHaveLength(10);
  expect(metres).toEqual([...metres].sort((a, b) => a - b));
});

test('8. A starred stop is on Home after a restart, until it is unstarred', async () => {
  const app = await openApp();
  await openStop('Ayuntamiento');
  await press('Add to favourites');

  await app.reopen();
  expect(screen.getByText('Ayuntamiento')).toBeOnTheScreen();

  await press('Ayuntamiento, Atarfe', 'Remove from favourites', 'Back');
  expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
});

test('9. The planner rejects the same stop at both ends', async () => {
  await openApp();
  await fillPlanner('Ayuntamiento', 'Ayuntamiento');
  await press('Search');

  expect(screen.getByText('Choose two different stops')).toBeOnTheScreen();
});

test('10. A card shows its balance and masked number, and the read is saved', async () => {
  const app = await openApp();
  await press('Card balance');
  await waitSeconds(2);
  expect(
    screen.getByLabelText('Balance, €7.45, Chip •••• 4F2A, 5 Oct 2026, 07:50')
  ).toBeOnTheScreen();

  await app.reopen();
  await press('Card balance');
  expect(screen.getByLabelText('€7.45, •••• 4F2A · 5 Oct 2026, 07:50')).toBeOnTheScreen();
});

test.each([
  ['Lines', 'Granada - Maracena - Atarfe'],
  ['News', 'Desvío de la M-20 por obras'],
])(
  '11. In airplane mode %s shows cached data with the banner and its age',
  async (name, content) => {
    const app = await openApp();
    await press(name);

    await app.reopen({ now: '2026-10-15T08:00:00+02:00', switches: { network: 'offline' } });
    await press(name);

    expect(screen.getByText(content)).toBeOnTheScreen();
    expect(screen.getByText('Offline. Data saved 10 days ago.')).toBeOnTheScreen();
  }
);

test('12. A background of "#12" is refused and the theme is unchanged', async () => {
  const { system } = await openApp();
  await press('Settings', 'Custom theme');
  await type('Background colour', '#12');
  await press('Save');

  expect(screen.getByText('Use six hex digits, such as #1A2B3C')).toBeOnTheScreen();
  expect(system.setWindowColor.mock.calls).toEqual([['#F6F6F6']]);
});
