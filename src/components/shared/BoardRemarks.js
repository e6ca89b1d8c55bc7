import Callout from './Callout';
import { firstFew } from '../../i18n/joinParts';
import { useText } from '../../i18n/useText';

/** What a rider must know to read a board: a holiday, unpublished timetables, or why it is empty. */
const BoardRemarks = ({ board }) => {
  const { t } = useText();
  const { isHoliday, unpublishedLines, departures, hasFeedLines } = board;
  const codes = firstFew(
    unpublishedLines.map(({ code }) => code),
    5
  );
  const isEmpty = departures.length === 0 && unpublishedLines.length === 0;
  return (
    <>
      {isHoliday && <Callout icon="calendar-star" text={t('board.holiday')} />}
      {codes !== '' && (
        <Callout
          icon="calendar-alert"
          text={t('board.unpublished', { codes, count: unpublishedLines.length })}
        />
      )}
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
