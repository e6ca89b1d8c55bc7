import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import LineBadge from './LineBadge';
import MutedText from './MutedText';
import Row from './Row';
import Tag from './Tag';
import TripNote, { spokenNote } from './TripNote';
import { spoken } from '../../i18n/joinParts';
import { useText } from '../../i18n/useText';
import layout from '../../styles/layout';
import { lineColor } from '../../styles/lineColors';
import spacing from '../../styles/spacing';
import { useHasLargeText } from '../../styles/useHasLargeText';

const HOUR = 60;

/** Within the hour the wait leads and the clock time follows; beyond it, the other way round. */
const whenOf = (time, minutes, { t, format }) => {
  if (minutes === null) return [format.time(time)];
  if (minutes > HOUR) return [format.time(time), format.duration(minutes)];
  return [
    minutes <= 0 ? t('departure.now') : t('departure.minutes', { minutes }),
    format.time(time),
  ];
};

const DepartureRow = ({
  lineId,
  code,
  direction,
  destination,
  time,
  minutes,
  realtime,
  isLast,
  note,
  onPress,
}) => {
  const text = useText();
  const { t } = text;
  const { colors } = useTheme();
  const isStacked = useHasLargeText();
  const [when, whenDetail] = whenOf(time, minutes, text);
  const kind = realtime ? t('departure.realtime') : t('departure.scheduled');

  const details = (
    <View style={isStacked ? styles.ownLine : layout.fill}>
      <Text variant="titleMedium" style={styles.destination}>
        {destination}
      </Text>
      <View style={layout.wrap}>
        <Tag isStrong={realtime}>{kind}</Tag>
        {isLast && <Tag isStrong>{t('departure.last')}</Tag>}
        <TripNote note={note} />
      </View>
    </View>
  );

  return (
    <View
      style={[
        styles.barred,
        { backgroundColor: colors.surface, borderLeftColor: lineColor(code) },
      ]}>
      <Row
        label={spoken(
          t('departure.spoken', { code, destination }),
          when,
          whenDetail,
          kind,
          isLast && t('departure.last'),
          spokenNote(note, t)
        )}
        onPress={() => onPress(lineId, direction)}
        style={[styles.row, isStacked && styles.stacked]}>
        <LineBadge code={code} />
        {!isStacked && details}
        <View style={styles.when}>
          <Text variant="heading" style={layout.figures}>
            {when}
          </Text>
          <MutedText variant="bodySmall" style={layout.figures}>
            {whenDetail}
          </MutedText>
        </View>
        {isStacked && details}
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  barred: { borderLeftWidth: 10, marginTop: 2 },
  row: { paddingLeft: spacing.small, paddingRight: spacing.medium, gap: spacing.small },
  stacked: { flexWrap: 'wrap', justifyContent: 'space-between' },
  ownLine: { width: '100%' },
  destination: { lineHeight: 20, marginBottom: 2 },
  when: { alignItems: 'flex-end' },
});

export default memo(DepartureRow);
