import { useMemo } from 'react';

import { useNetwork } from '../../state/network/NetworkContext';
import { useFavourites } from '../../state/saved/favourites';
import { withoutCalls } from '../../transit/network';
import { indexStops } from '../../transit/stopSearch';
import { indexByText, search } from '../../transit/textSearch';

const MOST_TOWNS = 3;

/** The stops and towns that match a query. Favourites come first, and are found by nickname too. */
export const useStopSearch = (query) => {
  const { network, placeOf, listedStops } = useNetwork();
  const favourites = useFavourites('stop');
  // Railway, tram and metro stations are only in the portal's list.
  const stops = useMemo(() => {
    const beyondFeed = (listedStops.data ?? []).filter(({ id }) => !network.stopById.has(id));
    return [...network.stops, ...beyondFeed.map(withoutCalls)];
  }, [network, listedStops.data]);
  const index = useMemo(() => indexStops(stops, placeOf), [stops, placeOf]);

  const favouriteOf = (stop) => favourites.find(({ refId }) => refId === stop.id);
  const favouriteStops = favourites.flatMap(
    ({ refId }) => stops.find(({ id }) => id === refId) ?? []
  );
  const favouriteIndex = indexByText(favouriteStops, (stop) =>
    [favouriteOf(stop).nickname, stop.name, placeOf(stop).town].join(' ')
  );

  return {
    stops: [...new Set([...search(favouriteIndex, query), ...search(index.stops, query)])],
    towns: query.trim() ? search(index.towns, query).slice(0, MOST_TOWNS) : [],
    favouriteOf,
  };
};
