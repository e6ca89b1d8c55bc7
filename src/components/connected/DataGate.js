import { ScrollView } from 'react-native';

import { useText } from '../../i18n/useText';
import { useNetwork } from '../../state/network/NetworkContext';
import { useImportProgress } from '../../state/network/feedResources';
import { useIsOnline } from '../../state/useIsOnline';
import layout from '../../styles/layout';
import Loading from '../shared/Loading';
import Message from '../shared/Message';
import PillButton from '../shared/PillButton';
import { errorText } from '../shared/errorText';

const Waiting = ({ source }) => {
  const { t } = useText();
  const { timetable } = useNetwork();
  const isOnline = useIsOnline();
  const progress = useImportProgress();

  if (!source.error || source.isFetching)
    return <Loading progress={source === timetable && progress} />;
  return (
    <ScrollView contentContainerStyle={layout.page}>
      <Message
        icon={isOnline ? 'cloud-alert-outline' : 'cloud-off-outline'}
        title={isOnline ? t('errors.title') : t('errors.offlineTitle')}
        body={isOnline ? errorText(source.error, t) : t('errors.offlineBody')}>
        <PillButton look="filled" icon="refresh" label={t('common.retry')} onPress={source.retry} />
      </Message>
    </ScrollView>
  );
};

/** Shows its children once every source has data, and until then the loading, error or offline state. */
const DataGate = ({ sources, children }) => {
  const missing = sources.find(({ data }) => data === undefined);
  return missing ? <Waiting source={missing} /> : children;
};

export default DataGate;
