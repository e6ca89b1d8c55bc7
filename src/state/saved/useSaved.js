import { useSyncExternalStore } from 'react';

import { useServices } from '../ServicesContext';

export const useSavedStore = (kind) => useServices().savedStores.get(kind);

export const useSaved = (kind) => {
  const store = useSavedStore(kind);
  return useSyncExternalStore(store.subscribe, store.getState);
};
