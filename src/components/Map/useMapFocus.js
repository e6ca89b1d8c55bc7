import { useCallback, useEffect, useRef, useState } from 'react';

import { useMapPins } from './useMapPins';
import { useConsortium } from '../../state/saved/settings';
import { STREET_SPAN, isInArea, regionAround } from '../../transit/mapRegion';

/** What the map is looking at: its pins and region, and the `selected` place or bare point. */
export const useMapFocus = ({ places, kind, position }) => {
  const consortium = useConsortium();
  const [picked, select] = useState(null);
  // Looked up each time, because a refresh replaces the stops with those of a new network.
  const selected = picked?.isBarePoint ? picked : places?.find(({ id }) => id === picked?.id);
  const { mapProps, moveTo } = useMapPins({ places, kind, selected, onSelect: select });
  const hasCentred = useRef(false);

  const centreOn = useCallback(
    (point) => {
      hasCentred.current = true;
      moveTo(regionAround(point, STREET_SPAN));
    },
    [moveTo]
  );

  // Unprompted only once, and only where the rider would see some stops.
  useEffect(() => {
    if (position && !hasCentred.current && isInArea(consortium, position)) centreOn(position);
  }, [position, consortium, centreOn]);

  const liftAboveSheet = useCallback(
    ({ lat, lng }) => centreOn({ lat: lat - STREET_SPAN / 4, lng }),
    [centreOn]
  );

  const show = useCallback(
    (place) => {
      select(place);
      liftAboveSheet(place);
    },
    [liftAboveSheet]
  );

  return { mapProps, selected, select, centreOn, liftAboveSheet, show };
};
