import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { useText } from '../../../i18n/useText';
import sizes from '../../../styles/sizes';
import spacing from '../../../styles/spacing';
import IconAction from '../../shared/IconAction';

const LocateButton = ({ onPress }) => {
  const { t } = useText();
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.disc,
        { backgroundColor: colors.surface, boxShadow: `0 1px 4px ${colors.shadow}` },
      ]}>
      <IconAction icon="crosshairs-gps" label={t('map.locate')} onPress={onPress} />
    </View>
  );
};

const styles = StyleSheet.create({
  disc: {
    position: 'absolute',
    right: spacing.large,
    bottom: spacing.large,
    padding: spacing.tiny,
    borderRadius: sizes.pill,
  },
});

export default LocateButton;
