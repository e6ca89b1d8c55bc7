import { useState } from 'react';

import { useText } from '../../i18n/useText';
import { useServices } from '../../state/ServicesContext';
import { useSaved, useSavedStore } from '../../state/saved/useSaved';
import DialogFrame from '../shared/DialogFrame';
import PillButton from '../shared/PillButton';

const StorageAlert = ({ kind }) => {
  const { t } = useText();
  const { settleProblem } = useSavedStore(kind);
  const state = useSaved(kind);
  // Each later change makes a new state, so a problem that persists is told again.
  const [dismissed, setDismissed] = useState(null);
  if (!state.problem || state === dismissed) return null;

  const actions =
    state.problem === 'damaged' ? (
      <PillButton look="filled" label={t('common.ok')} onPress={settleProblem} />
    ) : (
      <>
        <PillButton look="text" label={t('common.close')} onPress={() => setDismissed(state)} />
        <PillButton look="filled" label={t('common.retry')} onPress={settleProblem} />
      </>
    );

  return (
    <DialogFrame
      title={t(`storage.titles.${state.problem}`, { what: t(`storage.kinds.${kind.name}`) })}
      body={t(`storage.bodies.${state.problem}`)}
      actions={actions}
    />
  );
};

/** Tells the rider when something of theirs could not be read or saved. */
const StorageAlerts = () =>
  [...useServices().savedStores.keys()].map((kind) => <StorageAlert key={kind.name} kind={kind} />);

export default StorageAlerts;
