import ListRow from './ListRow';

const ICONS = {
  radio: ['radiobox-blank', 'radiobox-marked'],
  checkbox: ['checkbox-blank-outline', 'checkbox-marked'],
};

const ChoiceRow = ({ role = 'radio', isChosen, ...rowProps }) => (
  <ListRow role={role} aria-checked={isChosen} icon={ICONS[role][Number(isChosen)]} {...rowProps} />
);

export default ChoiceRow;
