import { StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';

import MutedText from './MutedText';
import layout from '../../styles/layout';
import sizes from '../../styles/sizes';
import spacing from '../../styles/spacing';

/** A small, muted detail behind its icon. */
const IconText = ({ icon, children }) => {
  const { colors } = useTheme();
  return (
    <View style={styles.detail}>
      <Icon source={icon} size={sizes.smallIcon} color={colors.onSurfaceVariant} />
      <MutedText variant="bodySmall" style={layout.shrink}>
        {children}
      </MutedText>
    </View>
  );
};

const styles = StyleSheet.create({
  detail: { flexDirection: 'row', gap: spacing.tiny, maxWidth: '100%' },
});

export default IconText;
