import TitledSheet from './TitledSheet';
import { dotted } from '../../../i18n/joinParts';
import { useText } from '../../../i18n/useText';
import { metresBetween } from '../../../transit/distance';
import ListRow from '../../shared/ListRow';
import { salesPointName } from '../../shared/placeText';

const SalesPointSheet = ({ point, position, onClose }) => {
  const { t, format } = useText();
  const distance = position && format.distance(metresBetween(position, point));
  return (
    <TitledSheet
      title={salesPointName(point, t)}
      detail={dotted(point.town, distance)}
      onClose={onClose}>
      <ListRow
        icon="credit-card-plus-outline"
        title={t('map.sellsAndTopsUp')}
        details={[t('map.noHours')]}
      />
    </TitledSheet>
  );
};

export default SalesPointSheet;
