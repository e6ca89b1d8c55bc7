import Callout from './Callout';
import { firstFew } from '../../i18n/joinParts';
import { useText } from '../../i18n/useText';

const UnpublishedLines = ({ lines }) => {
  const { t } = useText();
  const codes = lines.map(({ code }) => code);
  if (codes.length === 0) return null;
  return (
    <Callout
      icon="calendar-alert"
      text={t('board.unpublished', { codes: firstFew(codes, 5), count: codes.length })}
    />
  );
};

export default UnpublishedLines;
