import ChoiceList from '../../src/components/shared/ChoiceList';
import DialogFrame from '../../src/components/shared/DialogFrame';
import { useText } from '../../src/i18n/useText';
import { daysFrom } from '../../src/transit/days';
import { instantAt, wallClockAt } from '../../src/transit/madridTime';

/** Offers the next ten days, or every half hour. */
const DateTimePicker = ({ mode, value, onPick, onDismiss }) => {
  const { t, format } = useText();
  const { day, minutes } = wallClockAt(value);
  const dates = daysFrom(day, 10).map((each) => ({
    key: String(instantAt(each, minutes)),
    title: format.date(each),
  }));
  const times = Array.from({ length: 48 }, (_, step) => instantAt(day, step * 30)).map(
    (instant) => ({ key: String(instant), title: format.time(instant) })
  );

  return (
    <DialogFrame title={t(`planner.${mode}`)} onDismiss={onDismiss}>
      <ChoiceList
        options={mode === 'date' ? dates : times}
        onChoose={({ key }) => onPick(Number(key))}
      />
    </DialogFrame>
  );
};

export default DateTimePicker;
