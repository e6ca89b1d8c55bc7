import { StyleSheet, View } from 'react-native';

import LineNotices from './LineNotices';
import StatusBanner from './StatusBanner';
import { useOpenTimetableAt } from './useOpeners';
import { useIsOnline } from '../../state/useIsOnline';
import spacing from '../../styles/spacing';
import BoardRemarks from '../shared/BoardRemarks';
import BoardRow from '../shared/BoardRow';

const SHOWN = 3;

/** The head of a stop's board, for Home and the map's sheet. */
const NextDepartures = ({ stop, board }) => {
  const openTimetable = useOpenTimetableAt(stop.id);
  const isOnline = useIsOnline();
  const dependsOnPortal = !board.hasFeedLines || board.unpublishedLines.length > 0;
  return (
    <>
      <View style={styles.remarks}>
        {isOnline && dependsOnPortal && <StatusBanner extras={[board.portalSource]} />}
        <BoardRemarks board={board} />
        <LineNotices routeIds={board.routeIds} />
      </View>
      {board.departures.slice(0, SHOWN).map((_, index) => (
        <BoardRow key={index} board={board} index={index} onPress={openTimetable} />
      ))}
    </>
  );
};

// Remarks bring a screen's side margins, which are too wide inside a card.
const styles = StyleSheet.create({ remarks: { marginHorizontal: -spacing.small } });

export default NextDepartures;
