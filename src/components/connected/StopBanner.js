import { useTheme } from 'react-native-paper';

import FavouriteStar from './FavouriteStar';
import { useText } from '../../i18n/useText';
import { useNetwork } from '../../state/network/NetworkContext';
import PlaceBanner from '../shared/PlaceBanner';
import { townAndZone } from '../shared/placeText';

const StopBanner = ({ stop, viaLineId, children }) => {
  const { t } = useText();
  const { colors } = useTheme();
  const { placeOf } = useNetwork();
  return (
    <PlaceBanner title={stop.name} detail={townAndZone(placeOf(stop), t)}>
      <FavouriteStar
        subject={{ type: 'stop', refId: stop.id, name: stop.name, viaLineId }}
        color={colors.onAccent}
      />
      {children}
    </PlaceBanner>
  );
};

export default StopBanner;
