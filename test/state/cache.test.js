import { createCache } from '../../src/state/cache/createCache';
import { createAndroidStorage } from '../support/androidStorage';

const timetableOf = (consortiumId) => ({
  key: `${consortiumId}/timetable`,
  consortiumId,
  isEssential: true,
});
const entryOf = (letter, length, fetchedAt = 0) => ({ payload: letter.repeat(length), fetchedAt });

test('a large entry is read back whole, from rows under 1 MB', async () => {
  const storage = createAndroidStorage();
  const entry = entryOf('€', 1e6);
  await createCache(storage).write(timetableOf(1), entry);

  expect(await createCache(storage).read('1/timetable')).toEqual(entry);
  expect(Math.max(...[...storage.rows.values()].map((row) => Buffer.byteLength(row)))).toBeLessThan(
    1e6
  );
});

describe.each([0, 1, 2, 3, 4, 5])(
  'when the app is killed after %s writes of a refresh',
  (writes) => {
    const [before, after] = [entryOf('a', 700000), entryOf('b', 700000)];
    const killedStorage = async () => {
      const storage = createAndroidStorage();
      const cache = createCache(storage);
      await cache.write(timetableOf(1), before);
      storage.writesLeft = writes;
      await expect(cache.write(timetableOf(1), after)).rejects.toThrow();
      return Object.assign(storage, { writesLeft: Infinity });
    };

    test('the old entry or the new one is there whole', async () => {
      expect([before, after]).toContainEqual(
        await createCache(await killedStorage()).read('1/timetable')
      );
    });

    test('the next write leaves no stray rows', async () => {
      const storage = await killedStorage();
      await createCache(storage).write(timetableOf(1), entryOf('c', 10));

      expect(storage.rows.size).toBe(2);
    });
  }
);

test('nine large consortiums in turn stay under 4 MB, the latest ones kept', async () => {
  const storage = createAndroidStorage();
  const cache = createCache(storage);
  const ids = [1, 2, 3, 4, 5, 6, 7, 8, 9];
  for (const id of ids) {
    await cache.write(timetableOf(id), entryOf('a', 1.2e6, id));
    expect(storage.bytes()).toBeLessThan(4e6);
  }

  const entries = await Promise.all(ids.map((id) => cache.read(`${id}/timetable`)));
  expect(ids.filter((_, at) => entries[at])).toEqual([7, 8, 9]);
});

test('another consortium’s data goes before this one’s, however old', async () => {
  const cache = createCache(createAndroidStorage());
  await cache.write({ key: '1/shapes', consortiumId: 1 }, entryOf('a', 1.5e6, 1));
  await cache.write(timetableOf(2), entryOf('a', 1.5e6, 2));
  await cache.write(timetableOf(1), entryOf('a', 1.5e6, 3));

  expect([await cache.read('1/shapes'), await cache.read('2/timetable')].map(Boolean)).toEqual([
    true,
    false,
  ]);
});

test('an entry that cannot fit is refused without costing the timetable', async () => {
  const cache = createCache(createAndroidStorage());
  await cache.write(timetableOf(1), entryOf('a', 1e6));

  await expect(
    cache.write({ key: '1/shapes', consortiumId: 1 }, entryOf('a', 3.5e6))
  ).rejects.toThrow('does not fit');
  expect(await cache.read('1/timetable')).not.toBeNull();
});

test.each(['head', 'part'])('an entry with a damaged %s reads as missing', async (row) => {
  const storage = createAndroidStorage();
  await createCache(storage).write(timetableOf(1), entryOf('a', 10));
  storage.rows.set(
    [...storage.rows.keys()].find((key) => key.includes(row)),
    '{}'
  );

  expect(await createCache(storage).read('1/timetable')).toBeNull();
});
