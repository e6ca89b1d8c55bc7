import Message from './Message';
import { useText } from '../../i18n/useText';

const OutOfService = () => {
  const { t } = useText();
  return (
    <Message
      icon="bus-alert"
      title={t('common.outOfService')}
      body={t('common.outOfServiceBody')}
    />
  );
};

export default OutOfService;
