import { Text, useTheme } from 'react-native-paper';

const MutedText = ({ variant = 'bodyMedium', style, children }) => {
  const { colors } = useTheme();
  if (!children) return null;
  return (
    <Text variant={variant} style={[{ color: colors.onSurfaceVariant }, style]}>
      {children}
    </Text>
  );
};

export default MutedText;
