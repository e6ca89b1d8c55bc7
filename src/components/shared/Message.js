import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

import MutedText from './MutedText';
import layout from '../../styles/layout';
import sizes from '../../styles/sizes';
import spacing from '../../styles/spacing';

/** An empty or failed state: what happened, what to do next, and buttons for doing it. */
const Message = ({ icon, title, body, children }) => {
  const { colors } = useTheme();
  return (
    <View aria-live="polite" style={styles.message}>
      <View style={[styles.disc, { backgroundColor: colors.primaryContainer }]}>
        <Icon source={icon} size={36} color={colors.primary} />
      </View>
      <Text role="heading" variant="titleLarge" style={layout.centredText}>
        {title}
      </Text>
      <MutedText variant="bodyLarge" style={layout.centredText}>
        {body}
      </MutedText>
      <View style={[layout.wrap, styles.actions]}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    padding: spacing.huge,
  },
  disc: { padding: spacing.large, marginBottom: spacing.small, borderRadius: sizes.pill },
  actions: {
    justifyContent: 'center',
    gap: spacing.small,
    maxWidth: '100%',
    marginTop: spacing.small,
  },
});

export default Message;
