import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import Tag from './Tag';
import { spoken } from '../../i18n/joinParts';
import { useText } from '../../i18n/useText';
import layout from '../../styles/layout';
import spacing from '../../styles/spacing';
import { wallClockAt } from '../../transit/madridTime';
import { minutesTaken } from '../../transit/planner/journeys';

const dayRemarks = ({ departAt, arriveAt }, today, { t, format }) => {
  const { day } = wallClockAt(departAt);
  return [
    day !== today && format.dayFrom(today, day),
    wallClockAt(arriveAt).day > day && t('journey.arrivesNextDay'),
  ].filter(Boolean);
};

export const spokenTimes = (journey, today, text) => {
  const { t, format } = text;
  const times = t('journey.spokenTimes', {
    from: format.time(journey.departAt),
    to: format.time(journey.arriveAt),
  });
  return spoken(times, ...dayRemarks(journey, today, text), format.duration(minutesTaken(journey)));
};

/** When a journey leaves and arrives, how long it takes, and its day when that is not today. */
const JourneyTimes = ({ journey, today }) => {
  const text = useText();
  const { format } = text;
  return (
    <View style={[layout.wrap, styles.times]}>
      <Text
        variant="titleLarge"
        style={
          layout.figures
        }>{`${format.time(journey.departAt)} – ${format.time(journey.arriveAt)}`}</Text>
      {dayRemarks(journey, today, text).map((remark) => (
        <Tag key={remark} isStrong>
          {remark}
        </Tag>
      ))}
      <Text variant="titleMedium" style={styles.duration}>
        {format.duration(minutesTaken(journey))}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  times: { columnGap: spacing.small },
  duration: { marginLeft: 'auto' },
});

export default JourneyTimes;
