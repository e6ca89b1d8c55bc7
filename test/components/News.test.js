import { fireEvent, screen } from '@testing-library/react-native';

import { heard, openApp, openLine, openStop, press } from '../support/app';
import { portalWith } from '../support/portals';
import { favourite, storageWith } from '../support/savedRows';

const DIVERSION = 'Desvío de la M-20 por obras';

test('notices are listed newest first, with their dates', async () => {
  await openApp();
  await press('News');

  expect(heard(/ 2026, /).map((row) => row.split(', ')[1])).toEqual(['3 Oct 2026', '15 Sep 2026']);
});

test('an empty list says "No notices"', async () => {
  await openApp({ portal: portalWith({ noticias: { noticias: [] } }) });
  await press('News');

  expect(screen.getByText('No notices')).toBeOnTheScreen();
});

test('a notice once opened reads offline', async () => {
  const app = await openApp();
  await press('News', /^Desvío/);
  await app.reopen({ now: '2026-10-06T08:00:00+02:00', switches: { network: 'offline' } });
  await press('News', /^Desvío/);

  expect(
    screen.getByText('Por obras en la calzada, la línea M-20 cambia su recorrido:')
  ).toBeOnTheScreen();
});

test('a notice with an empty body shows its summary', async () => {
  await openApp();
  await press('News', /^Nuevos puntos/);

  expect(screen.getByText('La tarjeta ya se puede recargar en más estancos.')).toBeOnTheScreen();
});

test('a link opens in the browser', async () => {
  const { system } = await openApp();
  await press('News', /^Desvío/);
  await fireEvent.press(screen.getByRole('link'));

  expect(system.openUrl).toHaveBeenCalledWith('https://example.org/plano');
});

describe('a notice about a line', () => {
  test.each([
    ['the line', () => openLine('M-20')],
    ['a stop that it serves', () => openStop('Centro de Salud')],
  ])('shows on %s', async (_, open) => {
    await openApp();
    await open();

    expect(screen.getByText(DIVERSION)).toBeOnTheScreen();
  });

  test.each([
    ['stop', '3_10'],
    ['line', '3_M-20'],
  ])('shows on Home for a favourite %s', async (kind, refId) => {
    await openApp({ storage: storageWith({ favourites: [favourite(kind, refId)] }) });

    expect(screen.getByText(DIVERSION)).toBeOnTheScreen();
  });

  test('does not show on another line', async () => {
    await openApp();
    await openLine('M-110');

    expect(screen.queryByText(DIVERSION)).toBeNull();
  });
});
