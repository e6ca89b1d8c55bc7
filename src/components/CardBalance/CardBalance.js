import { ScrollView } from 'react-native';

import Balance from './components/Balance';
import ReadHistory from './components/ReadHistory';
import ReaderMessage from './components/ReaderMessage';
import { useText } from '../../i18n/useText';
import { useServices } from '../../state/ServicesContext';
import { useCardReadActions, useCardReads } from '../../state/saved/cardReads';
import { useCardReading } from '../../state/useCardReading';
import { useFareTable } from '../../state/useFares';
import layout from '../../styles/layout';
import HeaderPill from '../shared/HeaderPill';
import Screen from '../shared/Screen';

const CardBalance = ({ navigation }) => {
  const { t } = useText();
  const { cardReader } = useServices();
  const { status, read, readAgain } = useCardReading();
  const reads = useCardReads();
  const { remove, removeAll } = useCardReadActions();
  const fares = useFareTable('intercity').rows;

  return (
    <Screen>
      <HeaderPill title={t('card.title')} onBack={navigation.goBack} />
      <ScrollView contentContainerStyle={layout.page}>
        {read ? (
          <Balance read={read} fares={fares} onReadAgain={readAgain} />
        ) : (
          <ReaderMessage
            status={status}
            onRetry={readAgain}
            onOpenSettings={cardReader.openSettings}
          />
        )}
        {reads.length > 0 && (
          <ReadHistory reads={reads} onDelete={remove} onDeleteAll={removeAll} />
        )}
      </ScrollView>
    </Screen>
  );
};

export default CardBalance;
