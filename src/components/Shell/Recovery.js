import { ScrollView } from 'react-native';

import { useText } from '../../i18n/useText';
import { useCacheActions } from '../../state/cache/useCacheActions';
import layout from '../../styles/layout';
import Message from '../shared/Message';
import PillButton from '../shared/PillButton';
import Screen from '../shared/Screen';

const Recovery = ({ onRestart }) => {
  const { t } = useText();
  const { clear } = useCacheActions();
  return (
    <Screen>
      <ScrollView contentContainerStyle={layout.page}>
        <Message icon="bus-alert" title={t('recovery.title')} body={t('recovery.body')}>
          <PillButton look="filled" label={t('recovery.restart')} onPress={onRestart} />
          <PillButton
            label={t('recovery.clear')}
            onPress={() => clear().then(onRestart, onRestart)}
          />
        </Message>
      </ScrollView>
    </Screen>
  );
};

export default Recovery;
