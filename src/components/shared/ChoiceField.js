import { useState } from 'react';

import ChoiceList from './ChoiceList';
import DialogFrame from './DialogFrame';
import FieldRow from './FieldRow';
import PillButton from './PillButton';
import { useText } from '../../i18n/useText';

/** A row showing the `chosen` one of some `{ key, title, details }`. It opens a dialog to pick another. */
const ChoiceField = ({ icon, name, options, chosen, placeholder, onChoose }) => {
  const { t } = useText();
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  const choose = (option) => {
    close();
    onChoose(option);
  };

  return (
    <>
      <FieldRow
        icon={icon}
        name={name}
        value={chosen?.title}
        placeholder={placeholder}
        endIcon="menu-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DialogFrame
          title={name}
          onDismiss={close}
          actions={<PillButton look="text" label={t('common.cancel')} onPress={close} />}>
          <ChoiceList options={options} chosenKey={chosen?.key} onChoose={choose} />
        </DialogFrame>
      )}
    </>
  );
};

export default ChoiceField;
