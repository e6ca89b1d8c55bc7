import { screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { departures, happen, openApp, openStop, press, type, waitSeconds } from '../support/app';
import { hang, portalWith, refuse } from '../support/portals';
import { favourite, storageWith } from '../support/savedRows';

const openHome = (saved, options) =>
  openApp({ storage: storageWith({ favourites: [saved] }), ...options });
const STATION = favourite('stop', '3_1');

test('a favourite stop shows its next three departures', async () => {
  await openHome(STATION);

  expect(departures().map((row) => row.match(/\d\d:\d\d/)[0])).toEqual(['07:50', '08:00', '08:10']);
});

test('departures count down', async () => {
  await openHome(favourite('stop', '3_3'));
  await waitSeconds(120);

  expect(departures()[0]).toMatch('16 min');
});

test('stored times show while every request hangs', async () => {
  const app = await openHome(STATION);
  await app.reopen({
    now: '2026-10-19T07:55:00+02:00',
    portal: portalWith({ feed: hang, 'lang=ES': hang }),
  });

  expect(departures()[0]).toMatch('Line M-110 to Atarfe, 5 min');
});

test('the first download shows its size', async () => {
  await openApp({ portal: portalWith({ feed: hang }) });

  expect(screen.getByText('0.0 MB of about 5.5 MB')).toBeOnTheScreen();
});

test('pulling down fetches the notices, but not a feed that is still fresh', async () => {
  const { portal } = await openHome(STATION);
  await happen(() => RefreshControl.latestRef.props.onRefresh());

  expect(portal.countOf('noticias')).toBe(2);
  expect(portal.countOf('feed')).toBe(1);
});

describe('a favourite', () => {
  test('can be given a name', async () => {
    await openHome(STATION);
    await press('Edit Estación de Autobuses');
    await type('Your name for it', '  My   work ');
    await press('Save');

    expect(screen.getByLabelText('My work, Estación de Autobuses · Granada')).toBeOnTheScreen();
  });

  test('can be limited to some lines', async () => {
    await openHome(STATION);
    await press('Edit Estación de Autobuses', /^M-20,/, 'Save');

    expect(departures().map((row) => row.split(' ')[1])).toEqual(['M-20', 'M-20', 'M-20']);
  });

  test('comes back with its name when its removal is undone', async () => {
    await openHome({ ...STATION, nickname: 'Work' });
    await press('Edit Work', 'Remove from favourites', 'Undo');

    expect(screen.getByText('Work')).toBeOnTheScreen();
  });

  test('is hidden in another consortium and kept for its own', async () => {
    await openHome(STATION);
    await press(/change area$/, 'Jaén Area');
    expect(screen.getByText('No favourites yet')).toBeOnTheScreen();

    await press(/change area$/, 'Granada Area');
    expect(screen.getByText('Estación de Autobuses')).toBeOnTheScreen();
  });

  test('is saved once after three taps that outrun storage', async () => {
    const app = await openApp();
    const { setItem } = app.storage;
    const delays = [300, 200, 100];
    await openStop('Ayuntamiento');
    app.storage.setItem = (...row) =>
      new Promise((resolve) => setTimeout(() => resolve(setItem(...row)), delays.shift()));
    await press('Add to favourites', 'Remove from favourites', 'Add to favourites');
    await waitSeconds(1);
    await app.reopen();

    expect(screen.getAllByText('Ayuntamiento')).toHaveLength(1);
  });
});

describe.each([
  ['stop', '3_999', 'paradas?'],
  ['line', '3_M-999', '/lineas?'],
])('a favourite %s that is not in the feed', (kind, refId, list) => {
  test('is no longer in service when the portal does not list it either', async () => {
    await openHome(favourite(kind, refId));

    expect(screen.getByLabelText(`Saved ${kind}, No longer in service`)).toBeOnTheScreen();
  });

  test('can be deleted', async () => {
    await openHome(favourite(kind, refId));
    await press(`Delete Saved ${kind}`);

    expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
  });

  test.each([
    ['is loading', hang, 'Loading…'],
    ['has failed', refuse, "Couldn't be loaded. Tap to retry."],
  ])('is not called out of service while the list %s', async (_, answer, remark) => {
    await openHome(favourite(kind, refId), { portal: portalWith({ [list]: answer }) });

    expect(screen.getByLabelText(`Saved ${kind}, ${remark}`)).toBeOnTheScreen();
  });
});
