import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { departures, happen, heard, openApp, openStop, press } from '../support/app';
import { portalWith, refuse } from '../support/portals';
import { favourite, storageWith } from '../support/savedRows';

const STATION_PIN = 'stop pin: Estación de Autobuses';

const openMap = async (options) => {
  const app = await openApp(options);
  await press('Map');
  return app;
};

const riderAt = (position, firstPermission = 'granted') => ({
  location: {
    getPermission: async () => firstPermission,
    askPermission: async () => 'granted',
    getPosition: async () => position,
  },
});

describe('location', () => {
  test('is asked for on the first visit, and the map centres on the rider', async () => {
    await openMap({ services: riderAt({ lat: 37.2, lng: -3.65 }, 'unasked') });

    expect(screen.getByLabelText('Map at 37.2000, -3.6500')).toBeOnTheScreen();
  });

  test('outside the area leaves the map on the consortium', async () => {
    await openMap({ services: riderAt({ lat: 51.5, lng: -0.12 }) });

    expect(screen.getByLabelText('Map at 37.1830, -3.6059')).toBeOnTheScreen();
  });

  test('denied for good offers the system settings', async () => {
    const { system } = await openMap({ switches: { location: 'blocked' } });
    await press('Open settings');

    expect(system.openSettings).toHaveBeenCalled();
  });

  test('granted in the system settings is noticed on return', async () => {
    const app = await openMap({ switches: { location: 'blocked' } });
    await app.goToBackground();
    await app.setSwitches({ location: 'granted' });
    await app.comeBack();

    expect(screen.getByRole('button', { name: 'Nearest' })).toBeEnabled();
  });

  test('that cannot be found is reported', async () => {
    await openMap({ switches: { location: 'notFound' } });

    expect(screen.getByText(/Couldn't find where you are/)).toBeOnTheScreen();
  });
});

describe('a stop’s sheet', () => {
  test('shows its next departures', async () => {
    await openMap();
    await press(STATION_PIN);

    expect(departures()).toHaveLength(3);
  });

  test('keeps its buses through a refresh of the timetable', async () => {
    await openMap();
    await press(STATION_PIN, 'Home', 'Settings', /^Refresh now/, 'Back', 'Map');

    expect(departures()[0]).toMatch('Line M-3');
  });

  test('leads to the stop’s screen', async () => {
    await openMap();
    await press(STATION_PIN, 'All departures');

    expect(screen.getByText('Open in planner')).toBeOnTheScreen();
  });

  test.each([
    ['a tap on the map', () => press(/^Map at/)],
    ['Android’s back button', () => happen(() => DeviceEventEmitter.emit('hardwareBackPress'))],
  ])('closes on %s, leaving the map', async (_, close) => {
    await openMap();
    await press(STATION_PIN);
    await close();

    expect(heard(/^(All departures|Go to my location)$/)).toEqual(['Go to my location']);
  });

  test('opens for a stop found by search', async () => {
    await openMap();
    await openStop('Ayuntamiento');

    expect(screen.getByLabelText('selected pin: Ayuntamiento')).toBeOnTheScreen();
  });
});

describe('pins', () => {
  test('are mounted only for stops in view', async () => {
    await openMap();

    expect(heard(/pin: (Estación|Ayuntamiento)/)).toEqual([STATION_PIN]);
  });

  test('of favourite stops are stars', async () => {
    await openMap({ storage: storageWith({ favourites: [favourite('stop', '3_1')] }) });

    expect(heard(/pin: Estación/)).toEqual(['favourite pin: Estación de Autobuses']);
  });
});

describe('sales points', () => {
  test('show shop type, address, town and distance', async () => {
    await openMap();
    await press('Sales points', 'salesPoint pin: Estanco · Calle Nueva, 1');

    expect(screen.getByLabelText('Estanco · Calle Nueva, 1, Granada · 186 m')).toBeOnTheScreen();
  });

  test('are what Nearest lists while their layer is on', async () => {
    await openMap();
    await press('Sales points', 'Nearest');

    expect(heard(/Calle Nueva.* k?m$/)).toHaveLength(10);
  });

  test('that fail to load can be retried', async () => {
    const { portal } = await openMap({ portal: portalWith({ puntos_venta: refuse }) });
    await press('Sales points');
    delete portal.answers.puntos_venta;
    await press('Retry');

    expect(heard(/^salesPoint pin/)).not.toEqual([]);
  });
});

test('the map is unmounted under another screen', async () => {
  await openMap();
  await press('Search for a stop');

  expect(screen.queryByLabelText(/^Map at/, { hidden: true })).toBeNull();
});

test('Nearest works in a build without a map', async () => {
  await openMap({ services: { MapView: null } });
  await press('Nearest');

  expect(heard(/\d k?m$/)).toHaveLength(10);
});
