import IconText from './IconText';
import { spoken } from '../../i18n/joinParts';
import { useText } from '../../i18n/useText';

const wordsOf = (note, t) => (note?.caution ? t(`notes.cautions.${note.caution}`) : note?.text);

/** A note as part of its row's spoken label. */
export const spokenNote = (note, t) =>
  spoken(note?.isStepFree && t('notes.stepFree'), wordsOf(note, t));

/** The operator's note on a trip, if there is one, as items for a wrapping row. */
const TripNote = ({ note }) => {
  const words = wordsOf(note, useText().t);
  return (
    <>
      {note?.isStepFree && <IconText icon="wheelchair-accessibility" />}
      {Boolean(words) && <IconText icon="information-outline">{words}</IconText>}
    </>
  );
};

export default TripNote;
