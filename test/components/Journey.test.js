import { screen } from '@testing-library/react-native';

import { heard, press, searchTrip } from '../support/app';

const STATION = 'Estación de Autobuses';

test('opens as a timeline', async () => {
  await searchTrip(STATION, 'C/ Real');
  await press(/^Leaves /);

  expect(heard(/^(Wait|Line \S+ to)|\d\d:\d\d$/).map((row) => row.split(', €')[0])).toEqual([
    'Estación de Autobuses, Granada, 09:00',
    'Line M-110 to Atarfe',
    'Ayuntamiento, Atarfe, 09:24',
    'Wait, 21 min',
    'Ayuntamiento, Atarfe, 09:45',
    'Line M-240 to Pinos Puente',
    'C/ Real, Pinos Puente, 09:49',
  ]);
});

test('links to its lines', async () => {
  await searchTrip(STATION, 'Ayuntamiento');
  await press(/^Leaves /, /^Line M-110 to/);

  expect(screen.getByRole('heading', { name: 'Line M-110' })).toBeOnTheScreen();
});

test('is shared as text', async () => {
  const { system } = await searchTrip('Ayuntamiento', 'C/ Real');
  await press(/^Leaves /, 'Share');

  expect(system.share.mock.lastCall[0].split('\n')).toEqual([
    'Ayuntamiento – C/ Real, Monday 5 Oct',
    '09:45 Ayuntamiento · Line M-240 to Pinos Puente',
    '09:49 C/ Real',
    'Scheduled arrival: 09:49',
  ]);
});
