import { StyleSheet } from 'react-native';
import { IconButton, useTheme } from 'react-native-paper';

import sizes from '../../styles/sizes';

const IconAction = ({ icon, label, color, onPress }) => {
  const { colors } = useTheme();
  return (
    <IconButton
      icon={icon}
      iconColor={color ?? colors.onSurface}
      accessibilityLabel={label}
      onPress={() => onPress()}
      style={styles.button}
    />
  );
};

const styles = StyleSheet.create({
  button: { width: sizes.target, height: sizes.target, margin: 0, borderRadius: sizes.pill },
});

export default IconAction;
