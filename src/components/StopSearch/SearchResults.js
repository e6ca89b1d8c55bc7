import { useNavigation } from '@react-navigation/native';
import { memo, useCallback } from 'react';
import { FlatList } from 'react-native';

import { useStopSearch } from './useStopSearch';
import { useText } from '../../i18n/useText';
import { useServices } from '../../state/ServicesContext';
import { useNetwork } from '../../state/network/NetworkContext';
import layout from '../../styles/layout';
import { stopAsPlace } from '../../transit/tripEnds';
import StatusBanner from '../connected/StatusBanner';
import { useOpenPlanner, useOpenStop } from '../connected/useOpeners';
import ListRow from '../shared/ListRow';
import Message from '../shared/Message';
import StopRow from '../shared/StopRow';

const SearchResults = ({ query, end, isForMap }) => {
  const { t } = useText();
  const navigation = useNavigation();
  const { MapView } = useServices();
  const { placeOf, timetable, listedStops } = useNetwork();
  const { stops, towns, favouriteOf } = useStopSearch(query);
  const openPlanner = useOpenPlanner();
  const openStop = useOpenStop();
  const offersShortcuts = end && !query.trim();

  const chooseStop = useCallback(
    (stop) => {
      const hasPin = stop.calls.length > 0;
      if (end) openPlanner({ [end]: stopAsPlace(stop) });
      else if (isForMap && hasPin)
        navigation.popTo('Tabs', { screen: 'Map', params: { stopId: stop.id } });
      else openStop(stop.id);
    },
    [end, isForMap, navigation, openPlanner, openStop]
  );

  const header = (
    <>
      <StatusBanner sources={[timetable]} extras={[listedStops]} />
      {offersShortcuts && (
        <ListRow
          icon="crosshairs-gps"
          title={t('planner.myLocation')}
          onPress={() => openPlanner({ [end]: { kind: 'location' } })}
        />
      )}
      {offersShortcuts && MapView && (
        <ListRow
          icon="map-marker-outline"
          title={t('search.onMap')}
          onPress={() => navigation.navigate('MapPick', { end })}
        />
      )}
      {end &&
        towns.map((name) => (
          <ListRow
            key={name}
            icon="home-city-outline"
            title={name}
            details={[t('search.town')]}
            onPress={() => openPlanner({ [end]: { kind: 'town', name } })}
          />
        ))}
    </>
  );

  return (
    <FlatList
      data={stops}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Message icon="magnify" title={t('common.noMatches')} body={t('search.noMatches')} />
      }
      renderItem={({ item }) => (
        <StopRow stop={item} favourite={favouriteOf(item)} placeOf={placeOf} onPress={chooseStop} />
      )}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      windowSize={5}
      contentContainerStyle={layout.page}
    />
  );
};

export default memo(SearchResults);
