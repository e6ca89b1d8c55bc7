import { StyleSheet, View } from 'react-native';

import IconAction from './IconAction';
import layout from '../../styles/layout';
import spacing from '../../styles/spacing';

/** Sets an icon button beside a row, not in it, so that a screen reader reaches both. */
const RowWithAction = ({ children, ...action }) => (
  <View style={styles.row}>
    <View style={layout.fill}>{children}</View>
    <IconAction {...action} />
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.tiny },
});

export default RowWithAction;
