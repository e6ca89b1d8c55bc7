import { importTimetable } from '../../../src/portal/feed/importTimetable';
import { longFeed } from '../../support/feeds';

const zip = longFeed(5000);

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('progress only rises, and ends at 1', async () => {
  const fractions = [];

  await importTimetable(zip, 1, { onProgress: (fraction) => fractions.push(fraction) });

  expect(fractions.length).toBeGreaterThan(2);
  expect(fractions).toEqual([...new Set(fractions)].sort((a, b) => a - b));
  expect(fractions.at(-1)).toBe(1);
});

test('on a slow phone, other work runs while the import goes on', async () => {
  let now = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => now);
  const otherWork = jest.fn();
  const slowStep = () => {
    now += 50;
    setTimeout(otherWork, 0);
  };

  await importTimetable(zip, 1, { onProgress: slowStep });

  expect(otherWork).toHaveBeenCalled();
});

test('while no time passes, the import waits for no timer', async () => {
  jest.useFakeTimers();

  await expect(importTimetable(zip, 1)).resolves.toMatchObject({ consortiumId: 1 });
});

test('an abort stops the import at its next step', async () => {
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());

  const importing = importTimetable(zip, 1, { signal: controller.signal, onProgress });

  await expect(importing).rejects.toMatchObject({ name: 'AbortError' });
  expect(onProgress).toHaveBeenCalledTimes(1);
});
