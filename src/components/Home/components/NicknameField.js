import { useState } from 'react';
import { TextInput } from 'react-native-paper';

import { useText } from '../../../i18n/useText';
import layout from '../../../styles/layout';

// It keeps its own text: a dialog's props arrive a frame late, which would make the cursor jump.
const NicknameField = ({ firstValue, onChange }) => {
  const { t } = useText();
  const [value, setValue] = useState(firstValue);
  const change = (text) => {
    setValue(text);
    onChange(text);
  };
  return (
    <TextInput
      mode="outlined"
      label={t('favourites.nickname')}
      aria-label={t('favourites.nickname')}
      placeholder={t('favourites.nicknameHint')}
      value={value}
      onChangeText={change}
      maxLength={40}
      style={layout.gutter}
    />
  );
};

export default NicknameField;
