import { skipToken, useQuery } from '@tanstack/react-query';

import { ONE_DAY, ONE_HOUR, ONE_WEEK } from '../../data/lifetimes';
import { runsOutSoon } from '../../transit/calendar';
import { openNetwork } from '../../transit/network';
import { remember } from '../../transit/remember';
import { useConsortium } from '../saved/settings';

const networks = new WeakMap();

/** The network of a stored timetable, linked once. */
export const networkOf = (timetable) => remember(networks, timetable, openNetwork);

const progressKey = (consortiumId) => [consortiumId, 'importProgress'];

export const TIMETABLE = {
  name: 'timetable',
  isEssential: true,
  lifetime: ({ payload }, now) => (runsOutSoon(networkOf(payload), now) ? ONE_DAY : ONE_WEEK),
  fetch: async ({ consortiumId }, { feedLoader }, { client, signal }) => {
    const onProgress = (progress) => client.setQueryData(progressKey(consortiumId), progress);
    onProgress({ receivedBytes: 0, totalBytes: null });
    try {
      return await feedLoader.loadTimetable(consortiumId, { signal, onProgress });
    } finally {
      onProgress(null);
    }
  },
};

export const SHAPES_NAME = 'shapes';

/** Shapes last as long as the timetable that they were read after. */
export const shapesAfter = (timetableFetchedAt) => ({
  name: SHAPES_NAME,
  lifetime: ({ fetchedAt }) => (fetchedAt >= timetableFetchedAt ? Infinity : 0),
  fetch: ({ consortiumId }, { feedLoader }, { signal }) =>
    feedLoader.loadShapes(consortiumId, { signal }),
});

// Every permission dialog and share sheet counts as a return to the app, and each try costs 5 MB.
const isWorthAnotherTry = ({ state }) =>
  !state.error ||
  state.error.reason === 'unreachable' ||
  Date.now() - state.errorUpdatedAt > ONE_HOUR;

export const FEED_QUERY_OPTIONS = { refetchOnWindowFocus: isWorthAnotherTry };

/** How far the feed's download or reading has got, while one is under way. */
export const useImportProgress = () =>
  useQuery({ queryKey: progressKey(useConsortium().id), queryFn: skipToken }).data;
