import { useNavigation } from '@react-navigation/native';
import { useTheme } from 'react-native-paper';

import Sheet from './components/Sheet';
import { dotted } from '../../i18n/joinParts';
import { useText } from '../../i18n/useText';
import { useNetwork } from '../../state/network/NetworkContext';
import { useStopBoard } from '../../state/useStopBoard';
import { metresBetween } from '../../transit/distance';
import { nearest } from '../../transit/nearest';
import NextDepartures from '../connected/NextDepartures';
import StopBanner from '../connected/StopBanner';
import IconAction from '../shared/IconAction';
import ListRow from '../shared/ListRow';
import PlaceBanner from '../shared/PlaceBanner';
import StopRow from '../shared/StopRow';

const NEAREST_COUNT = 10;

const StopDepartures = ({ stop }) => <NextDepartures stop={stop} board={useStopBoard(stop)} />;

/** The `selected` stop or sales point or, with none selected, the places nearest the rider. */
const MapSheet = ({ showsStops, places, selected, position, onShow, onClose }) => {
  const { t, format } = useText();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { placeOf } = useNetwork();
  const closeButton = (
    <IconAction icon="close" label={t('common.close')} color={colors.onAccent} onPress={onClose} />
  );
  const openStop = (stop) => navigation.navigate('StopDetail', { stopId: stop.id });
  const shopName = (point) => point.name || t('map.salesPoint');

  if (!selected) {
    const title = showsStops ? t('map.nearestStops') : t('map.nearestSalesPoints');
    return (
      <Sheet banner={<PlaceBanner title={title}>{closeButton}</PlaceBanner>} onClose={onClose}>
        {nearest(places, position, NEAREST_COUNT).map(({ place, metres }) =>
          showsStops ? (
            <StopRow
              key={place.id}
              stop={place}
              placeOf={placeOf}
              metres={metres}
              onPress={openStop}
            />
          ) : (
            <ListRow
              key={place.id}
              icon="storefront-outline"
              title={shopName(place)}
              details={[place.town]}
              value={format.distance(metres)}
              onPress={() => onShow(place)}
            />
          )
        )}
      </Sheet>
    );
  }

  if (showsStops) {
    return (
      <Sheet banner={<StopBanner stop={selected}>{closeButton}</StopBanner>} onClose={onClose}>
        <StopDepartures stop={selected} />
        <ListRow
          icon="clock-outline"
          title={t('map.allDepartures')}
          endIcon="chevron-right"
          onPress={() => openStop(selected)}
        />
      </Sheet>
    );
  }

  const whereabouts = dotted(
    selected.town,
    position && format.distance(metresBetween(position, selected))
  );
  return (
    <Sheet
      banner={
        <PlaceBanner title={shopName(selected)} detail={whereabouts}>
          {closeButton}
        </PlaceBanner>
      }
      onClose={onClose}>
      <ListRow
        icon="credit-card-plus-outline"
        title={t('map.sellsAndTopsUp')}
        details={[t('map.noHours')]}
      />
    </Sheet>
  );
};

export default MapSheet;
