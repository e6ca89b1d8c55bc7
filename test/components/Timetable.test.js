import { screen } from '@testing-library/react-native';

import { heard, openApp, openLine, openStop, press } from '../support/app';
import { feedOf, portalWith } from '../support/portals';

const MONDAY_NIGHT = '2026-10-05T21:40:00+02:00';

const openTimetable = async (code, options) => {
  await openApp(options);
  await openLine(code);
  await press('Timetable');
};

test('opens on the holiday timetable on a holiday', async () => {
  await openTimetable('M-110', { now: '2026-10-12T09:00:00+02:00' });

  expect(screen.getByRole('radio', { name: 'Sunday / holiday' })).toBeChecked();
});

test('says which date a day type stands for', async () => {
  await openTimetable('M-110');
  await press('Saturday');

  expect(screen.getByText('For Saturday 10 Oct')).toBeOnTheScreen();
});

test('highlights the next trip at the chosen stop', async () => {
  await openTimetable('M-110');
  await press(/^Times at/, 'Avda. de Andalucía, Maracena');

  expect(heard(/, Next,/)).toEqual([expect.stringMatching(/^08:12/)]);
});

test('unfolds the trips that have left', async () => {
  await openTimetable('M-110');
  await press('Show 3 earlier trips');

  expect(heard(/^\d\d:\d\d,/)[0]).toMatch(/^06:30/);
});

test('marks a Friday-only trip', async () => {
  await openTimetable('M-110', { now: MONDAY_NIGHT });

  expect(heard(/^23:00/)).toEqual(['23:00, Reaches Ayuntamiento at 23:24, Friday only']);
});

test('lists the night bus last, with the operator’s words', async () => {
  await openTimetable('M-110', { now: MONDAY_NIGHT });

  expect(heard(/^\d\d:\d\d,/).at(-1)).toMatch(/^01:30.*After midnight, Solo viernes, sábados/);
});

test('a trip opens to show its calls', async () => {
  await openTimetable('M-240');
  await press(/^09:45/);

  expect(heard(/, \d\d:\d\d$/)).toEqual([
    'Ayuntamiento, Atarfe, 09:45',
    'C/ Real, Pinos Puente, 09:49',
  ]);
});

test('says when a line does not run that day', async () => {
  await openTimetable('M-240');
  await press('Saturday');

  expect(screen.getByText('No trips that day')).toBeOnTheScreen();
});

test('past the last published date, says that rather than that there are no trips', async () => {
  await openTimetable('M-110', {
    portal: portalWith({ feed: feedOf(3, { endDate: '20260930' }) }),
  });

  expect(screen.getByText('Timetable not published yet')).toBeOnTheScreen();
});

test('opened from a departure, shows that stop and direction', async () => {
  await openApp();
  await openStop('Ayuntamiento');
  await press(/^Line M-110 to Granada/);

  expect(screen.getByRole('radio', { name: 'Return, To Granada' })).toBeChecked();
  expect(screen.getByLabelText('Times at, Ayuntamiento')).toBeOnTheScreen();
});
