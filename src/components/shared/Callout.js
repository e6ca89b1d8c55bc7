import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

import Panel from './Panel';
import PillButton from './PillButton';
import layout from '../../styles/layout';
import sizes from '../../styles/sizes';
import spacing from '../../styles/spacing';

/** A remark that the rider should not miss, with an optional `{ label, onPress }`. */
const Callout = ({ icon, text, action }) => {
  const { colors } = useTheme();
  return (
    <Panel style={[layout.wrap, styles.callout, { backgroundColor: colors.accentContainer }]}>
      <View
        accessible
        role="alert"
        aria-live="polite"
        aria-label={text}
        style={[layout.row, styles.remark]}>
        <Icon source={icon} size={sizes.inlineIcon} color={colors.onAccentContainer} />
        <Text variant="bodyMedium" style={[layout.fill, { color: colors.onAccentContainer }]}>
          {text}
        </Text>
      </View>
      {action && <PillButton look="text" {...action} />}
    </Panel>
  );
};

const styles = StyleSheet.create({
  callout: { justifyContent: 'flex-end', gap: 0, marginVertical: spacing.tiny },
  remark: { flexGrow: 1, flexBasis: 200, padding: spacing.medium },
});

export default Callout;
