import { memo, useEffect, useState } from 'react';
import { Image, Pressable, StyleSheet, View } from 'react-native';

import MapPath from './MapPath';
import { PIN_IMAGES, PIN_SIZE } from '../../src/data/pinImages';

/** Converts between degrees and a view's pixels, fitting the region inside it. */
const projectionOf = (region, { width, height }) => {
  const narrowing = Math.cos((region.lat * Math.PI) / 180);
  const yScale = Math.min(height / region.latSpan, width / (region.lngSpan * narrowing));
  const xScale = yScale * narrowing;
  return {
    inView: { ...region, latSpan: height / yScale, lngSpan: width / xScale },
    toPixel: ({ lat, lng }) => ({
      x: width / 2 + (lng - region.lng) * xScale,
      y: height / 2 - (lat - region.lat) * yScale,
    }),
    toPoint: (x, y) => ({
      lat: region.lat - (y - height / 2) / yScale,
      lng: region.lng + (x - width / 2) / xScale,
    }),
  };
};

/** A map without tiles: pins and paths in their places. Its label says where it is centred. */
const MapView = ({ region, pins, paths = [], isDark, onRegionChange, onPinPress, onPress }) => {
  const [size, setSize] = useState({ width: 390, height: 700 });
  const { toPixel, toPoint } = projectionOf(region, size);

  useEffect(() => {
    onRegionChange?.(projectionOf(region, size).inView);
  }, [region, size, onRegionChange]);

  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.map,
        { backgroundColor: isDark ? '#262E36' : '#E4E9E1' },
      ]}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setSize(nativeEvent.layout)}>
      <Pressable
        aria-label={`Map at ${region.lat.toFixed(4)}, ${region.lng.toFixed(4)}`}
        style={StyleSheet.absoluteFill}
        onPress={({ nativeEvent }) => onPress?.(toPoint(nativeEvent.pageX, nativeEvent.pageY))}
      />
      {paths.map(({ id, ...path }) => (
        <MapPath key={id} {...path} toPixel={toPixel} />
      ))}
      {pins.map((pin) => {
        const { x, y } = toPixel(pin);
        return (
          <Pressable
            key={pin.id}
            aria-label={`${pin.kind} pin: ${pin.label}`}
            style={[styles.pin, { left: x, top: y }]}
            onPress={() => onPinPress?.(pin.id)}>
            <Image source={PIN_IMAGES[pin.kind]} style={styles.image} />
          </Pressable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  pin: { position: 'absolute', margin: -PIN_SIZE / 2 },
  image: { width: PIN_SIZE, height: PIN_SIZE },
});

export default memo(MapView);
