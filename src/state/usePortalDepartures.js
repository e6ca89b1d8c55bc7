import { useMemo } from 'react';

import { useResource, useResourcesById } from './cache/useResource';
import { useNetwork } from './network/NetworkContext';
import { lineStops, stopDepartures } from './resources';
import { useIsVisible } from './useIsVisible';
import { HALF_MINUTE } from '../data/lifetimes';
import { isHoliday, serviceDayAt } from '../transit/calendar';
import { beyondFeed, leavingFrom } from '../transit/portalDepartures';

/** A stop's departures on lines for which the feed has no times, refreshed while the screen is visible. */
export const usePortalDepartures = (stop, now) => {
  const { network, listedStops } = useNetwork();
  const isVisible = useIsVisible();
  const isListed = listedStops.data?.some(({ id }) => id === stop.id);
  const canAsk = isListed && !isHoliday(network, serviceDayAt(network, now));
  const source = useResource(canAsk && stopDepartures(stop.id), {
    enabled: isVisible,
    refetchInterval: HALF_MINUTE,
  });

  const candidates = useMemo(() => beyondFeed(network, source.data ?? []), [network, source.data]);
  const routeIds = [...new Set(candidates.map(({ routeId }) => routeId))];
  const stopsByRoute = useResourcesById(
    routeIds.filter((id) => !network.routeById.has(id)),
    lineStops
  );
  const departures = useMemo(
    () => leavingFrom(stop, candidates, stopsByRoute),
    [stop, candidates, stopsByRoute]
  );

  return { departures, source };
};
