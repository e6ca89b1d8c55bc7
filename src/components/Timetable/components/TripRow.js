import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

import { spoken } from '../../../i18n/joinParts';
import { useText } from '../../../i18n/useText';
import layout from '../../../styles/layout';
import sizes from '../../../styles/sizes';
import { DAY_MINUTES, clockTime } from '../../../transit/days';
import Panel from '../../shared/Panel';
import PatternStop from '../../shared/PatternStop';
import Row from '../../shared/Row';
import Tag from '../../shared/Tag';
import TripNote, { spokenNote } from '../../shared/TripNote';

/** A trip's time at the chosen stop. It opens to show every call. */
const TripRow = ({ row, note, isNext, isOpen, placeOf, onToggle }) => {
  const { t, format } = useText();
  const { colors } = useTheme();
  const { trip, position, minute, onlyWeekdays } = row;
  const { pattern, minutes } = trip;

  const endsHere = position === minutes.length - 1;
  const farEnd = endsHere
    ? t('timetable.from', { place: pattern.stops[0].name, time: clockTime(minutes[0]) })
    : t('timetable.to', { place: pattern.stops.at(-1).name, time: clockTime(minutes.at(-1)) });
  const tags = [
    onlyWeekdays && t('timetable.onlyOn', { days: format.weekdays(onlyWeekdays) }),
    minute >= DAY_MINUTES && t('timetable.afterMidnight'),
    !endsHere && !pattern.canBoard[position] && t('line.noBoarding'),
  ].filter(Boolean);

  return (
    <Panel style={styles.trip}>
      <Row
        style={isNext && { backgroundColor: colors.accentContainer }}
        label={spoken(
          clockTime(minute),
          isNext && t('timetable.next'),
          farEnd,
          ...tags,
          spokenNote(note, t)
        )}
        aria-expanded={isOpen}
        onPress={() => onToggle(row.key)}>
        <Text variant="titleLarge" style={layout.figures}>
          {clockTime(minute)}
        </Text>
        <View style={layout.fill}>
          <Text variant="bodyMedium">{farEnd}</Text>
          <View style={layout.wrap}>
            {isNext && <Tag isStrong>{t('timetable.next')}</Tag>}
            {tags.map((tag) => (
              <Tag key={tag}>{tag}</Tag>
            ))}
            <TripNote note={note} />
          </View>
        </View>
        <Icon
          source={isOpen ? 'chevron-up' : 'chevron-down'}
          size={sizes.icon}
          color={colors.onSurfaceVariant}
        />
      </Row>
      {isOpen &&
        minutes.map((callMinute, at) => (
          <PatternStop
            key={at}
            pattern={pattern}
            position={at}
            placeOf={placeOf}
            time={clockTime(callMinute)}
            isStrong={at === position}
          />
        ))}
    </Panel>
  );
};

const styles = StyleSheet.create({ trip: { marginVertical: 2 } });

export default memo(TripRow);
