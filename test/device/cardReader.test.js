import * as fc from 'fast-check';

import { createNativeNfc } from './nativeNfc';
import { readBalance } from '../../src/device/card/cardFormat';
import { createCardReader } from '../../src/device/card/createCardReader';
import { forAll } from '../support/forAll';

let mockNfc;

// Hands the library the double in place of its native module, whose methods end in a callback.
jest.mock('react-native-nfc-manager', () => {
  const methodOf =
    (_, name) =>
    (...params) => {
      const callback = params.pop();
      if (name === 'addListener') return;
      mockNfc.callNative(name, params).then(
        (result) => callback(null, result),
        (error) => callback(error.message)
      );
    };
  require('react-native').NativeModules.NfcManager = new Proxy({}, { get: methodOf });
  return jest.requireActual('react-native-nfc-manager');
});

const MADE_UP_KEY = '0102030405ff';
const BLOCK = [...Buffer.from('D750000028AFFFFFD750000000FF00FF', 'hex')];
const CARD = { isMifareClassic: true, serial: 'A1B2C3D4', key: [1, 2, 3, 4, 5, 255], block: BLOCK };

const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

const startReading = (reader = createCardReader(MADE_UP_KEY)) => {
  const stop = new AbortController();
  return { reader, cancel: () => stop.abort(), result: reader.read(stop.signal) };
};

const present = async (card) => {
  await pass(2000);
  mockNfc.present(card);
};

beforeEach(() => {
  mockNfc = createNativeNfc();
});

describe('a good card', () => {
  test('gives its balance and only the end of its serial number', async () => {
    const { result } = startReading();
    await present(CARD);

    expect(await result).toEqual({
      outcome: 'read',
      card: { balanceEur: 103.48, maskedNumber: '•••• C3D4' },
    });
  });

  test('has one sector authenticated and one block read, and nothing else', async () => {
    const { result } = startReading();
    await present(CARD);
    await result;

    expect(mockNfc.calls.filter(([name]) => name.startsWith('mifare'))).toEqual([
      ['mifareClassicAuthenticateA', 9, CARD.key],
      ['mifareClassicReadBlock', 37],
    ]);
  });
});

describe.each([
  ['a good card', 'read', () => present(CARD)],
  ['another kind of card', 'unreadable', () => present({ ...CARD, isMifareClassic: false })],
  ['a card with another key', 'unreadable', () => present({ ...CARD, key: [] })],
  ['a card pulled away', 'unreadable', () => present({ ...CARD, block: null })],
  ['half a block', 'unreadable', () => present({ ...CARD, block: BLOCK.slice(0, 8) })],
  ['15 s without a card', 'timeout', () => pass(15000)],
  ['leaving while it waits', 'cancelled', (cancel) => pass(2000).then(cancel)],
  [
    'leaving while the request is still being placed',
    'cancelled',
    (cancel) => untilFirstCall().then(cancel),
  ],
])('after %s', (_, outcome, happen) => {
  test(`the outcome is ${outcome}`, async () => {
    const { result, cancel } = startReading();
    await happen(cancel);

    expect((await pass(10).then(() => result)).outcome).toBe(outcome);
  });

  test('the reader is released', async () => {
    await happen(startReading().cancel);
    await pass(2000);

    expect(mockNfc.isReleased()).toBe(true);
  });

  test('a retry straight after works', async () => {
    const { reader, cancel } = startReading();
    await happen(cancel);
    const { result } = startReading(reader);
    await present(CARD);

    expect((await result).outcome).toBe('read');
  });
});

const untilFirstCall = async () => {
  while (mockNfc.calls.length === 0) await Promise.resolve();
};

test.each([
  ['ready', {}, MADE_UP_KEY],
  ['noNfc', { hasNfc: false }, MADE_UP_KEY],
  ['unsupportedChip', { readsMifare: false }, MADE_UP_KEY],
  ['off', { isEnabled: false }, MADE_UP_KEY],
  ['noKey', {}, ''],
])('the reader is "%s" on a phone with %j', async (availability, phone, key) => {
  mockNfc = createNativeNfc(phone);

  expect(await createCardReader(key).getAvailability()).toBe(availability);
});

test('a block with any one byte changed gives no balance', () => {
  forAll(fc.nat(15), fc.integer({ min: 1, max: 255 }), (position, flips) => {
    expect(readBalance(BLOCK.with(position, BLOCK[position] ^ flips))).toBeNull();
  });
});
