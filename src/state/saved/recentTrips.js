import { z } from 'zod';

import { savedList } from './savedList';
import { useConsortium } from './settings';
import { useSaved, useSavedStore } from './useSaved';
import { isSamePlace } from '../../transit/tripEnds';

const KEPT_PER_CONSORTIUM = 5;

const place = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('stop'), id: z.string(), name: z.string() }),
  z.object({ kind: z.literal('town'), name: z.string() }),
  z.object({ kind: z.literal('point'), lat: z.number(), lng: z.number(), near: z.string() }),
  // Where the rider was is never saved.
  z.object({ kind: z.literal('location') }),
]);

export const RECENT_TRIPS = savedList(
  'recentTrips',
  z.object({ consortiumId: z.int(), origin: place, destination: place })
);

/** The chosen consortium's latest planner searches, newest first. */
export const useRecentTrips = () => {
  const store = useSavedStore(RECENT_TRIPS);
  const { value } = useSaved(RECENT_TRIPS);
  const consortiumId = useConsortium().id;
  const isHere = (trip) => trip.consortiumId === consortiumId;

  const add = (origin, destination) =>
    store.update((trips) => {
      const isRepeat = (trip) =>
        isSamePlace(trip.origin, origin) && isSamePlace(trip.destination, destination);
      const earlier = trips.filter((trip) => isHere(trip) && !isRepeat(trip));
      return [
        { consortiumId, origin, destination },
        ...earlier.slice(0, KEPT_PER_CONSORTIUM - 1),
        ...trips.filter((trip) => !isHere(trip)),
      ];
    });

  return {
    trips: value.filter(isHere),
    add,
    clear: () => store.update((trips) => trips.filter((trip) => !isHere(trip))),
  };
};
