import { screen } from '@testing-library/react-native';

import { heard, openApp, press, waitSeconds } from '../support/app';
import { storageWith } from '../support/savedRows';

const openCard = async (card, cardReads) => {
  const app = await openApp({ switches: { card }, storage: storageWith({ cardReads }) });
  await press('Card balance');
  return app;
};

const readsOf = (...balances) =>
  balances.map((balanceEur) => ({
    id: `${balanceEur}`,
    balanceEur,
    maskedNumber: '•••• 0001',
    readAt: '2026-10-01T10:00:00.000Z',
  }));

const history = () => heard(/^€.*••••/).map((row) => row.split(',')[0]);

test.each([
  ['good', 'Hold your card to the back of the phone'],
  ['noNfc', "Your device can't read cards"],
  ['off', 'NFC is switched off'],
  ['unsupportedChip', "Your phone can't read this kind of card"],
  ['noKey', "This version can't read balances"],
])('with the reader "%s" the screen opens on "%s"', async (card, message) => {
  await openCard(card);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test.each([
  ['noCard', 'Card not detected, try again'],
  ['unreadable', 'This card could not be read'],
])('a read of "%s" ends in "%s"', async (card, message) => {
  await openCard(card);
  await waitSeconds(15);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('a retry after a failed read works', async () => {
  const app = await openCard('unreadable');
  await waitSeconds(2);
  await app.setSwitches({ card: 'good' });
  await press('Retry');
  await waitSeconds(2);

  expect(screen.getByLabelText(/^Balance, €7.45/)).toBeOnTheScreen();
});

test('NFC switched on in the system settings is noticed on return', async () => {
  const app = await openCard('off');
  await press('Open settings');
  await app.goToBackground();
  await app.comeBack();

  expect(screen.getByText('Hold your card to the back of the phone')).toBeOnTheScreen();
});

test.each([
  ['leaving the screen', () => press('Back')],
  ['going to the background', (app) => app.goToBackground()],
])('%s cancels the read', async (_, leave) => {
  const read = jest.fn(() => new Promise(() => {}));
  const app = await openApp({
    services: { cardReader: { getAvailability: async () => 'ready', read } },
  });
  await press('Card balance');
  await leave(app);

  expect(read.mock.lastCall[0].aborted).toBe(true);
});

test('the balance is also given in trips', async () => {
  await openCard('good');
  await waitSeconds(2);

  expect(screen.getByLabelText('1 jump, €0.70 a trip, 10 trips')).toBeOnTheScreen();
});

test('an eleventh read pushes out the oldest', async () => {
  await openCard('good', readsOf(10, 11, 12, 13, 14, 15, 16, 17, 18, 19));
  await waitSeconds(2);

  expect(history()).toHaveLength(10);
  expect(history()).not.toContain('€19.00');
});

test('one read can be deleted', async () => {
  await openCard('noCard', readsOf(1, 2));
  await press(/^Delete the reading from/);

  expect(history()).toEqual(['€2.00']);
});

test('all reads can be deleted', async () => {
  await openCard('noCard', readsOf(1, 2));
  await press('Delete all', 'Delete');

  expect(history()).toEqual([]);
});

test('without a reader, as on iOS, Home has no way to the screen', async () => {
  await openApp({ services: { cardReader: null } });

  expect(heard(/^(Card balance|Fares)$/)).toEqual(['Fares']);
});

test('the balance stays on screen after a trip to the background', async () => {
  const app = await openCard('good');
  await waitSeconds(2);
  await app.goToBackground();
  await app.comeBack();

  expect(screen.getByLabelText(/^Balance, €7.45/)).toBeOnTheScreen();
});

test('"Read again" waits for another card', async () => {
  await openCard('good');
  await waitSeconds(2);
  await press('Read again');

  expect(screen.getByText('Hold your card to the back of the phone')).toBeOnTheScreen();
});
