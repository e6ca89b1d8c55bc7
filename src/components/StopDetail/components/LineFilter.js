import { useText } from '../../../i18n/useText';
import ChipRow from '../../shared/ChipRow';
import PillButton from '../../shared/PillButton';
import { toggled } from '../../shared/toggled';

const LineFilter = ({ lines, lineIds, onChange }) => {
  const { t } = useText();
  return (
    <ChipRow>
      <PillButton
        label={t('stop.allLines')}
        isSelected={lineIds.length === 0}
        onPress={() => onChange([])}
      />
      {lines.map(({ id, code }) => (
        <PillButton
          key={id}
          label={code}
          spokenLabel={t('stop.filterBy', { code })}
          isSelected={lineIds.includes(id)}
          onPress={() => onChange(toggled(lineIds, id))}
        />
      ))}
    </ChipRow>
  );
};

export default LineFilter;
