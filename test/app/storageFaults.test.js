import { screen } from '@testing-library/react-native';

import { createAndroidStorage } from '../support/androidStorage';
import { departures, heard, openApp, openStop, press } from '../support/app';
import { favourite, savedRow, storageWith } from '../support/savedRows';

const STATION = favourite('stop', '3_1');

// Written out in full, because riders' phones hold exactly this. It must open in every later release.
const FORMAT_1 = {
  'saved:settings':
    '{"version":1,"value":{"consortiumId":3,"language":"en","theme":{"mode":"custom","primary":"#1554A8","background":"#FBF3E0","accent":"#F2883B"}}}',
  'saved:favourites':
    '{"version":1,"value":[{"id":"a","type":"stop","refId":"3_1","consortiumId":3,"createdAt":"2026-10-01T00:00:00.000Z","name":"Estación","nickname":"Work","lineIds":["3_M-20"],"viaLineId":"3_M-20"}]}',
  'saved:cardReads':
    '{"version":1,"value":[{"id":"b","maskedNumber":"•••• 0001","balanceEur":3.2,"readAt":"2026-10-01T10:00:00.000Z"}]}',
  'saved:recentTrips':
    '{"version":1,"value":[{"consortiumId":3,"origin":{"kind":"town","name":"Atarfe"},"destination":{"kind":"stop","id":"3_1","name":"Estación"}}]}',
};

test.each([
  ['settings', 'Settings', 'Theme, Custom'],
  ['favourites', 'Home', 'Work, Estación de Autobuses · Granada · Only M-20'],
  ['card reads', 'Card balance', '€3.20, •••• 0001 · 1 Oct 2026, 12:00'],
  ['recent searches', 'Planner', 'Atarfe, To Estación'],
])('%s saved in format 1 open whole', async (_, place, label) => {
  await openApp({ storage: createAndroidStorage(FORMAT_1), languages: ['es'] });
  await press(place);

  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

describe('with storage full', () => {
  test('times are shown, with a warning that they are not saved', async () => {
    const storage = Object.assign(storageWith({ favourites: [STATION] }), { writesLeft: 0 });
    await openApp({ storage });

    expect(departures()).toHaveLength(3);
    expect(screen.getByText(/couldn't be saved for offline use/)).toBeOnTheScreen();
  });

  test('a failed save is told, and a retry completes it', async () => {
    const app = await openApp();
    await openStop('Ayuntamiento');
    app.storage.writesLeft = 0;
    await press('Add to favourites');
    expect(screen.getByText("Couldn't save your favourites")).toBeOnTheScreen();

    app.storage.writesLeft = Infinity;
    await press('Retry');
    await app.reopen();
    expect(screen.getByText('Ayuntamiento')).toBeOnTheScreen();
  });
});

describe.each([
  ['cut short', '{"version":1,"value":[{"id"'],
  ['of the wrong shape', savedRow({ not: 'a list' })],
  ['from a later release', '{"version":99,"value":"?"}'],
])('favourites %s', (_, row) => {
  const openDamaged = () => {
    const storage = storageWith();
    storage.rows.set('saved:favourites', row);
    return openApp({ storage });
  };

  test('are reported', async () => {
    await openDamaged();

    expect(screen.getByText("Couldn't read all of your favourites")).toBeOnTheScreen();
  });

  test('are copied before anything is written over them', async () => {
    const { storage } = await openDamaged();
    await press('OK');

    expect([...storage.rows]).toContainEqual([
      expect.stringMatching(/^saved:favourites:damaged/),
      row,
    ]);
  });
});

test('one bad favourite does not cost the others', async () => {
  await openApp({ storage: storageWith({ favourites: [{ id: 7 }, STATION] }) });
  await press('OK');

  expect(screen.getByText('Estación de Autobuses')).toBeOnTheScreen();
});

test('a bad theme does not cost the chosen consortium', async () => {
  await openApp({ storage: storageWith({ settings: { theme: 'purple' } }) });
  await press('OK');

  expect(heard(/change area$/)).toEqual(['Granada Area, change area']);
});

describe('when storage will not give the favourites and the rider stars a stop', () => {
  const starWhileUnreadable = async () => {
    const storage = storageWith({ favourites: [STATION] });
    const { getItem } = storage;
    storage.getItem = (key) =>
      key === 'saved:favourites' ? Promise.reject(new Error('I/O')) : getItem(key);
    const app = await openApp({ storage });
    storage.getItem = getItem;
    await press('Close');
    await openStop('Ayuntamiento');
    await press('Add to favourites');
    return app;
  };

  test('they are not written over', async () => {
    const { storage } = await starWhileUnreadable();

    expect(storage.rows.get('saved:favourites')).toBe(savedRow([STATION]));
  });

  test('a retry keeps both the old and the new', async () => {
    const app = await starWhileUnreadable();
    await press('Retry');
    await app.reopen();

    expect(heard(/^Edit /)).toEqual(['Edit Estación de Autobuses', 'Edit Ayuntamiento']);
  });
});

test('a damaged timetable row is downloaded again', async () => {
  const app = await openApp({ storage: storageWith({ favourites: [STATION] }) });
  const key = [...app.storage.rows.keys()].find((each) => each.includes('part:3/timetable'));
  app.storage.rows.set(key, '{"stops":5}');
  await app.reopen();

  expect(departures()).toHaveLength(3);
});
