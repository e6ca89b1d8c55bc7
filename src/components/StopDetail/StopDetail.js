import StopBoard from './StopBoard';
import { useText } from '../../i18n/useText';
import { useStop } from '../../state/useStop';
import DataGate from '../connected/DataGate';
import HeaderPill from '../shared/HeaderPill';
import OutOfService from '../shared/OutOfService';
import Screen from '../shared/Screen';

const StopDetail = ({ navigation, route }) => {
  const { stopId, viaLineId } = route.params;
  const { t } = useText();
  const { stop, sources } = useStop(stopId, viaLineId);
  return (
    <Screen>
      <HeaderPill title={t('stop.title')} onBack={navigation.goBack} />
      <DataGate sources={sources}>
        {stop ? <StopBoard key={stop.id} stop={stop} viaLineId={viaLineId} /> : <OutOfService />}
      </DataGate>
    </Screen>
  );
};

export default StopDetail;
