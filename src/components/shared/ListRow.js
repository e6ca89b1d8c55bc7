import { View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

import MutedText from './MutedText';
import Row from './Row';
import { spoken } from '../../i18n/joinParts';
import layout from '../../styles/layout';
import sizes from '../../styles/sizes';

/** An icon, a title over lines of `details`, and a `value` or `endIcon` at the right. */
const ListRow = ({ icon, title, details = [], value, endIcon, ...rowProps }) => {
  const { colors } = useTheme();
  return (
    <Row label={spoken(title, ...details, value)} {...rowProps}>
      {icon && <Icon source={icon} size={sizes.icon} color={colors.primary} />}
      <View style={layout.fill}>
        <Text variant="bodyLarge">{title}</Text>
        {details.map((detail, line) => (
          <MutedText key={line}>{detail}</MutedText>
        ))}
      </View>
      {Boolean(value) && (
        <Text variant="titleMedium" style={layout.figures}>
          {value}
        </Text>
      )}
      {endIcon && <Icon source={endIcon} size={sizes.icon} color={colors.onSurfaceVariant} />}
    </Row>
  );
};

export default ListRow;
