import { decode } from '@googlemaps/polyline-codec';

import { importShapes } from '../../../src/portal/feed/importShapes';
import { TABLES, feedWith, zipOf } from '../../support/feeds';

test("only the consortium's shapes are kept", async () => {
  expect(Object.keys(await importShapes(feedWith(), 2))).toEqual(['2_40_V']);
});

test('a shape follows its sequence numbers, which can start at 0 and have gaps', async () => {
  const shapes = await importShapes(feedWith({ shapes: ['1_236_I, 37.4,-6.03,2'] }), 1);

  expect(decode(shapes['1_236_I'])).toEqual([
    [37.54, -6.05],
    [37.4, -6.03],
    [37.39212, -6.00421],
  ]);
});

test('a point without coordinates is skipped', async () => {
  const shapes = await importShapes(feedWith({ shapes: ['1_236_I,,,2'] }), 1);

  expect(decode(shapes['1_236_I'])).toHaveLength(2);
});

test('a feed without shapes.txt has no shapes', async () => {
  expect(await importShapes(zipOf({ ...TABLES, shapes: null }), 1)).toEqual({});
});

test('an aborted signal stops it', async () => {
  const importing = importShapes(feedWith(), 1, { signal: AbortSignal.abort() });

  await expect(importing).rejects.toMatchObject({ name: 'AbortError' });
});
