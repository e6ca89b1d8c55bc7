import { useText } from '../../../i18n/useText';
import Message from '../../shared/Message';

const Unpublished = () => {
  const { t } = useText();
  return (
    <Message
      icon="calendar-alert"
      title={t('timetable.unpublishedTitle')}
      body={t('timetable.unpublishedBody')}
    />
  );
};

export default Unpublished;
