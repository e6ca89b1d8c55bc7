import RailRow from './RailRow';
import { dotted } from '../../i18n/joinParts';
import { useText } from '../../i18n/useText';
import { lineColor } from '../../styles/lineColors';

/** A pattern's stop on its rail, with its town and any limit on getting on or off. */
const PatternStop = ({ pattern, position, placeOf, ...railProps }) => {
  const { t } = useText();
  const stop = pattern.stops[position];
  const isFirst = position === 0;
  const isLast = position === pattern.stops.length - 1;
  return (
    <RailRow
      color={lineColor(pattern.line.code)}
      isFirst={isFirst}
      isLast={isLast}
      name={stop.name}
      detail={dotted(
        placeOf(stop).town,
        !isLast && !pattern.canBoard[position] && t('line.noBoarding'),
        !isFirst && !pattern.canAlight[position] && t('line.noAlighting')
      )}
      {...railProps}
    />
  );
};

export default PatternStop;
