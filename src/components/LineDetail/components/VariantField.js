import { dotted } from '../../../i18n/joinParts';
import { useText } from '../../../i18n/useText';
import { detourStop } from '../../../transit/lineRoutes';
import ChoiceField from '../../shared/ChoiceField';

const VariantField = ({ variants, chosen, onChoose }) => {
  const { t } = useText();
  const [main] = variants;
  const hasNamedRoutes = variants.some(({ route }) => route.name !== main.route.name);

  const options = variants.map((pattern) => {
    const ends = `${pattern.stops[0].name} – ${pattern.stops.at(-1).name}`;
    const detour = detourStop(pattern, main);
    return {
      key: String(pattern.index),
      pattern,
      title: hasNamedRoutes ? pattern.route.name : ends,
      details: [
        hasNamedRoutes ? ends : '',
        dotted(
          t('line.stopCount', { count: pattern.stops.length }),
          detour && t('line.via', { place: detour.name })
        ),
      ],
    };
  });

  return (
    <ChoiceField
      icon="source-branch"
      name={t('line.variant', { number: variants.indexOf(chosen) + 1, total: variants.length })}
      options={options}
      chosen={options[variants.indexOf(chosen)]}
      onChoose={({ pattern }) => onChoose(pattern)}
    />
  );
};

export default VariantField;
