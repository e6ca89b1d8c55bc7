import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import layout from '../../styles/layout';
import sizes from '../../styles/sizes';

const Panel = ({ style, ...props }) => {
  const { colors } = useTheme();
  return (
    <View
      {...props}
      style={[layout.gutter, styles.panel, { backgroundColor: colors.surface }, style]}
    />
  );
};

const styles = StyleSheet.create({ panel: { borderRadius: sizes.corner, overflow: 'hidden' } });

export default Panel;
