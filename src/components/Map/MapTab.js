import { useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';

import MapStatus from './MapStatus';
import NearestSheet from './NearestSheet';
import StopSheet from './StopSheet';
import LocateButton from './components/LocateButton';
import MapControls from './components/MapControls';
import MapOverlay from './components/MapOverlay';
import SalesPointSheet from './components/SalesPointSheet';
import { useMapFocus } from './useMapFocus';
import { useText } from '../../i18n/useText';
import { useServices } from '../../state/ServicesContext';
import { useResource } from '../../state/cache/useResource';
import { useNetwork } from '../../state/network/NetworkContext';
import { SALES_POINTS } from '../../state/resources';
import { useRiderLocation } from '../../state/useRiderLocation';
import layout from '../../styles/layout';
import MapCanvas from '../connected/MapCanvas';
import Message from '../shared/Message';

// The layer and a searched-for stop are route params, so that the search screen can set them.
const MapTab = ({ navigation, route }) => {
  const { layer = 'stop', stopId } = route.params ?? {};
  const { t } = useText();
  const { MapView } = useServices();
  const { network, timetable } = useNetwork();
  const rider = useRiderLocation();
  const showsStops = layer === 'stop';
  const salesPoints = useResource(!showsStops && SALES_POINTS);
  const places = showsStops ? network?.stops : salesPoints.data;
  const { mapProps, selected, select, centreOn, liftAboveSheet, show } = useMapFocus({
    places,
    kind: layer,
    position: rider.position,
  });
  const [wantsNearest, setWantsNearest] = useState(false);
  const canListNearest = Boolean(rider.position && places);
  const showsNearest = wantsNearest && canListNearest && !selected;

  useEffect(() => {
    if (!stopId) return;
    show(network.stopById.get(stopId));
    navigation.setParams({ stopId: undefined });
  }, [stopId, network, show, navigation]);

  const closeSheet = useCallback(() => {
    select(null);
    setWantsNearest(false);
  }, [select]);

  const changeLayer = (chosen) => {
    select(null);
    navigation.setParams({ layer: chosen });
  };

  const moveToRider = async (move) => {
    const position = await rider.findPosition();
    if (position) move(position);
  };

  const listNearest = () => {
    select(null);
    setWantsNearest(true);
    moveToRider(liftAboveSheet);
  };

  return (
    <View style={layout.fill}>
      {MapView ? (
        <MapCanvas {...mapProps} showsRider={rider.permission === 'granted'} onPress={closeSheet} />
      ) : (
        <Message
          icon="map-marker-off-outline"
          title={t('map.unavailableTitle')}
          body={t('map.unavailableBody')}
        />
      )}
      <MapOverlay>
        <MapControls
          layer={layer}
          canListNearest={canListNearest}
          onSearch={() => navigation.navigate('StopSearch', { isForMap: true })}
          onChangeLayer={changeLayer}
          onNearest={listNearest}
        />
        <MapStatus
          rider={rider}
          source={showsStops ? timetable : salesPoints}
          isEmpty={places?.length === 0}
        />
      </MapOverlay>
      {MapView && rider.permission === 'granted' && !selected && !showsNearest && (
        <LocateButton onPress={() => moveToRider(centreOn)} />
      )}
      {selected && showsStops && <StopSheet stop={selected} onClose={closeSheet} />}
      {selected && !showsStops && (
        <SalesPointSheet point={selected} position={rider.position} onClose={closeSheet} />
      )}
      {showsNearest && (
        <NearestSheet
          showsStops={showsStops}
          places={places}
          position={rider.position}
          onShowSalesPoint={show}
          onClose={closeSheet}
        />
      )}
    </View>
  );
};

export default MapTab;
