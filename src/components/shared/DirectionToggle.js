import Segments from './Segments';
import { useText } from '../../i18n/useText';
import { destinationOf, isCircular } from '../../transit/destination';

/** Outbound and return, each with where it ends. A one-way line has a single segment. */
const DirectionToggle = ({ ways, direction, placeOf, onChange }) => {
  const { t } = useText();
  const options = ways.map((way) => {
    const [pattern] = way.variants;
    const place = destinationOf(pattern, 0, placeOf);
    return {
      value: way.direction,
      label: t(`directions.${way.direction}`),
      detail: isCircular(pattern) ? t('line.circularVia', { place }) : t('line.towards', { place }),
    };
  });
  return <Segments options={options} value={direction} onChange={onChange} />;
};

export default DirectionToggle;
