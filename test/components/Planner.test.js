import { fireEvent, screen } from '@testing-library/react-native';

import { chooseEnd, fillPlanner, heard, openApp, press, searchTrip } from '../support/app';
import { feedOf, portalWith } from '../support/portals';

const STATION = 'Estación de Autobuses';

const journeys = () => heard(/^Leaves /);

const pickTime = async (time) => {
  await press(/^Time in Spain/);
  await fireEvent.changeText(screen.getByRole('searchbox'), time);
  await press(time);
};

describe('results', () => {
  test('a direct option has its line, times and prices', async () => {
    await searchTrip(STATION, 'Ayuntamiento');

    expect(journeys()[0]).toMatch(
      'Leaves 08:00, arrives 08:24, 24 min, Line M-110, €0.95 by card · €2.10 cash'
    );
  });

  test('there are at most ten direct options', async () => {
    await searchTrip(STATION, 'Ayuntamiento');

    expect(journeys()).toHaveLength(10);
  });

  test('with no direct line, journeys with a change follow the message', async () => {
    await searchTrip(STATION, 'C/ Real');

    expect(screen.getByText('No direct connection found')).toBeOnTheScreen();
    expect(journeys()[0]).toMatch(/Leaves 09:00, arrives 09:49.*Line M-110.*Line M-240/);
  });

  test('a journey on the next day says so', async () => {
    await searchTrip(STATION, 'Ayuntamiento', { now: '2026-10-05T23:00:00+02:00' });

    expect(journeys()[0]).toMatch('Leaves 06:30, arrives 06:54, Tomorrow');
  });

  test('ends within walking range say so', async () => {
    await searchTrip(STATION, 'Pza. Mayor');

    expect(screen.getByText(/^On foot it is 6\d\d m, about 11 min/)).toBeOnTheScreen();
  });

  test('the notice about a line in them is shown', async () => {
    await searchTrip(STATION, 'Centro de Salud');

    expect(screen.getByText('Desvío de la M-20 por obras')).toBeOnTheScreen();
  });

  test('for "Now" keep up with the clock', async () => {
    const app = await searchTrip(STATION, 'Ayuntamiento');
    await app.goToBackground();
    jest.setSystemTime(Date.parse('2026-10-05T16:50:00+02:00'));
    await app.comeBack();

    expect(journeys()[0]).toMatch('Leaves 17:00');
  });

  test('swapping searches the way back', async () => {
    await searchTrip(STATION, 'Ayuntamiento');
    await press('Swap origin and destination');

    expect(journeys()[0]).toMatch(/Ayuntamiento – Estación de Autobuses$/);
  });
});

describe('with no result it says why', () => {
  test('nothing that day', async () => {
    await searchTrip('Ayuntamiento', 'C/ Real', { now: '2026-10-10T09:00:00+02:00' });

    expect(screen.getByText(/Nothing runs between them that day/)).toBeOnTheScreen();
  });

  test('not published', async () => {
    await searchTrip(STATION, 'Ayuntamiento', {
      portal: portalWith({ feed: feedOf(3, { endDate: '20260930' }) }),
    });

    expect(screen.getByText(/The timetable for that date is not published yet/)).toBeOnTheScreen();
  });

  test('an end is missing', async () => {
    await openApp();
    await press('Planner', 'Search');

    expect(screen.getByText('Choose an origin and a destination')).toBeOnTheScreen();
  });
});

describe('when', () => {
  test('"Arrive by" starts with the last bus that gets there in time', async () => {
    await openApp();
    await fillPlanner(STATION, 'Ayuntamiento');
    await press('Arrive by');
    await pickTime('17:00');
    await press('Search');

    expect(journeys()[0]).toMatch('arrives 16:54');
  });

  test('another date keeps the time of day', async () => {
    await openApp();
    await fillPlanner(STATION, 'Ayuntamiento');
    await press('Leave at', 'Date, Today', '11 Oct 2026', 'Search');

    expect(journeys()[0]).toMatch('Leaves 09:15, arrives 09:39, Sunday 11 Oct');
  });
});

describe('an end can be', () => {
  test('a town', async () => {
    await searchTrip('Maracena,', STATION);

    expect(journeys()[0]).toMatch(/Line M-110.* – Estación de Autobuses$/);
  });

  test.each([
    ['granted', /^Leaves 07:57, arrives 08:24, 27 min, Walk 142 m/],
    ['denied', /^Couldn't find where you are/],
  ])('my location, with permission %s', async (location, outcome) => {
    await openApp({ switches: { location } });
    await press('Planner', /^From,/, 'My location');
    await chooseEnd('To', 'Ayuntamiento');
    await press('Search');

    expect(screen.getByLabelText(outcome)).toBeOnTheScreen();
  });

  test('a stop on the map', async () => {
    await openApp();
    await press(
      'Planner',
      /^To,/,
      'Choose on the map',
      'stop pin: Campus Universitario',
      'Go here'
    );

    expect(screen.getByLabelText('To, Campus Universitario')).toBeOnTheScreen();
  });

  test('any point on the map', async () => {
    await openApp();
    await press('Planner', /^From,/, 'Choose on the map');
    await fireEvent.press(screen.getByLabelText(/^Map at/), {
      nativeEvent: { pageX: 180, pageY: 350 },
    });
    await press('Start here');

    expect(screen.getByLabelText('From, Point near Estación de Autobuses')).toBeOnTheScreen();
  });
});

describe('recent searches', () => {
  test('can be repeated offline after a restart', async () => {
    const app = await searchTrip(STATION, 'Ayuntamiento');
    await app.reopen({ switches: { network: 'offline' } });
    await press('Planner', 'Estación de Autobuses, To Ayuntamiento');

    expect(journeys()[0]).toMatch('Leaves 08:00');
  });

  test('of another consortium survive a clearing', async () => {
    await searchTrip(STATION, 'Ayuntamiento');
    await press('Home', /change area$/, 'Jaén Area');
    await fillPlanner(STATION, 'Ayuntamiento');
    await press('Search', 'Leave at', 'Clear', 'Home', /change area$/, 'Granada Area', 'Planner');

    expect(screen.getByText('Recent searches')).toBeOnTheScreen();
  });

  test('can be cleared', async () => {
    const app = await searchTrip(STATION, 'Ayuntamiento');
    await app.reopen();
    await press('Planner', 'Clear');

    expect(screen.queryByText('Recent searches')).toBeNull();
  });
});
