import { useText } from '../../../i18n/useText';
import ChoiceField from '../../shared/ChoiceField';
import Panel from '../../shared/Panel';

const StopField = ({ stops, chosen, placeOf, onChoose }) => {
  const { t } = useText();
  const options = stops.map((stop) => ({
    key: stop.id,
    title: stop.name,
    details: [placeOf(stop).town],
  }));
  return (
    <Panel>
      <ChoiceField
        icon="bus-stop"
        name={t('timetable.timesAt')}
        options={options}
        chosen={options[stops.indexOf(chosen)]}
        onChoose={({ key }) => onChoose(key)}
      />
    </Panel>
  );
};

export default StopField;
