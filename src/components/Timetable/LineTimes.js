import { useCallback, useState } from 'react';
import { FlatList } from 'react-native';

import StopField from './components/StopField';
import TripRow from './components/TripRow';
import Unpublished from './components/Unpublished';
import { useTimetable } from './useTimetable';
import { useText } from '../../i18n/useText';
import { useNetwork } from '../../state/network/NetworkContext';
import { useTripNotes } from '../../state/useTripNotes';
import layout from '../../styles/layout';
import { DAY_TYPES } from '../../transit/calendar';
import LineHeading from '../connected/LineHeading';
import StatusBanner from '../connected/StatusBanner';
import ListRow from '../shared/ListRow';
import Message from '../shared/Message';
import SectionHeading from '../shared/SectionHeading';
import Segments from '../shared/Segments';
import { useDirection } from '../shared/useDirection';

const LineTimes = ({ line, network, sources, firstDirection, firstStopId }) => {
  const { t, format } = useText();
  const { placeOf } = useNetwork();
  const choice = useDirection(line, firstDirection);
  const { direction, variants } = choice;
  const table = useTimetable(network, { line, direction, variants, firstStopId });
  const noteOn = useTripNotes(network, line.routeIds);
  const [openKey, setOpenKey] = useState(null);
  const [showsEarlier, setShowsEarlier] = useState(false);
  const toggleTrip = useCallback((key) => setOpenKey((open) => (open === key ? null : key)), []);

  // The trips that have left fold away, all but the last, so that the next one is in view.
  const foldedCount = showsEarlier ? 0 : Math.max(table.rows.indexOf(table.nextRow) - 1, 0);
  const dayTypes = DAY_TYPES.map((value) => ({ value, label: t(`dayTypes.${value}`) }));

  const header = (
    <>
      <StatusBanner sources={sources} />
      <LineHeading line={line} directionChoice={choice}>
        <Segments options={dayTypes} value={table.dayType} onChange={table.setDayType} />
        <StopField
          stops={table.stops}
          chosen={table.stop}
          placeOf={placeOf}
          onChoose={table.setStopId}
        />
      </LineHeading>
      <SectionHeading
        title={t('timetable.standsFor', { date: format.weekdayAndDate(table.day) })}
      />
      {foldedCount > 0 && (
        <ListRow
          icon="history"
          title={t('timetable.earlier', { count: foldedCount })}
          onPress={() => setShowsEarlier(true)}
        />
      )}
    </>
  );

  return (
    <FlatList
      data={table.rows.slice(foldedCount)}
      ListHeaderComponent={header}
      ListEmptyComponent={
        table.isPublished ? (
          <Message
            icon="calendar-remove"
            title={t('timetable.emptyTitle')}
            body={t('timetable.emptyBody')}
          />
        ) : (
          <Unpublished />
        )
      }
      renderItem={({ item }) => (
        <TripRow
          row={item}
          note={noteOn(item.trip, item.days[0])}
          isNext={item === table.nextRow}
          isOpen={item.key === openKey}
          placeOf={placeOf}
          onToggle={toggleTrip}
        />
      )}
      contentContainerStyle={layout.page}
    />
  );
};

export default LineTimes;
