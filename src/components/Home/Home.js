import { useState } from 'react';
import { RefreshControl, ScrollView } from 'react-native';
import { useTheme } from 'react-native-paper';

import Favourites from './Favourites';
import HomeBar from './components/HomeBar';
import { useText } from '../../i18n/useText';
import { useServices } from '../../state/ServicesContext';
import { useCacheActions } from '../../state/cache/useCacheActions';
import { useNetwork } from '../../state/network/NetworkContext';
import { useFavourites } from '../../state/saved/favourites';
import { useConsortium } from '../../state/saved/settings';
import layout from '../../styles/layout';
import DataGate from '../connected/DataGate';
import StatusBanner from '../connected/StatusBanner';
import ChipRow from '../shared/ChipRow';
import Message from '../shared/Message';
import PillButton from '../shared/PillButton';
import Screen from '../shared/Screen';

const Home = ({ navigation }) => {
  const { t, language } = useText();
  const { colors } = useTheme();
  const { cardReader } = useServices();
  const consortium = useConsortium();
  const { timetable, listedStops } = useNetwork();
  const { refresh } = useCacheActions();
  const stops = useFavourites('stop');
  const lines = useFavourites('line');
  const [isRefreshing, setIsRefreshing] = useState(false);

  const opening = (screen) => () => navigation.navigate(screen);
  const pullToRefresh = async () => {
    setIsRefreshing(true);
    await refresh();
    setIsRefreshing(false);
  };

  return (
    <Screen isTab>
      <HomeBar
        consortiumName={consortium.name[language]}
        onChangeConsortium={opening('ConsortiumPicker')}
        onSearch={opening('StopSearch')}
        onSettings={opening('Settings')}
      />
      <ChipRow>
        {cardReader && (
          <PillButton
            icon="contactless-payment"
            label={t('home.card')}
            spokenLabel={t('card.title')}
            onPress={opening('CardBalance')}
          />
        )}
        <PillButton icon="currency-eur" label={t('fares.title')} onPress={opening('Fares')} />
        <PillButton icon="bullhorn-outline" label={t('news.title')} onPress={opening('News')} />
      </ChipRow>
      <ScrollView
        contentContainerStyle={layout.page}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={pullToRefresh}
            colors={[colors.primary]}
            tintColor={colors.primary}
            progressBackgroundColor={colors.surface}
          />
        }>
        <StatusBanner sources={[timetable]} extras={[listedStops]} />
        <DataGate sources={[timetable]}>
          <Favourites stops={stops} lines={lines} />
        </DataGate>
        {stops.length + lines.length === 0 && (
          <Message icon="star-outline" title={t('home.emptyTitle')} body={t('home.emptyBody')}>
            <PillButton
              look="filled"
              icon="bus"
              label={t('home.browseLines')}
              onPress={opening('Lines')}
            />
            <PillButton icon="map-outline" label={t('home.openMap')} onPress={opening('Map')} />
          </Message>
        )}
      </ScrollView>
    </Screen>
  );
};

export default Home;
