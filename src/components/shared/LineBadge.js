import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { BOLD } from '../../styles/fonts';
import { lineColor, lineTextColor } from '../../styles/lineColors';
import sizes from '../../styles/sizes';
import spacing from '../../styles/spacing';

const LineBadge = ({ code }) => (
  <View style={[styles.badge, { backgroundColor: lineColor(code) }]}>
    <Text variant="labelLarge" style={[BOLD, { color: lineTextColor(code) }]}>
      {code}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  badge: {
    minWidth: 60,
    minHeight: 30,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.small,
    borderRadius: sizes.pill,
  },
});

export default LineBadge;
