import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import MutedText from './MutedText';
import Row from './Row';
import { spoken } from '../../i18n/joinParts';
import layout from '../../styles/layout';
import sizes from '../../styles/sizes';
import spacing from '../../styles/spacing';

const RING = 16;

/** The line drawn down a list of stops, with a ring where it `hasStop`. */
export const Rail = ({ color, isFirst, isLast, hasStop }) => {
  const { colors } = useTheme();
  return (
    <View style={styles.rail}>
      <View style={[styles.track, !isFirst && { backgroundColor: color }]} />
      {hasStop && (
        <View style={[styles.ring, { borderColor: color, backgroundColor: colors.surface }]} />
      )}
      <View style={[styles.track, !isLast && { backgroundColor: color }]} />
    </View>
  );
};

/** One stop of a route, on its line's rail. */
const RailRow = ({
  color,
  isFirst,
  isLast,
  isStrong = isFirst || isLast,
  name,
  detail,
  time,
  onPress,
}) => {
  const variant = isStrong ? 'titleMedium' : 'bodyLarge';
  return (
    <Row label={spoken(name, detail, time)} onPress={onPress} style={styles.row}>
      <Rail color={color} isFirst={isFirst} isLast={isLast} hasStop />
      <View style={[layout.fill, styles.names]}>
        <Text variant={variant}>{name}</Text>
        <MutedText variant="bodySmall">{detail}</MutedText>
      </View>
      {Boolean(time) && (
        <Text variant={variant} style={layout.figures}>
          {time}
        </Text>
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: sizes.target, paddingVertical: 0 },
  names: { paddingVertical: spacing.tiny },
  rail: { width: RING, alignSelf: 'stretch', alignItems: 'center' },
  track: { flex: 1, width: 5 },
  ring: { width: RING, height: RING, marginVertical: -1, borderRadius: RING, borderWidth: 4 },
});

export default RailRow;
