import { useState } from 'react';
import { ScrollView } from 'react-native';
import { TextInput } from 'react-native-paper';

import { useText } from '../../../i18n/useText';
import layout from '../../../styles/layout';
import { codeOf, toggled } from '../../../transit/lines';
import ChoiceRow from '../../shared/ChoiceRow';
import DialogFrame from '../../shared/DialogFrame';
import PillButton from '../../shared/PillButton';
import SectionHeading from '../../shared/SectionHeading';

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
        {/* Uncontrolled: a portal redraws a frame late, which would make the cursor jump. */}
        <TextInput
          mode="outlined"
          label={t('favourites.nickname')}
          aria-label={t('favourites.nickname')}
          placeholder={t('favourites.nicknameHint')}
          defaultValue={favourite.nickname ?? ''}
          onChangeText={setNickname}
          maxLength={40}
          style={layout.gutter}
        />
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
