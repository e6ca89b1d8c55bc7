import { memo } from 'react';

import ListRow from './ListRow';
import { dotted, firstFew } from '../../i18n/joinParts';
import { useText } from '../../i18n/useText';
import { destinationsFrom, linesAt } from '../../transit/stopLines';

/** A stop with its town, lines and where they go, because names alone repeat. */
const StopRow = ({ stop, favourite, placeOf, metres, onPress }) => {
  const { t, format } = useText();
  const codes = linesAt(stop).map(({ code }) => code);
  const destinations = destinationsFrom(stop, placeOf);
  return (
    <ListRow
      icon={favourite ? 'star' : 'bus-stop'}
      title={dotted(favourite?.nickname, stop.name)}
      details={[
        dotted(placeOf(stop).town, firstFew(codes, 3)),
        destinations.length > 0
          ? t('line.towards', { place: firstFew(destinations, 2) })
          : codes.length > 0 && t('search.arrivalsOnly'),
      ]}
      value={metres !== undefined && format.distance(metres)}
      onPress={() => onPress(stop)}
    />
  );
};

export default memo(StopRow);
