import { screen } from '@testing-library/react-native';

import PortalError from '../../src/portal/PortalError';
import { departures, heard, openApp, press, waitSeconds } from '../support/app';
import { feedOf, portalWith, refuse } from '../support/portals';
import { favourite, storageWith } from '../support/savedRows';

const TWO_WEEKS_ON = '2026-10-19T07:55:00+02:00';
const UNREADABLE = /The reply was unreadable/;

const failing = (reason) => () => Promise.reject(new PortalError(reason, 'Failed for a test'));
const withStation = () => storageWith({ favourites: [favourite('stop', '3_1')] });

describe.each([
  ['no connection', failing('unreachable'), /can't be reached/],
  ['a stall', failing('timeout'), /taking too long/],
  ['an HTTP error', refuse, /reported an error/],
  ['a huge file', failing('tooLarge'), /too large/],
  ['a Wi-Fi login page', new TextEncoder().encode('<html>Sign in</html>'), UNREADABLE],
  ['a zip cut short', feedOf(3).subarray(0, 5000), UNREADABLE],
  ['a missing table', feedOf(3, { change: ({ 'trips.txt': _, ...tables }) => tables }), UNREADABLE],
  ['nothing for the consortium', feedOf(1), /no timetables for this consortium/],
])('when the feed meets %s', (_, feed, message) => {
  test('a first run explains, and a retry recovers', async () => {
    const { portal } = await openApp({ storage: withStation(), portal: portalWith({ feed }) });
    expect(screen.getByText(message)).toBeOnTheScreen();

    delete portal.answers.feed;
    await press('Retry');
    expect(departures()).toHaveLength(3);
  });

  test('a refresh explains, beside the last good times', async () => {
    const app = await openApp({ storage: withStation() });
    await app.reopen({ now: TWO_WEEKS_ON, portal: portalWith({ feed }) });

    expect(screen.getByText(message)).toHaveTextContent(/Data saved 14 days ago/);
    expect(departures()[0]).toMatch('Line M-110 to Atarfe, 5 min');
  });
});

test('a malformed reply leaves the cached one in storage', async () => {
  const app = await openApp({ storage: withStation() });
  await app.reopen({ now: TWO_WEEKS_ON, switches: { network: 'badPayload' } });
  await app.reopen({ switches: { network: 'offline' } });
  await press('News');

  expect(screen.getByText('Desvío de la M-20 por obras')).toBeOnTheScreen();
});

test('coming back online loads what was missing', async () => {
  const app = await openApp({ storage: withStation(), switches: { network: 'offline' } });
  await app.setSwitches({ network: 'working' });

  expect(departures()).toHaveLength(3);
});

test('changing consortium during downloads shows only the last one’s lines', async () => {
  await openApp({ switches: { network: 'delay' } });
  for (const name of ['Seville Area', 'Jaén Area', 'Málaga Area']) {
    await waitSeconds(1);
    await press(/change area$/, name);
  }
  await waitSeconds(10);
  await press('Lines');

  expect(heard(/^Line M-110/)).toEqual(['Line M-110, Málaga - Campanillas - Cártama, Bus']);
});

describe('the feed is downloaded', () => {
  test.each([
    ['not again within a week', '20991231', '2026-10-11T09:00:00+02:00', 1],
    ['again after a week', '20991231', '2026-10-12T09:00:00+02:00', 2],
    ['again after a day when it is about to run out', '20261007', '2026-10-06T09:00:00+02:00', 2],
    ['again when the clock was set back', '20991231', '2026-09-01T09:00:00+02:00', 2],
  ])('%s', async (_, endDate, now, downloads) => {
    const app = await openApp({ portal: portalWith({ feed: feedOf(3, { endDate }) }) });
    await app.reopen({ now });

    expect(app.portal.countOf('feed')).toBe(downloads);
  });

  test('not again on each return to the app after it proved unusable', async () => {
    const app = await openApp({ portal: portalWith({ feed: feedOf(1) }) });
    await app.goToBackground();
    await app.comeBack();

    expect(app.portal.countOf('feed')).toBe(1);
  });

  test('again on return from a week in the background', async () => {
    const app = await openApp();
    await app.goToBackground();
    jest.setSystemTime(Date.parse(TWO_WEEKS_ON));
    await app.comeBack();

    expect(app.portal.countOf('feed')).toBe(2);
  });
});

test('with the clock set back, offline data is dated instead of aged', async () => {
  const app = await openApp();
  await app.reopen({ now: '2026-09-01T09:00:00+02:00', switches: { network: 'offline' } });

  expect(screen.getByText('Offline. Data saved on 5 Oct 2026.')).toBeOnTheScreen();
});
