import { useTheme } from 'react-native-paper';

import { useText } from '../../../i18n/useText';
import IconAction from '../../shared/IconAction';

const CloseButton = ({ onPress }) => {
  const { t } = useText();
  const { colors } = useTheme();
  return (
    <IconAction icon="close" label={t('common.close')} color={colors.onAccent} onPress={onPress} />
  );
};

export default CloseButton;
