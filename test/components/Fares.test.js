import { screen } from '@testing-library/react-native';

import { heard, openApp, press } from '../support/app';
import { portalWith } from '../support/portals';

const openFares = async (options) => {
  const app = await openApp(options);
  await press(/^(Fares|Tarifas)$/);
  return app;
};

test('intercity fares show cash and card by jumps', async () => {
  await openFares();

  expect(heard(/^1 jump/)).toEqual(['1 jump, Cash €1.75, Card €0.70']);
});

test('prices are written the Spanish way on a Spanish phone', async () => {
  await openFares({ languages: ['es'] });

  expect(screen.getByText('1,75 €')).toBeOnTheScreen();
});

test('urban fares are labelled by transfer, with no cash price', async () => {
  await openFares();

  expect(heard(/transfer/)).toEqual([
    'Granada, no transfer, Cash Not published, Card €0.80',
    'Granada, transfer from an intercity bus, Cash Not published, Card €0.35',
  ]);
});

test('each row of the jump matrix is read out', async () => {
  await openFares();

  expect(screen.getByLabelText('Jumps from zone C, A: 2, B: 1, C: 0, D: 1')).toBeOnTheScreen();
});

test('zones name their towns', async () => {
  await openFares();

  expect(screen.getByLabelText('Zone B, Maracena, Ogíjares')).toBeOnTheScreen();
});

test('the calculator takes a town or a zone', async () => {
  await openFares();
  await press(/^From,/, 'Atarfe · Zone C', /^To,/, 'Zone A');

  expect(screen.getByLabelText('Your trip: 2 jumps, Cash €2.10, Card €0.95')).toBeOnTheScreen();
});

test('the calculator says when no fare matches', async () => {
  await openFares();
  await press(/^From,/, 'Zone A', /^To,/, 'Zone D');

  expect(screen.getByText('Fare not available')).toBeOnTheScreen();
});

test('bundled fares show with their date until the portal answers', async () => {
  const app = await openFares({ switches: { network: 'offline' } });
  expect(screen.getAllByText(/^Prices as of \d+ \w+ \d{4}/)).toHaveLength(2);

  await app.setSwitches({ network: 'working' });
  expect(screen.getAllByText('Prices checked on 5 Oct 2026')).toHaveLength(2);
});

test('a consortium that publishes no prices says so', async () => {
  const portal = portalWith({ tarifas_: { tarifasInterurbanas: [], tarifasUrbanas: [] } });
  await openFares({ portal });

  expect(screen.getByText('This consortium publishes no prices on the portal.')).toBeOnTheScreen();
});
