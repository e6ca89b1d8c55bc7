import LineTimes from './LineTimes';
import Unpublished from './components/Unpublished';
import { useText } from '../../i18n/useText';
import { useLineTrips } from '../../state/useLines';
import DataGate from '../connected/DataGate';
import HeaderPill from '../shared/HeaderPill';
import IconAction from '../shared/IconAction';
import OutOfService from '../shared/OutOfService';
import Screen from '../shared/Screen';

const Timetable = ({ navigation, route }) => {
  const { lineId, direction, stopId } = route.params;
  const { t } = useText();
  const { line, network, sources } = useLineTrips(lineId);
  const hasTrips = line?.patterns?.length > 0;

  return (
    <Screen>
      <HeaderPill title={t('timetable.title')} onBack={navigation.goBack}>
        {stopId && (
          <IconAction
            icon="map-marker-path"
            label={t('timetable.route')}
            onPress={() => navigation.navigate('LineDetail', { lineId, direction })}
          />
        )}
      </HeaderPill>
      <DataGate sources={sources}>
        {!line && <OutOfService />}
        {line && !hasTrips && <Unpublished />}
        {hasTrips && (
          <LineTimes
            line={line}
            network={network}
            sources={sources}
            firstDirection={direction}
            firstStopId={stopId}
          />
        )}
      </DataGate>
    </Screen>
  );
};

export default Timetable;
