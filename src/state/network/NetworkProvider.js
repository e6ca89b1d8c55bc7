import { useMemo } from 'react';

import { NetworkContext } from './NetworkContext';
import { FEED_QUERY_OPTIONS, TIMETABLE, networkOf, shapesAfter } from './feedResources';
import { openNetwork } from '../../transit/network';
import { createPlaceFinder } from '../../transit/places';
import { limitsSomeNights, nightRouteIds } from '../../transit/tripNotes';
import { useResource, useResourcesById } from '../cache/useResource';
import { LISTED_STOPS, NIGHT_CUT_OFF, tripNotes } from '../resources';

/** Times need only the feed. The portal's cut-off and night notes refine them when they arrive. */
const useRefinedNetwork = (timetable) => {
  const portalCutOff = useResource(NIGHT_CUT_OFF).data;
  const network = useMemo(() => {
    if (!timetable) return undefined;
    const isLater = portalCutOff > networkOf(timetable).nightCutOff;
    return isLater ? openNetwork(timetable, { portalCutOff }) : networkOf(timetable);
  }, [timetable, portalCutOff]);

  const routeIds = useMemo(() => (network ? nightRouteIds(network) : []), [network]);
  // Other notes are left out, since each change here has every day's trips worked out again.
  const nightNotes = useResourcesById(routeIds, tripNotes, limitsSomeNights);
  return useMemo(() => network && { ...network, nightNotes }, [network, nightNotes]);
};

/** The feed's only observer, so that opening a screen never starts a download. */
const NetworkProvider = ({ children }) => {
  const timetable = useResource(TIMETABLE, FEED_QUERY_OPTIONS);
  const listedStops = useResource(LISTED_STOPS);
  const shapes = useResource(timetable.data && shapesAfter(timetable.fetchedAt), {
    ...FEED_QUERY_OPTIONS,
    enabled: !timetable.isFetching,
  });
  const network = useRefinedNetwork(timetable.data);
  const placeOf = useMemo(() => createPlaceFinder(listedStops.data ?? []), [listedStops.data]);

  const value = useMemo(
    () => ({ network, placeOf, timetable, listedStops, shapes }),
    [network, placeOf, timetable, listedStops, shapes]
  );
  return <NetworkContext value={value}>{children}</NetworkContext>;
};

export default NetworkProvider;
