import { screen } from '@testing-library/react-native';

import { heard, openApp, press, type } from '../support/app';
import { favourite, storageWith } from '../support/savedRows';

const results = () => heard(/, To /);

const searchFor = async (query, favourites) => {
  await openApp({ storage: storageWith({ favourites }) });
  await press('Search for a stop');
  await type('Search for a stop', query);
};

test('namesakes are told apart by town, lines and destination, not by a side marker', async () => {
  await searchFor('atarfe  AVENIDA andalucia');

  expect(results().sort()).toEqual([
    'Av. de Andalucía, Atarfe · M-110, To Ayuntamiento',
    'Av. de Andalucía, Atarfe · M-110, To Granada',
  ]);
});

test('favourites come first before anything is typed', async () => {
  await searchFor('', [favourite('stop', '3_12')]);

  expect(results()[0]).toMatch(/^C\/ Real/);
});

test('a favourite is found by the rider’s name for it', async () => {
  await searchFor('abuela', [favourite('stop', '3_12', { nickname: 'Abuela' })]);

  expect(results()).toEqual([expect.stringMatching(/^Abuela · C\/ Real/)]);
});

test('says when nothing matches', async () => {
  await searchFor('zzz');

  expect(screen.getByText('No matches')).toBeOnTheScreen();
});

test('finds a station that the feed lacks', async () => {
  await searchFor('tecnologico');

  expect(screen.getByLabelText('Parque Tecnológico, Granada')).toBeOnTheScreen();
});
