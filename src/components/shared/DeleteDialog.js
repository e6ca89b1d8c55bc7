import DialogFrame from './DialogFrame';
import PillButton from './PillButton';
import { useText } from '../../i18n/useText';

const DeleteDialog = ({ title, body, onConfirm, onClose }) => {
  const { t } = useText();
  const confirm = () => {
    onClose();
    onConfirm();
  };
  const actions = (
    <>
      <PillButton look="text" label={t('common.cancel')} onPress={onClose} />
      <PillButton look="filled" label={t('common.delete')} onPress={confirm} />
    </>
  );
  return <DialogFrame title={title} body={body} onDismiss={onClose} actions={actions} />;
};

export default DeleteDialog;
