import { useMemo } from 'react';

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
  const board = useMemo(
    () => stopBoard(network, stop, now, { lineIds, portalDepartures: portal.departures }),
    [network, stop, now, lineIds, portal.departures]
  );

  const feedLines = linesAt(stop);
  const allLines = [...portal.departures.map(({ line }) => line), ...feedLines];
  const isChosen = ({ line }) => !lineIds?.length || lineIds.includes(line.id);
  const feedRouteIds = stop.calls
    .map(({ pattern }) => pattern.route)
    .filter(isChosen)
    .map(({ id }) => id);
  const portalRouteIds = portal.departures.filter(isChosen).map(({ routeId }) => routeId);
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
    lines: [...new Map(allLines.map((line) => [line.id, line])).values()].sort(byCode),
    routeIds: [...feedRouteIds, ...portalRouteIds],
    portalSource: portal.source,
  };
};
