import { memo } from 'react';
import { Image, Platform, StyleSheet } from 'react-native';
import { Marker } from 'react-native-maps';

import { PIN_IMAGES, PIN_SIZE } from '../../data/pinImages';

const CENTRE = { x: 0.5, y: 0.5 };

// On Android a child view flashes red and stutters. Apple Maps draws nothing without one.
const Pin = ({ id, kind, lat, lng, label, onPress }) => {
  const isAndroid = Platform.OS === 'android';
  return (
    <Marker
      coordinate={{ latitude: lat, longitude: lng }}
      anchor={CENTRE}
      image={isAndroid ? PIN_IMAGES[kind] : undefined}
      zIndex={kind === 'selected' ? 1 : 0}
      tracksViewChanges={false}
      stopPropagation
      accessibilityLabel={label}
      onPress={() => onPress?.(id)}>
      {isAndroid ? null : <Image source={PIN_IMAGES[kind]} style={styles.image} />}
    </Marker>
  );
};

const styles = StyleSheet.create({ image: { width: PIN_SIZE, height: PIN_SIZE } });

export default memo(Pin);
