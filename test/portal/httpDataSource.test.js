import { setTimeout as wait } from 'node:timers/promises';

import { createFeedLoader } from '../../src/portal/createFeedLoader';
import { createHttpDataSource } from '../../src/portal/httpDataSource';
import { openPortal } from '../../src/portal/openPortal';
import { fetchZones } from '../../src/portal/rest/zones';
import { serve } from '../support/loopback';
import { feedOf } from '../support/portals';

const FEED = feedOf(3);

const sending =
  (body, status = 200) =>
  (_, response) =>
    response.writeHead(status).end(body);

const starting = (length) => (_, response) =>
  response.writeHead(200, { 'Content-Length': length }).write(FEED.subarray(0, 100));

const sourceFor = async (handle, timeoutMs) =>
  createHttpDataSource(await serve(handle), { timeoutMs });
const loadTimetable = (dataSource) =>
  createFeedLoader(dataSource).loadTimetable(3, { onProgress: () => {} });
const loadZones = (dataSource) => fetchZones(openPortal(dataSource, 3));

describe.each([
  ['the feed', loadTimetable],
  ['a REST reply', loadZones],
])('%s', (_, load) => {
  test.each([
    ['a dropped connection', 'unreachable', (request) => request.socket.destroy()],
    ['a 400', 'refused', sending('{"error":"Mal"}', 400)],
    ['an HTML 404', 'refused', sending('<html>404</html>', 404)],
    ['a 500', 'refused', sending('', 500)],
    ['a Wi-Fi login page', 'malformed', sending('<html>Sign in</html>')],
  ])('meeting %s fails as %s', async (_, reason, handle) => {
    await expect(load(await sourceFor(handle))).rejects.toMatchObject({ reason });
  });

  test.each([
    ['no answer', () => {}],
    ['a stall midway', starting(FEED.length)],
  ])('meeting %s times out', async (_, handle) => {
    await expect(load(await sourceFor(handle, 100))).rejects.toMatchObject({ reason: 'timeout' });
  });
});

test.each([
  ['cut short', 'malformed', sending(FEED.subarray(0, 5000))],
  [
    'without a table',
    'malformed',
    sending(feedOf(3, { change: ({ 'stops.txt': _, ...tables }) => tables })),
  ],
  ['of another consortium', 'empty', sending(feedOf(1))],
  ['announced as over 100 MB', 'tooLarge', starting(101e6)],
])('a feed %s fails as %s', async (_, reason, handle) => {
  await expect(loadTimetable(await sourceFor(handle))).rejects.toMatchObject({ reason });
});

test('a download that keeps making progress may outlast the timeout', async () => {
  const trickle = async (_, response) => {
    for (let piece = 0; piece < 15; piece++) {
      response.write('x');
      await wait(100);
    }
    response.end();
  };

  expect(await (await sourceFor(trickle, 1000)).getFeed()).toHaveLength(15);
});

test('a download reports its size', async () => {
  const onProgress = jest.fn();
  await (await sourceFor((_, response) => response.end(FEED))).getFeed({ onProgress });

  expect(onProgress).toHaveBeenLastCalledWith({
    receivedBytes: FEED.length,
    totalBytes: FEED.length,
  });
});

test('a download stops when it is called off', async () => {
  const dataSource = await sourceFor(starting(FEED.length));

  await expect(dataSource.getFeed({ signal: AbortSignal.timeout(50) })).rejects.toMatchObject({
    name: 'AbortError',
  });
});

test('replies are asked for in Spanish', async () => {
  const handle = jest.fn(sending('{"zonas":[]}'));
  await loadZones(await sourceFor(handle));

  expect(handle.mock.lastCall[0].url).toBe('/Consorcios/3/zonas?lang=ES');
});
