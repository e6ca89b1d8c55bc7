import { useCallback, useMemo } from 'react';

import { uniqueBy } from '../transit/uniqueBy';
import { useNetwork } from './network/NetworkContext';
import { useNow } from './useNow';
import { usePortalDepartures } from './usePortalDepartures';
import { useTripNotes } from './useTripNotes';
import { stopBoard } from '../transit/board';
import { minutesUntil } from '../transit/departures';
import { destinationOf } from '../transit/destination';
import { byCode } from '../transit/lines';
import { linesAt } from '../transit/stopLines';

// Nobody counts down to a bus further off, and its row is then not redrawn every minute.
const LONGEST_COUNTDOWN_MS = 3 * 60 * 60 * 1000;

/**
 * A stop's live board, limited to `lineIds` when there are any. It adds every line of the stop, the
 * `routeIds` of the chosen ones, and `describe(departure)`, which gives a DepartureRow's props.
 */
export const useStopBoard = (stop, lineIds) => {
  const { network, placeOf } = useNetwork();
  const now = useNow();
  const portal = usePortalDepartures(stop, now);
  const isChosen = useCallback((line) => !lineIds?.length || lineIds.includes(line.id), [lineIds]);
  const board = useMemo(
    () => stopBoard(network, stop, now, { isChosen, portalDepartures: portal.departures }),
    [network, stop, now, isChosen, portal.departures]
  );

  const lines = [...portal.departures.map(({ line }) => line), ...linesAt(stop)];
  const feedRouteIds = stop.calls
    .filter(({ pattern }) => isChosen(pattern.line))
    .map(({ pattern }) => pattern.route.id);
  const portalRouteIds = portal.departures
    .filter(({ line }) => isChosen(line))
    .map(({ routeId }) => routeId);
  const noteOn = useTripNotes(network, feedRouteIds);

  const describe = ({
    line,
    time,
    trip,
    position,
    day,
    direction,
    headsign,
    realtime,
    isLast,
  }) => ({
    lineId: line.id,
    direction: trip ? trip.pattern.direction : direction,
    code: line.code,
    destination: trip ? destinationOf(trip.pattern, position, placeOf) : headsign,
    time,
    minutes: time - now > LONGEST_COUNTDOWN_MS ? null : minutesUntil(time, now),
    realtime,
    isLast,
    note: trip && noteOn(trip, day),
  });

  return {
    ...board,
    now,
    describe,
    lines: uniqueBy(lines, ({ id }) => id).sort(byCode),
    routeIds: [...feedRouteIds, ...portalRouteIds],
    portalSource: portal.source,
  };
};
