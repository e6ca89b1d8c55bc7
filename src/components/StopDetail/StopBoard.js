import { useState } from 'react';
import { FlatList, View } from 'react-native';

import StopSummary from './StopSummary';
import LineFilter from './components/LineFilter';
import { useText } from '../../i18n/useText';
import { useNetwork } from '../../state/network/NetworkContext';
import { useStopBoard } from '../../state/useStopBoard';
import layout from '../../styles/layout';
import { rowKeyOf } from '../../transit/board';
import LineNotices from '../connected/LineNotices';
import StatusBanner from '../connected/StatusBanner';
import { useOpenTimetableAt } from '../connected/useOpeners';
import BoardRemarks from '../shared/BoardRemarks';
import BoardRow from '../shared/BoardRow';
import SectionHeading from '../shared/SectionHeading';

const StopBoard = ({ stop, viaLineId }) => {
  const { t } = useText();
  const { timetable, listedStops } = useNetwork();
  const [lineIds, setLineIds] = useState([]);
  const board = useStopBoard(stop, lineIds);
  const openTimetable = useOpenTimetableAt(stop.id);

  const header = (
    <>
      <StopSummary stop={stop} viaLineId={viaLineId} />
      <SectionHeading title={t('stop.departures')} />
      {(board.lines.length > 1 || lineIds.length > 0) && (
        <LineFilter lines={board.lines} lineIds={lineIds} onChange={setLineIds} />
      )}
      <StatusBanner sources={[timetable]} extras={[listedStops, board.portalSource]} />
      <BoardRemarks board={board} />
      <LineNotices routeIds={board.routeIds} />
    </>
  );

  return (
    <FlatList
      data={board.departures}
      keyExtractor={rowKeyOf}
      // Android would detach the header's map as it scrolls away, and blank it.
      removeClippedSubviews={false}
      ListHeaderComponent={header}
      renderItem={({ index }) => (
        <View style={layout.gutter}>
          <BoardRow board={board} index={index} onPress={openTimetable} />
        </View>
      )}
      windowSize={5}
      contentContainerStyle={layout.page}
    />
  );
};

export default StopBoard;
