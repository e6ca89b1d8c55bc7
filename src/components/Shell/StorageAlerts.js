import { useState } from 'react';

import { useText } from '../../i18n/useText';
import { useServices } from '../../state/ServicesContext';
import { useSaved, useSavedStore } from '../../state/saved/useSaved';
import DialogFrame from '../shared/DialogFrame';
import PillButton from '../shared/PillButton';

/** The alert of the first kind that has a problem: iOS presents only one dialog at a time. */
const FirstAlert = ({ kinds: [kind, ...laterKinds] }) => {
  const { t } = useText();
  const { settleProblem } = useSavedStore(kind);
  const state = useSaved(kind);
  // Each later change makes a new state, so a problem that persists is told again.
  const [dismissed, setDismissed] = useState(null);
  if (!state.problem || state === dismissed)
    return laterKinds.length > 0 && <FirstAlert kinds={laterKinds} />;

  const canRetry = state.problem !== 'damaged';
  const dismiss = () => setDismissed(state);
  return (
    <DialogFrame
      title={t(`storage.titles.${state.problem}`, { what: t(`storage.kinds.${kind.name}`) })}
      body={t(`storage.bodies.${state.problem}`)}
      onDismiss={dismiss}
      actions={
        <>
          {canRetry && <PillButton look="text" label={t('common.close')} onPress={dismiss} />}
          <PillButton
            look="filled"
            label={canRetry ? t('common.retry') : t('common.ok')}
            onPress={settleProblem}
          />
        </>
      }
    />
  );
};

/** Tells the rider when something of theirs could not be read or saved. */
const StorageAlerts = () => <FirstAlert kinds={[...useServices().savedStores.keys()]} />;

export default StorageAlerts;
