import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTheme } from 'react-native-paper';

import { useServices } from '../../state/ServicesContext';

/** The map, mounted only while its screen is on top: Android blanks one that was covered. */
const MapCanvas = ({ region, onRegionChange, ...mapProps }) => {
  const { MapView } = useServices();
  const { dark } = useTheme();
  const isFocused = useIsFocused();
  const lastView = useRef(null);
  const [viewOnLeaving, setViewOnLeaving] = useState(null);

  useEffect(() => {
    if (!isFocused) setViewOnLeaving(lastView.current);
  }, [isFocused]);

  const handleRegionChange = useCallback(
    (movedTo) => {
      lastView.current = { from: region, movedTo };
      onRegionChange?.(movedTo);
    },
    [region, onRegionChange]
  );

  if (!isFocused) return null;
  return (
    <MapView
      // Android takes its colour scheme only on mounting.
      key={dark}
      isDark={dark}
      region={viewOnLeaving?.from === region ? viewOnLeaving.movedTo : region}
      onRegionChange={handleRegionChange}
      {...mapProps}
    />
  );
};

export default MapCanvas;
