import { useMemo } from 'react';
import { z } from 'zod';

import { savedList } from './savedList';
import { useConsortium } from './settings';
import { useSaved, useSavedStore } from './useSaved';
import { useServices } from '../ServicesContext';

export const FAVOURITES = savedList(
  'favourites',
  z.object({
    id: z.string(),
    type: z.enum(['line', 'stop']),
    refId: z.string(),
    consortiumId: z.int(),
    createdAt: z.iso.datetime(),
    // Names the favourite once its line or stop is gone.
    name: z.string(),
    nickname: z.string().optional(),
    lineIds: z.array(z.string()).optional(),
    // Some stops are known only through a line that the feed lacks.
    viaLineId: z.string().optional(),
  })
);

/** The chosen consortium's favourites of one type, oldest first. */
export const useFavourites = (type) => {
  const { value } = useSaved(FAVOURITES);
  const { id } = useConsortium();
  return useMemo(
    () => value.filter((each) => each.type === type && each.consortiumId === id),
    [value, type, id]
  );
};

const isSame = (a, b) => a.type === b.type && a.refId === b.refId;
const byAge = (a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt);

export const useFavouriteActions = () => {
  const store = useSavedStore(FAVOURITES);
  const { clock, system } = useServices();
  const consortium = useConsortium();

  const without = (favourites, subject) => favourites.filter((each) => !isSame(each, subject));
  const put = (favourite) =>
    store.update((favourites) => [...without(favourites, favourite), favourite].sort(byAge));

  return {
    put,
    // Reads the store, not a render's copy of it, which a quick second tap would find out of date.
    find: (subject) => store.getState().value.find((each) => isSame(each, subject)),
    add: (subject) =>
      put({
        ...subject,
        id: system.createId(),
        consortiumId: consortium.id,
        createdAt: new Date(clock.now()).toISOString(),
      }),
    edit: (subject, changes) =>
      store.update((favourites) =>
        favourites.map((each) => (isSame(each, subject) ? { ...each, ...changes } : each))
      ),
    remove: (subject) => store.update((favourites) => without(favourites, subject)),
  };
};
