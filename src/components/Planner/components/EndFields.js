import { useText } from '../../../i18n/useText';
import FieldRow from '../../shared/FieldRow';
import Panel from '../../shared/Panel';
import RowWithAction from '../../shared/RowWithAction';
import { placeName } from '../../shared/placeText';

const ICONS = { origin: 'record-circle-outline', destination: 'map-marker' };

const EndFields = ({ draft, onChoose, onSwap }) => {
  const { t } = useText();
  return (
    <Panel>
      <RowWithAction icon="swap-vertical" label={t('planner.swap')} onPress={onSwap}>
        {Object.entries(ICONS).map(([end, icon]) => (
          <FieldRow
            key={end}
            icon={icon}
            name={t(`planner.ends.${end}`)}
            value={draft[end] && placeName(draft[end], t)}
            placeholder={t('planner.choosePlace')}
            onPress={() => onChoose(end)}
          />
        ))}
      </RowWithAction>
    </Panel>
  );
};

export default EndFields;
