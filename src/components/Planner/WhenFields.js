import { useCallback, useState } from 'react';

import { spoken } from '../../i18n/joinParts';
import { useText } from '../../i18n/useText';
import { useServices } from '../../state/ServicesContext';
import { useTrip } from '../../state/trip/TripContext';
import { useNow } from '../../state/useNow';
import { instantAt, wallClockAt } from '../../transit/madridTime';
import ChipRow from '../shared/ChipRow';
import PillButton from '../shared/PillButton';
import Segments from '../shared/Segments';

const MODES = ['now', 'leaveAt', 'arriveBy'];

const WhenFields = () => {
  const { t, format } = useText();
  const { DateTimePicker } = useServices();
  const { draft, changeDraft } = useTrip();
  const now = useNow();
  const [picking, setPicking] = useState(null);
  const { day, minutes } = wallClockAt(draft.time ?? now);
  const timedMode = draft.arriveBy ? 'arriveBy' : 'leaveAt';

  const changeMode = (mode) =>
    changeDraft({
      time: mode === 'now' ? null : instantAt(day, minutes),
      arriveBy: mode === 'arriveBy',
    });
  const closePicker = useCallback(() => setPicking(null), []);
  const pick = useCallback(
    (instant) => {
      const picked = wallClockAt(instant);
      setPicking(null);
      changeDraft({
        time: picking === 'date' ? instantAt(picked.day, minutes) : instantAt(day, picked.minutes),
      });
    },
    [picking, day, minutes, changeDraft]
  );

  const dayName = format.dayFrom(wallClockAt(now).day, day);
  return (
    <>
      <Segments
        options={MODES.map((value) => ({ value, label: t(`planner.when.${value}`) }))}
        value={draft.time === null ? 'now' : timedMode}
        onChange={changeMode}
      />
      {draft.time !== null && (
        <ChipRow>
          <PillButton
            icon="calendar"
            label={dayName}
            spokenLabel={spoken(t('planner.date'), dayName)}
            onPress={() => setPicking('date')}
          />
          <PillButton
            icon="clock-outline"
            label={format.time(draft.time)}
            spokenLabel={spoken(t('planner.time'), format.time(draft.time))}
            onPress={() => setPicking('time')}
          />
        </ChipRow>
      )}
      {picking && (
        <DateTimePicker mode={picking} value={draft.time} onPick={pick} onDismiss={closePicker} />
      )}
    </>
  );
};

export default WhenFields;
