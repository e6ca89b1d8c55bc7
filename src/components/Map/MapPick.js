import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import MapOverlay from './components/MapOverlay';
import TitledSheet from './components/TitledSheet';
import { useMapFocus } from './useMapFocus';
import { useText } from '../../i18n/useText';
import { useNetwork } from '../../state/network/NetworkContext';
import layout from '../../styles/layout';
import spacing from '../../styles/spacing';
import { nearest } from '../../transit/nearest';
import { stopAsPlace } from '../../transit/tripEnds';
import MapCanvas from '../connected/MapCanvas';
import { useOpenPlanner } from '../connected/useOpeners';
import HeaderPill from '../shared/HeaderPill';
import PillButton from '../shared/PillButton';
import { placeName } from '../shared/placeText';

/** Picks a trip's `end` on the map: a stop, or any point. */
const MapPick = ({ navigation, route }) => {
  const { end } = route.params;
  const { t } = useText();
  const { network, placeOf } = useNetwork();
  const openPlanner = useOpenPlanner();
  const { mapProps, selected, select } = useMapFocus({ places: network.stops, kind: 'stop' });
  const selectPoint = useCallback(
    (point) => select({ id: 'point', isBarePoint: true, ...point }),
    [select]
  );
  const unselect = useCallback(() => select(null), [select]);

  const renderSheet = () => {
    const { isBarePoint, lat, lng } = selected;
    const [{ place: closestStop }] = nearest(network.stops, selected, 1);
    const place = isBarePoint
      ? { kind: 'point', lat, lng, near: closestStop.name }
      : stopAsPlace(selected);
    return (
      <TitledSheet
        title={placeName(place, t)}
        detail={placeOf(closestStop).town}
        onClose={unselect}>
        <SafeAreaView edges={['bottom']} style={styles.confirm}>
          <PillButton
            look="filled"
            label={t(`map.useAs.${end}`)}
            onPress={() => openPlanner({ [end]: place })}
          />
        </SafeAreaView>
      </TitledSheet>
    );
  };

  return (
    <View style={layout.fill}>
      <MapCanvas {...mapProps} onPress={selectPoint} />
      <MapOverlay>
        <HeaderPill title={t('map.pickHint')} onBack={navigation.goBack} />
      </MapOverlay>
      {selected && renderSheet()}
    </View>
  );
};

const styles = StyleSheet.create({ confirm: { padding: spacing.large } });

export default MapPick;
