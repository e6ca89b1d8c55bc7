import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';

import MapCanvas from './MapCanvas';
import { useServices } from '../../state/ServicesContext';
import { regionHolding } from '../../transit/mapRegion';

/** A small map framing some pins and paths. Screen readers skip it: the list beside it says the same. */
const MapInset = ({ height, pins, paths, ...mapProps }) => {
  const { MapView } = useServices();
  const { colors } = useTheme();
  const region = useMemo(
    () => regionHolding([...pins, ...(paths ?? []).flatMap(({ points }) => points)]),
    [pins, paths]
  );

  if (!MapView) return null;
  return (
    <View aria-hidden style={{ height, backgroundColor: colors.surfaceVariant }}>
      <MapCanvas region={region} pins={pins} paths={paths} {...mapProps} />
    </View>
  );
};

export default memo(MapInset);
