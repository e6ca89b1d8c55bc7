import { useMemo } from 'react';

import { useNetwork } from './network/NetworkContext';
import { useLineRoutes } from './useLines';
import { withoutCalls } from '../transit/network';

/**
 * Finds a stop in the feed, in REST's list, or on the line `viaLineId`, in that order.
 * `sources` are those that the answer depends on: once each has data, a missing stop is really gone.
 */
export const useStop = (stopId, viaLineId) => {
  const { network, timetable, listedStops } = useNetwork();
  const feedStop = network?.stopById.get(stopId);
  const listedStop = listedStops.data?.find(({ id }) => id === stopId);
  const viaLine = useLineRoutes(feedStop || listedStop ? undefined : viaLineId);
  const otherStop = network && (listedStop ?? viaLine.network.stopById.get(stopId));
  const stop = useMemo(
    () => feedStop ?? (otherStop && withoutCalls(otherStop)),
    [feedStop, otherStop]
  );

  return { stop, sources: stop ? [timetable] : [...viaLine.sources, listedStops] };
};
