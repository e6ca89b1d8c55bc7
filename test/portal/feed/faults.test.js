import { strToU8 } from 'fflate';

import { importTimetable } from '../../../src/portal/feed/importTimetable';
import { MAX_UNPACKED_BYTES, MAX_ZIPPED_BYTES } from '../../../src/portal/feed/limits';
import { TABLES, feedWith, zipOf } from '../../support/feeds';

// Small limits, so that a feed can pass them without taking a test hundreds of megabytes.
jest.mock('../../../src/portal/feed/limits', () => ({
  MAX_ZIPPED_BYTES: 100000,
  MAX_UNPACKED_BYTES: 500000,
}));

const expectRefusal = (zip, reason) =>
  expect(importTimetable(zip, 1)).rejects.toMatchObject({ name: 'PortalError', reason });

const withStopTimes = (change) => zipOf({ ...TABLES, stop_times: TABLES.stop_times.map(change) });

describe('a feed is malformed when it', () => {
  test.each([
    ['has no bytes', new Uint8Array()],
    ['is a Wi-Fi login page', strToU8('<!doctype html><title>Sign in to continue</title>')],
    ['is cut short', feedWith().slice(0, -30)],
    ['lacks a column', withStopTimes((line) => line.replace('departure_time', 'leaves'))],
    ['has mostly unusable rows', withStopTimes((line) => line.replaceAll(':', '.'))],
    ['has a table with no header', zipOf({ ...TABLES, trips: [] })],
    ['has an endless line', feedWith({ stops: ['x'.repeat(100000)] })],
  ])('%s', (_, zip) => expectRefusal(zip, 'malformed'));

  test.each(['stops', 'routes', 'calendar', 'trips', 'stop_times'])('lacks %s.txt', (table) =>
    expectRefusal(zipOf({ ...TABLES, [table]: null }), 'malformed')
  );

  test('outgrows the size that it claims', () => {
    const zip = Buffer.from(feedWith({ stops: ['\n'.repeat(2 * MAX_UNPACKED_BYTES)] }));
    const sizeField = zip.lastIndexOf('stops.txt') - 22;
    zip.writeUInt32LE(1000, sizeField);

    return expectRefusal(zip, 'malformed');
  });

  test('is damaged so that an optional table seems absent', () => {
    const zip = Buffer.from(feedWith());
    zip.write('k', zip.lastIndexOf('calendar_dates.txt'));

    return expectRefusal(zip, 'malformed');
  });
});

describe('a feed is too large when it', () => {
  const bloated = () => Buffer.from(feedWith({ stops: ['\n'.repeat(2 * MAX_UNPACKED_BYTES)] }));

  test('passes the zipped limit', () =>
    expectRefusal(new Uint8Array(MAX_ZIPPED_BYTES + 1), 'tooLarge'));

  test('passes the unpacked limit', () => expectRefusal(bloated(), 'tooLarge'));
});

test('a feed with nothing for the consortium is empty', async () => {
  await expect(importTimetable(feedWith(), 7)).rejects.toMatchObject({ reason: 'empty' });
});

test('a feed with stops but no stop times is empty', () =>
  expectRefusal(zipOf({ ...TABLES, stop_times: TABLES.stop_times.slice(0, 1) }), 'empty'));
