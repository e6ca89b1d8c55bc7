import Callout from './Callout';
import UnpublishedLines from './UnpublishedLines';
import { useText } from '../../i18n/useText';

/** What a rider must know to read a board: a holiday, unpublished timetables, or why it is empty. */
const BoardRemarks = ({ board }) => {
  const { t } = useText();
  const { isHoliday, unpublishedLines, departures, hasFeedLines } = board;
  const isEmpty = departures.length === 0 && unpublishedLines.length === 0;
  return (
    <>
      {isHoliday && <Callout icon="calendar-star" text={t('board.holiday')} />}
      <UnpublishedLines lines={unpublishedLines} />
      {isEmpty && (
        <Callout
          icon="information-outline"
          text={hasFeedLines ? t('board.empty') : t('board.unknown')}
        />
      )}
    </>
  );
};

export default BoardRemarks;
