import Segments from './Segments';
import { useText } from '../../i18n/useText';
import { destinationOf, isCircular } from '../../transit/destination';

/** Outbound and return, each with where it ends. A one-way line has a single segment. */
const DirectionToggle = ({ choice, placeOf }) => {
  const { t } = useText();
  const options = choice.directions.map(({ direction, variants: [pattern] }) => {
    const place = destinationOf(pattern, 0, placeOf);
    return {
      value: direction,
      label: t(`directions.${direction}`),
      detail: isCircular(pattern) ? t('line.circularVia', { place }) : t('line.towards', { place }),
    };
  });
  return <Segments options={options} value={choice.direction} onChange={choice.setDirection} />;
};

export default DirectionToggle;
