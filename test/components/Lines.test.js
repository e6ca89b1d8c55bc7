import { screen } from '@testing-library/react-native';

import { heard, openApp, openLine, press, type } from '../support/app';
import { feedOf, portalWith, refuse } from '../support/portals';
import { storageWith } from '../support/savedRows';

const codes = () => heard(/^Line /).map((row) => row.match(/^Line (\S+),/)[1]);

describe('the list', () => {
  test('is in natural order and includes lines that the feed lacks', async () => {
    await openApp();
    await press('Lines');

    expect(codes()).toEqual(['M-3', 'M-20', 'M-110', 'M-240', 'T-1']);
  });

  test('shows Seville’s public codes, not its internal ones', async () => {
    await openApp({ storage: storageWith({ settings: { consortiumId: 1 } }) });
    await press('Lines');

    expect(codes()).toContain('M-110');
  });

  test('says when nothing matches', async () => {
    await openApp();
    await press('Lines');
    await type('Search by number or place', 'zzz');

    expect(screen.getByText('No matches')).toBeOnTheScreen();
  });

  test('keeps the feed’s lines when the portal’s list fails', async () => {
    await openApp({ portal: portalWith({ '/lineas?': refuse }) });
    await press('Lines');

    expect(codes()).toEqual(['M-3', 'M-20', 'M-110', 'M-240']);
  });
});

describe('a line', () => {
  test('shows the stops of the chosen variant', async () => {
    await openApp();
    await openLine('M-110');
    await press(/^Route 1 of 2/, /5 stops$/);

    expect(heard(/, (Granada|Maracena|Atarfe)$/)).toEqual([
      'Estación de Autobuses, Granada',
      'Hospital Universitario, Granada',
      'Rtda. del Estadio, Granada',
      'Av. de Andalucía, Atarfe',
      'Ayuntamiento, Atarfe',
    ]);
  });

  test('that is a one-way circle has one direction, named by its far end', async () => {
    await openApp();
    await openLine('M-3');

    expect(heard(/^(Outbound|Return)/)).toEqual(['Outbound, Circular, via Campus Universitario']);
  });

  test('opens a stop', async () => {
    await openApp();
    await openLine('M-110');
    await press('Polígono "La Vega", Maracena');

    expect(
      screen.getByRole('heading', { name: 'Polígono "La Vega", Maracena · Zone B' })
    ).toBeOnTheScreen();
  });

  test('is drawn from stop to stop when the feed has no shapes', async () => {
    const feed = feedOf(3, { change: ({ 'shapes.txt': _, ...tables }) => tables });
    await openApp({ portal: portalWith({ feed }) });
    await openLine('M-110');

    expect(screen.getByLabelText(/^Path from 37.183/, { hidden: true })).toBeOnTheScreen();
  });

  test('lists its stops in a build without a map', async () => {
    await openApp({ services: { MapView: null } });
    await openLine('M-110');

    expect(screen.getByText('7 stops')).toBeOnTheScreen();
  });
});

describe('a line that the feed lacks', () => {
  test('opens with its stops', async () => {
    await openApp();
    await openLine('T-1');

    expect(heard(/, Granada$/)).toEqual([
      'Estación de Autobuses, Granada',
      'Parque Tecnológico, Granada',
    ]);
  });

  test('has a timetable', async () => {
    await openApp();
    await openLine('T-1');
    await press('Timetable');

    expect(heard(/, Next,/)).toEqual(['08:15, Next, Reaches Parque Tecnológico at 08:19']);
  });

  test('opens offline once it has been seen', async () => {
    const app = await openApp();
    await openLine('T-1');
    await app.reopen({ switches: { network: 'offline' } });
    await openLine('T-1');

    expect(screen.getByText('2 stops')).toBeOnTheScreen();
  });

  test('can be starred', async () => {
    await openApp();
    await openLine('T-1');
    await press('Add to favourites', 'Back', 'Home');

    expect(codes()).toEqual(['T-1']);
  });
});
