import { useMemo, useState } from 'react';

import { useNow } from '../../state/useNow';
import { dayTypeOf } from '../../transit/calendar';
import { firstBusyStop, stopsOfVariants } from '../../transit/lineRoutes';
import { dayInProgress, findNextRow, lineTimetable } from '../../transit/lineTimetable';

/** The rider's choice of stop and day type, today's until they choose, and the times that go with it. */
export const useTimetable = (network, { line, direction, variants, firstStopId }) => {
  const now = useNow();
  const [stopId, setStopId] = useState(firstStopId);
  const [chosenDayType, setDayType] = useState(null);

  const stops = useMemo(() => stopsOfVariants(variants), [variants]);
  const defaultStop = useMemo(() => firstBusyStop(variants[0]), [variants]);
  const stop = stops.find(({ id }) => id === stopId) ?? defaultStop;
  const today = dayInProgress(network, { line, direction, stop }, now);
  const dayType = chosenDayType ?? dayTypeOf(network, today);
  const table = useMemo(
    () => lineTimetable(network, { line, direction, stop, dayType }, today),
    [network, line, direction, stop, dayType, today]
  );

  return {
    ...table,
    nextRow: findNextRow(table.rows, today, now),
    stops,
    stop,
    setStopId,
    dayType,
    setDayType,
  };
};
