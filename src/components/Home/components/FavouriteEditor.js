import { useState } from 'react';
import { ScrollView } from 'react-native';

import NicknameField from './NicknameField';
import { useText } from '../../../i18n/useText';
import { codeOf } from '../../../transit/lines';
import ChoiceRow from '../../shared/ChoiceRow';
import DialogFrame from '../../shared/DialogFrame';
import PillButton from '../../shared/PillButton';
import SectionHeading from '../../shared/SectionHeading';
import { toggled } from '../../shared/toggled';

const FavouriteEditor = ({ favourite, lines, onSave, onRemove }) => {
  const { t } = useText();
  const [nickname, setNickname] = useState(favourite.nickname ?? '');
  const [lineIds, setLineIds] = useState(favourite.lineIds ?? []);
  // A chosen line that no longer calls here stays on offer, so that it can be unticked.
  const offeredIds = [...new Set([...lines.map(({ id }) => id), ...(favourite.lineIds ?? [])])];
  // Closing the dialog in any way saves, so typed text is never lost.
  const save = () => onSave({ nickname: nickname.trim().replace(/\s+/g, ' '), lineIds });

  const actions = (
    <>
      <PillButton look="text" label={t('favourites.remove')} onPress={onRemove} />
      <PillButton look="filled" label={t('common.save')} onPress={save} />
    </>
  );

  return (
    <DialogFrame title={favourite.name} onDismiss={save} actions={actions}>
      <ScrollView keyboardShouldPersistTaps="handled">
        <NicknameField firstValue={nickname} onChange={setNickname} />
        {offeredIds.length > 0 && (
          <SectionHeading title={t('tabs.lines')} detail={t('favourites.linesHint')} />
        )}
        {offeredIds.map((id) => (
          <ChoiceRow
            key={id}
            role="checkbox"
            title={codeOf(id)}
            details={[lines.find((line) => line.id === id)?.name]}
            isChosen={lineIds.includes(id)}
            onPress={() => setLineIds((chosen) => toggled(chosen, id))}
          />
        ))}
      </ScrollView>
    </DialogFrame>
  );
};

export default FavouriteEditor;
