import { StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import spacing from '../../styles/spacing';

const Tag = ({ isStrong = false, children }) => {
  const { colors } = useTheme();
  const look = isStrong
    ? { color: colors.onAccent, backgroundColor: colors.accent }
    : { color: colors.onSurfaceVariant, backgroundColor: colors.surfaceVariant };
  return (
    <Text variant="labelMedium" style={[styles.tag, look]}>
      {children}
    </Text>
  );
};

const styles = StyleSheet.create({
  tag: { paddingHorizontal: 6, paddingVertical: 1, borderRadius: spacing.tiny, overflow: 'hidden' },
});

export default Tag;
