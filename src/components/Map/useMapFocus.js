import { useCallback, useEffect, useRef, useState } from 'react';

import { useMapPins } from './useMapPins';
import { useConsortium } from '../../state/saved/settings';
import { STREET_SPAN, isInArea, regionAround } from '../../transit/mapRegion';

/** What the map is looking at: its pins and region, and the `selected` place. */
export const useMapFocus = ({ places, kind, position }) => {
  const consortium = useConsortium();
  const [selected, select] = useState(null);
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

  /** Selects a place, or none, and moves to it or to another point. */
  const show = useCallback(
    (place, point = place) => {
      select(place);
      // A little to the south, which lifts the point clear of the sheet.
      centreOn({ lat: point.lat - STREET_SPAN / 4, lng: point.lng });
    },
    [centreOn]
  );

  return { mapProps, selected, select, centreOn, show };
};
