import { View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

import MutedText from './MutedText';
import Row from './Row';
import { spoken } from '../../i18n/joinParts';
import layout from '../../styles/layout';
import sizes from '../../styles/sizes';

/** A form's field that is filled in elsewhere: its name over its value. */
const FieldRow = ({ icon, name, value, placeholder, endIcon, onPress }) => {
  const { colors } = useTheme();
  return (
    <Row label={spoken(name, value ?? placeholder)} onPress={onPress}>
      <Icon source={icon} size={sizes.icon} color={colors.primary} />
      <View style={layout.fill}>
        <MutedText variant="labelMedium">{name}</MutedText>
        {value ? (
          <Text variant="titleMedium">{value}</Text>
        ) : (
          <MutedText variant="bodyLarge">{placeholder}</MutedText>
        )}
      </View>
      {endIcon && <Icon source={endIcon} size={sizes.icon} color={colors.onSurfaceVariant} />}
    </Row>
  );
};

export default FieldRow;
