import { screen } from '@testing-library/react-native';

import { departures, openApp, openLine, openStop, press, waitSeconds } from '../support/app';
import { feedOf, hang, portalWith, refuse } from '../support/portals';

const openStadium = async (options) => {
  const app = await openApp(options);
  await openStop('Rtda. del Estadio', /Estadio.*To (Atarfe|Ayuntamiento)/);
  return app;
};

const openStation = async (options) => {
  const app = await openApp(options);
  await openStop('Estación de Autobuses');
  return app;
};

describe('the countdown to the 08:08', () => {
  test.each([
    ['08:07:01', '1 min, 08:08'],
    ['08:08:00', 'Now, 08:08'],
    ['08:09:59', 'Now, 08:08'],
    ['08:10:00', '28 min, 08:38'],
  ])('at %s the first row reads "%s"', async (time, when) => {
    await openStadium({ now: `2026-10-05T${time}+02:00` });

    expect(departures()[0]).toMatch(`Line M-110 to Atarfe, ${when}`);
  });

  test('beyond an hour the clock time comes first', async () => {
    await openStadium();

    expect(departures()[2]).toMatch('09:08, 1 h 18 min');
  });

  test('catches up on return from the background', async () => {
    const app = await openStadium();
    await app.goToBackground();
    await waitSeconds(600);
    await app.comeBack();

    expect(departures()[0]).toMatch(', 8 min, 08:08');
  });
});

describe('the end of the day', () => {
  test('the last bus is marked', async () => {
    await openStadium({ now: '2026-10-05T21:20:00+02:00' });

    expect(departures().filter((row) => row.includes('Last of the day'))).toEqual([
      expect.stringContaining('22:08'),
    ]);
  });

  test('tomorrow’s first buses follow the last', async () => {
    await openStadium({ now: '2026-10-05T23:00:00+02:00' });

    expect(screen.getByText('Tomorrow')).toBeOnTheScreen();
    expect(departures()[0]).toMatch('06:38');
  });

  test.each([
    ['runs after a Friday', '2026-10-10T00:20:00+02:00', '01:38'],
    ['runs after a holiday’s eve', '2026-12-25T00:20:00+01:00', '01:38'],
    ['is not offered after a Tuesday', '2026-10-07T00:20:00+02:00', '06:38'],
  ])('the weekend night bus %s', async (_, now, firstTime) => {
    await openStadium({ now });

    expect(departures()[0]).toMatch(firstTime);
  });

  test('a midweek night bus is called unconfirmed while its notes are missing', async () => {
    await openStadium({
      now: '2026-10-07T00:20:00+02:00',
      portal: portalWith({ horarios_lineas: refuse }),
    });

    expect(departures()[0]).toMatch(/01:38.*Night service not confirmed/);
  });
});

describe('the portal’s own departures', () => {
  test('add a line that the feed lacks, in the direction that leaves from here', async () => {
    await openStation();
    await press('Filter by line T-1');

    expect(departures().slice(0, 2)).toEqual([
      'Line T-1 to Parque Tecnológico, 25 min, 08:15, scheduled',
      'Line T-1 to Parque Tecnológico, 55 min, 08:45, scheduled',
    ]);
  });

  test('do not repeat a line that the feed has', async () => {
    await openStadium();

    expect(departures().filter((row) => row.includes('08:08'))).toHaveLength(1);
  });

  test('stand in for an unpublished line, on this side of the road only', async () => {
    await openStadium({ portal: portalWith({ feed: feedOf(3, { endDate: '20260930' }) }) });

    expect([...new Set(departures().map((row) => row.split(',')[0]))]).toEqual([
      'Line M-110 to Atarfe',
    ]);
  });

  test('serve a stop that the feed lacks', async () => {
    await openApp();
    await openLine('T-1');
    await press('Parque Tecnológico, Granada');

    expect(departures()[0]).toMatch('Line T-1 to Estación de Autobuses, 25 min');
  });

  test('are not asked for on a holiday', async () => {
    const { portal } = await openStation({ now: '2026-10-12T09:00:00+02:00' });

    expect(portal.countOf('servicios')).toBe(0);
  });

  test.each([
    ['another screen is on top', () => press(/^Line M-110 to/)],
    ['the app is in the background', (app) => app.goToBackground()],
  ])('are not refreshed while %s', async (_, leave) => {
    const app = await openStadium();
    await leave(app);
    const before = app.portal.countOf('servicios');
    await waitSeconds(120);

    expect(app.portal.countOf('servicios')).toBe(before);
  });
});

test('says when the holiday timetable applies', async () => {
  await openStadium({ now: '2026-10-12T09:00:00+02:00' });

  expect(screen.getByText('Public holiday: the holiday timetable applies.')).toBeOnTheScreen();
});

test('says when a timetable is not published', async () => {
  await openStadium({
    portal: portalWith({ feed: feedOf(3, { endDate: '20260930' }), servicios: refuse }),
  });

  expect(
    screen.getByText(/The new timetable of line M-110 is not published yet/)
  ).toBeOnTheScreen();
});

test('times do not wait for any REST reply', async () => {
  await openStadium({ portal: portalWith({ 'lang=ES': hang }) });

  expect(departures()[0]).toMatch('08:08');
});

test('a step-free bus is announced', async () => {
  await openStadium();

  expect(departures()[0]).toMatch(/Wheelchair accessible$/);
});

test('links to the stop across the road', async () => {
  await openStadium();
  await press('Across the road');

  expect(departures()[0]).toMatch('Line M-110 to Estación de Autobuses');
});

test('"Open in planner" makes the stop the origin', async () => {
  await openStadium();
  await press('Open in planner');

  expect(screen.getByLabelText('From, Rtda. del Estadio')).toBeOnTheScreen();
});

test('a trip published with one time for every stop carries a caution', async () => {
  const change = (tables) => ({
    ...tables,
    'stop_times.txt': tables['stop_times.txt'].replace(/,08:[012]\d/g, ',08:00'),
  });
  await openStadium({ portal: portalWith({ feed: feedOf(3, { change }) }) });

  expect(departures()[0]).toMatch('Only the time at its first stop is published');
});
