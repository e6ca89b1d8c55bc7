import { useText } from '../../../i18n/useText';
import Loading from '../../shared/Loading';
import Message from '../../shared/Message';
import PillButton from '../../shared/PillButton';

const ICONS = {
  waiting: 'cellphone-nfc',
  timeout: 'timer-sand-complete',
  unreadable: 'credit-card-off-outline',
  off: 'cellphone-nfc-off',
  noNfc: 'cellphone-nfc-off',
  unsupportedChip: 'cellphone-nfc-off',
  noKey: 'key-remove',
};

const ReaderMessage = ({ status, onRetry, onOpenSettings }) => {
  const { t } = useText();
  if (status === 'checking') return <Loading />;
  return (
    <Message
      icon={ICONS[status]}
      title={t(`card.titles.${status}`)}
      body={t(`card.bodies.${status}`)}>
      {status === 'off' && (
        <PillButton look="filled" label={t('common.openSettings')} onPress={onOpenSettings} />
      )}
      {['off', 'timeout', 'unreadable'].includes(status) && (
        <PillButton
          look={status === 'off' ? 'chip' : 'filled'}
          icon="refresh"
          label={t('common.retry')}
          onPress={onRetry}
        />
      )}
    </Message>
  );
};

export default ReaderMessage;
