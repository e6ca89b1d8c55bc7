import { memo } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';

import IconText from './IconText';
import LineBadge from './LineBadge';
import Row from './Row';
import { spoken } from '../../i18n/joinParts';
import { useText } from '../../i18n/useText';
import layout from '../../styles/layout';
import { useHasLargeText } from '../../styles/useHasLargeText';

const MODE_ICONS = {
  bus: 'bus',
  ferry: 'ferry',
  tram: 'tram',
  metro: 'subway-variant',
  train: 'train',
};

const LineRow = ({ line, onPress }) => {
  const { t } = useText();
  const isStacked = useHasLargeText();
  const mode = t(`modes.${line.mode}`);
  return (
    <Row
      label={spoken(t('line.title', { code: line.code }), line.name, mode)}
      onPress={onPress && (() => onPress(line))}
      style={isStacked && layout.stackedRow}>
      <LineBadge code={line.code} />
      <View style={layout.shrink}>
        <Text variant="bodyLarge">{line.name}</Text>
        <IconText icon={MODE_ICONS[line.mode]}>{mode}</IconText>
      </View>
    </Row>
  );
};

export default memo(LineRow);
