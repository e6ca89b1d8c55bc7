import { memo, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import NativeMap, { PROVIDER_GOOGLE, Polyline } from 'react-native-maps';

import Pin from './Pin';

const PATH_WIDTH = 5;
const WALK_DASHES = [2, 10];

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
const toPoint = ({ latitude, longitude }) => ({ lat: latitude, lng: longitude });
const toNativeRegion = (region) => ({
  ...toCoordinate(region),
  latitudeDelta: region.latSpan,
  longitudeDelta: region.lngSpan,
});
const toRegion = (native) => ({
  ...toPoint(native),
  latSpan: native.latitudeDelta,
  lngSpan: native.longitudeDelta,
});

/**
 * Shows `region`, and moves when given another. Pins are `{ id, kind, lat, lng, label }` and paths
 * `{ id, points, color, isWalk }`.
 */
const MapView = ({
  region,
  pins,
  paths = [],
  isDark,
  isStill = false,
  showsRider = false,
  onRegionChange,
  onPinPress,
  onPress,
}) => {
  const map = useRef(null);
  const [isReady, setIsReady] = useState(false);

  // A map that is not ready drops the command.
  useEffect(() => {
    if (isReady) map.current.animateToRegion(toNativeRegion(region));
  }, [isReady, region]);

  const handlePress = ({ nativeEvent }) => {
    if (nativeEvent.action !== 'marker-press') onPress?.(toPoint(nativeEvent.coordinate));
  };

  return (
    <NativeMap
      ref={map}
      style={StyleSheet.absoluteFill}
      provider={Platform.OS === 'android' ? PROVIDER_GOOGLE : undefined}
      initialRegion={toNativeRegion(region)}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      scrollEnabled={!isStill}
      zoomEnabled={!isStill}
      showsUserLocation={showsRider}
      showsMyLocationButton={false}
      showsCompass={false}
      showsIndoors={false}
      showsTraffic={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      poiClickEnabled={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={(native) => onRegionChange?.(toRegion(native))}
      onPress={handlePress}>
      {paths.map(({ id, points, color, isWalk }) => (
        <Polyline
          key={id}
          coordinates={points.map(toCoordinate)}
          strokeColor={color}
          strokeWidth={PATH_WIDTH}
          lineDashPattern={isWalk ? WALK_DASHES : undefined}
        />
      ))}
      {pins.map((pin) => (
        <Pin key={`${pin.id} ${pin.kind}`} {...pin} onPress={onPinPress} />
      ))}
    </NativeMap>
  );
};

export default memo(MapView);
