import {
  QueryClient,
  QueryClientProvider,
  focusManager,
  onlineManager,
} from '@tanstack/react-query';
import pLimit from 'p-limit';
import { useEffect, useState } from 'react';

import { ServicesContext } from './ServicesContext';
import { createCache } from './cache/createCache';
import { CARD_READS } from './saved/cardReads';
import { createSavedStore } from './saved/createSavedStore';
import { FAVOURITES } from './saved/favourites';
import { RECENT_TRIPS } from './saved/recentTrips';
import { SETTINGS } from './saved/settings';
import { createFeedLoader } from '../portal/createFeedLoader';

const NOTE_REQUESTS_AT_ONCE = 3;

const QUERY_DEFAULTS = {
  // Queries read storage first, so they must run offline too.
  networkMode: 'always',
  refetchOnReconnect: true,
  // A failure is shown with a retry button rather than retried in silence.
  retry: false,
  // Comparing a new timetable with the old one would only cost time.
  structuralSharing: false,
};

const buildOn = (services) => ({
  ...services,
  queryClient: new QueryClient({ defaultOptions: { queries: QUERY_DEFAULTS } }),
  cache: createCache(services.storage),
  feedLoader: createFeedLoader(services.dataSource),
  queueNoteRequest: pLimit(NOTE_REQUESTS_AT_ONCE),
  savedStores: new Map(
    [SETTINGS, FAVOURITES, CARD_READS, RECENT_TRIPS].map((kind) => [
      kind,
      createSavedStore(services, kind),
    ])
  ),
});

/** Shows nothing until the rider's settings are read, so that the first frame has the right theme. */
const StateProvider = ({ services, children }) => {
  const [built] = useState(() => buildOn(services));
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    onlineManager.setEventListener(built.connectivity.subscribe);
    focusManager.setEventListener(built.system.subscribeToForeground);
    const loads = [...built.savedStores.values()].map((store) => store.load());
    Promise.all(loads).then(() => setIsLoaded(true));
  }, [built]);

  return (
    <ServicesContext value={built}>
      <QueryClientProvider client={built.queryClient}>{isLoaded && children}</QueryClientProvider>
    </ServicesContext>
  );
};

export default StateProvider;
