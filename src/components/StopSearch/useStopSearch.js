import { useMemo } from 'react';

import { useNetwork } from '../../state/network/NetworkContext';
import { useFavourites } from '../../state/saved/favourites';
import { indexByText, indexStops, search } from '../../transit/stopSearch';

const MOST_TOWNS = 3;

/** The stops and towns that match a query. Favourites come first, and are found by nickname too. */
export const useStopSearch = (query) => {
  const { network, placeOf } = useNetwork();
  const favourites = useFavourites('stop');
  const index = useMemo(() => indexStops(network.stops, placeOf), [network.stops, placeOf]);
  const favouriteOf = (stop) => favourites.find(({ refId }) => refId === stop.id);

  const favouriteStops = favourites.map(({ refId }) => network.stopById.get(refId)).filter(Boolean);
  const favouriteIndex = indexByText(favouriteStops, (stop) =>
    [favouriteOf(stop).nickname, stop.name, placeOf(stop).town].join(' ')
  );

  return {
    stops: [...new Set([...search(favouriteIndex, query), ...search(index.stops, query)])],
    towns: query.trim() ? search(index.towns, query).slice(0, MOST_TOWNS) : [],
    favouriteOf,
  };
};
