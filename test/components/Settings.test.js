import { screen } from '@testing-library/react-native';

import { wait } from '../../dev/standIns/wait';
import { createAndroidStorage } from '../support/androidStorage';
import { openApp, press, type, waitSeconds } from '../support/app';
import { feedOf, portalWith } from '../support/portals';
import { favourite, storageWith } from '../support/savedRows';

const openSettings = async (options) => {
  const app = await openApp(options);
  await press('Settings');
  return app;
};

describe('language', () => {
  test.each([
    [['es'], 'Aún no tienes favoritos'],
    [['ca', 'en'], 'Aún no tienes favoritos'],
    [['de'], 'No favourites yet'],
  ])('a phone set to %j reads "%s"', async (languages, text) => {
    await openApp({ languages });

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('can be chosen', async () => {
    await openSettings();
    await press(/^Language/, 'Español');

    expect(screen.getByRole('heading', { name: 'Ajustes' })).toBeOnTheScreen();
  });
});

describe('theme', () => {
  test('dark is there from the first frame of the next start', async () => {
    const app = await openSettings();
    await press(/^Theme/, 'Dark');
    const { system } = await app.reopen();

    expect(system.setWindowColor.mock.calls).toEqual([['#121413']]);
  });

  test('a custom colour may be typed loosely', async () => {
    const { system } = await openSettings();
    await press('Custom theme');
    await type('Background colour', ' 0a1b2c ');
    await press('Save');

    expect(system.setWindowColor).toHaveBeenLastCalledWith('#0A1B2C');
  });

  test('a swatch fills in its colour', async () => {
    await openSettings();
    await press('Custom theme', 'Accent colour, orange');

    expect(screen.getByLabelText('Accent colour')).toHaveDisplayValue('#F2883B');
  });

  test.each([
    ['Primary colour', '#EEEEEE', /^The primary colour will be hard to read/],
    ['Background colour', '#7A7A7A', /^Text will be hard to read/],
  ])('%s %s draws a contrast warning', async (field, color, warning) => {
    await openSettings();
    await press('Custom theme');
    await type(field, color);

    expect(screen.getByText(warning)).toBeOnTheScreen();
  });

  test('Reset leaves an unreadable theme', async () => {
    const theme = { mode: 'custom', primary: '#000000', background: '#000000', accent: '#000000' };
    const { system } = await openSettings({ storage: storageWith({ settings: { theme } }) });
    await press('Custom theme', 'Reset');

    expect(system.setWindowColor).toHaveBeenLastCalledWith('#F6F6F6');
  });
});

describe('data', () => {
  test('shows when it was synced and how far it is published', async () => {
    const app = await openApp({ portal: portalWith({ feed: feedOf(3, { endDate: '20261231' }) }) });
    await app.reopen({ now: '2026-10-07T09:00:00+02:00' });
    await press('Settings');

    expect(
      screen.getByLabelText('Refreshed 2 days ago, Timetables published until at least 31 Dec 2026')
    ).toBeOnTheScreen();
  });

  test('"Refresh now" downloads the feed once more', async () => {
    const { portal } = await openSettings();
    await press(/^Refresh now/);

    expect(portal.countOf('feed')).toBe(2);
  });

  test('clearing the cache leaves only what the rider saved', async () => {
    const storage = storageWith({ favourites: [favourite('stop', '3_1')] });
    const saved = new Map(storage.rows);
    const app = await openSettings({ storage });
    await app.setSwitches({ network: 'offline' });
    await press(/^Clear cache/, 'Delete');

    expect(storage.rows).toEqual(saved);
  });

  test('clearing the cache downloads the feed only once, even when storage is slow', async () => {
    const { portal, storage } = await openSettings();
    const { getItem } = storage;
    storage.getItem = (key) => wait(20).then(() => getItem(key));
    portal.answers.feed = () => wait(300).then(() => feedOf(3));
    await press(/^Clear cache/, 'Delete');
    await waitSeconds(1);

    expect(portal.countOf('feed')).toBe(2);
  });

  test('the timetable comes back by itself after clearing the cache', async () => {
    await openSettings({ storage: storageWith({ favourites: [favourite('stop', '3_1')] }) });
    await press(/^Clear cache/, 'Delete', 'Back');

    expect(screen.getByText('Estación de Autobuses')).toBeOnTheScreen();
  });
});

test('the first run says that the app is unofficial', async () => {
  await openApp({ storage: createAndroidStorage() });

  expect(screen.getByText(/^Unofficial app/)).toBeOnTheScreen();
});

test.each([/^Unofficial app/, /^Información proporcionada por el Portal/, 'Enunsalto 1.2.3'])(
  'Settings shows %s',
  async (text) => {
    await openSettings();

    expect(screen.getByText(text)).toBeOnTheScreen();
  }
);

test('the privacy policy opens offline', async () => {
  await openSettings({ switches: { network: 'offline' } });
  await press('Privacy policy');

  expect(screen.getByText('What the data portal can see')).toBeOnTheScreen();
});
