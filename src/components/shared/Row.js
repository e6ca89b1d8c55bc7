import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import sizes from '../../styles/sizes';
import spacing from '../../styles/spacing';

/** The base of every list row: one spoken `label`, and a button when it has `onPress`. */
const Row = ({ label, onPress, style, children, ...accessibility }) => {
  if (!onPress) {
    return (
      <View accessible aria-label={label} style={[styles.row, style]}>
        {children}
      </View>
    );
  }
  return (
    <TouchableRipple role="button" aria-label={label} {...accessibility} onPress={() => onPress()}>
      <View style={[styles.row, style]}>{children}</View>
    </TouchableRipple>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    minHeight: sizes.row,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.small,
  },
});

export default Row;
