import { useMemo, useState } from 'react';

import { useNow } from '../../state/useNow';
import { dayTypeOf, serviceDayAt } from '../../transit/calendar';
import { firstBusyStop, stopsOfVariants } from '../../transit/lineRoutes';
import { findNextRow, lineTimetable } from '../../transit/lineTimetable';

/** The rider's choice of stop and day type, opening on today's, and the times that go with it. */
export const useTimetable = (network, { line, direction, variants, firstStopId }) => {
  const now = useNow();
  const today = serviceDayAt(network, now);
  const [dayType, setDayType] = useState(dayTypeOf(network, today));
  const [stopId, setStopId] = useState(firstStopId);

  const stops = useMemo(() => stopsOfVariants(variants), [variants]);
  const stop = stops.find(({ id }) => id === stopId) ?? firstBusyStop(variants[0]);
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
