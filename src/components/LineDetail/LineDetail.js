import LineRoute from './LineRoute';
import { useText } from '../../i18n/useText';
import { useLineRoutes } from '../../state/useLines';
import { codeOf } from '../../transit/lines';
import DataGate from '../connected/DataGate';
import FavouriteStar from '../connected/FavouriteStar';
import HeaderPill from '../shared/HeaderPill';
import Message from '../shared/Message';
import OutOfService from '../shared/OutOfService';
import PillButton from '../shared/PillButton';
import Screen from '../shared/Screen';

const LineDetail = ({ navigation, route }) => {
  const { lineId, direction } = route.params;
  const { t } = useText();
  const { line, shapes, sources } = useLineRoutes(lineId);
  const hasRoute = line?.patterns?.length > 0;

  return (
    <Screen>
      <HeaderPill title={t('line.title', { code: codeOf(lineId) })} onBack={navigation.goBack}>
        {line && (
          <FavouriteStar
            subject={{ type: 'line', refId: lineId, name: `${line.code} ${line.name}` }}
          />
        )}
      </HeaderPill>
      <DataGate sources={sources}>
        {!line && <OutOfService />}
        {hasRoute && (
          <LineRoute line={line} shapes={shapes} sources={sources} firstDirection={direction} />
        )}
        {line && !hasRoute && (
          <Message icon="map-marker-question-outline" title={line.name} body={t('line.noRoute')}>
            <PillButton
              look="filled"
              label={t('timetable.title')}
              onPress={() => navigation.navigate('Timetable', { lineId })}
            />
          </Message>
        )}
      </DataGate>
    </Screen>
  );
};

export default LineDetail;
