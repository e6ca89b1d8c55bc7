import TitledSheet from './components/TitledSheet';
import { useText } from '../../i18n/useText';
import { useNetwork } from '../../state/network/NetworkContext';
import { nearest } from '../../transit/nearest';
import { useOpenStop } from '../connected/useOpeners';
import ListRow from '../shared/ListRow';
import StopRow from '../shared/StopRow';
import { salesPointName } from '../shared/placeText';

const COUNT = 10;

const NearestSheet = ({ showsStops, places, position, onShowSalesPoint, onClose }) => {
  const { t, format } = useText();
  const { placeOf } = useNetwork();
  const openStop = useOpenStop();
  return (
    <TitledSheet
      title={showsStops ? t('map.nearestStops') : t('map.nearestSalesPoints')}
      onClose={onClose}>
      {nearest(places, position, COUNT).map(({ place, metres }) =>
        showsStops ? (
          <StopRow
            key={place.id}
            stop={place}
            placeOf={placeOf}
            metres={metres}
            onPress={() => openStop(place.id)}
          />
        ) : (
          <ListRow
            key={place.id}
            icon="storefront-outline"
            title={salesPointName(place, t)}
            details={[place.town]}
            value={format.distance(metres)}
            onPress={() => onShowSalesPoint(place)}
          />
        )
      )}
    </TitledSheet>
  );
};

export default NearestSheet;
