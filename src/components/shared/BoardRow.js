import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import DepartureRow from './DepartureRow';
import { dotted } from '../../i18n/joinParts';
import { useText } from '../../i18n/useText';
import spacing from '../../styles/spacing';
import { wallClockAt } from '../../transit/madridTime';

/** The board's departure at `index`, under its day's name when it is the first of a later day. */
const BoardRow = ({ board, index, onPress }) => {
  const { t, format } = useText();
  const departure = board.departures[index];
  const { laterDay, isOnHoliday } = departure;
  return (
    <>
      {laterDay !== undefined && laterDay !== board.departures[index - 1]?.laterDay && (
        <Text role="heading" variant="labelLarge" style={styles.day}>
          {dotted(
            format.dayFrom(wallClockAt(board.now).day, laterDay),
            isOnHoliday && t('board.holidayShort')
          )}
        </Text>
      )}
      <DepartureRow {...board.describe(departure)} onPress={onPress} />
    </>
  );
};

const styles = StyleSheet.create({
  day: { paddingHorizontal: spacing.large, paddingTop: spacing.small, paddingBottom: spacing.tiny },
});

export default BoardRow;
