import CloseButton from './components/CloseButton';
import Sheet from './components/Sheet';
import { useText } from '../../i18n/useText';
import { useStopBoard } from '../../state/useStopBoard';
import NextDepartures from '../connected/NextDepartures';
import StopBanner from '../connected/StopBanner';
import { useOpenStop } from '../connected/useOpeners';
import ListRow from '../shared/ListRow';

const StopSheet = ({ stop, onClose }) => {
  const { t } = useText();
  const board = useStopBoard(stop);
  const openStop = useOpenStop();
  return (
    <Sheet
      onClose={onClose}
      banner={
        <StopBanner stop={stop}>
          <CloseButton onPress={onClose} />
        </StopBanner>
      }>
      <NextDepartures stop={stop} board={board} />
      <ListRow
        icon="clock-outline"
        title={t('map.allDepartures')}
        endIcon="chevron-right"
        onPress={() => openStop(stop.id)}
      />
    </Sheet>
  );
};

export default StopSheet;
