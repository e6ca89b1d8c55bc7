import { useState } from 'react';

import { dotted } from '../../../i18n/joinParts';
import { useText } from '../../../i18n/useText';
import DeleteDialog from '../../shared/DeleteDialog';
import ListRow from '../../shared/ListRow';
import Panel from '../../shared/Panel';
import PillButton from '../../shared/PillButton';
import RowWithAction from '../../shared/RowWithAction';
import SectionHeading from '../../shared/SectionHeading';

const ReadHistory = ({ reads, onDelete, onDeleteAll }) => {
  const { t, format } = useText();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <SectionHeading title={t('card.history')}>
        <PillButton look="text" label={t('card.deleteAll')} onPress={() => setIsConfirming(true)} />
      </SectionHeading>
      <Panel>
        {reads.map(({ id, balanceEur, maskedNumber, readAt }) => {
          const when = format.dateAndTime(Date.parse(readAt));
          return (
            <RowWithAction
              key={id}
              icon="delete-outline"
              label={t('card.deleteOne', { when })}
              onPress={() => onDelete(id)}>
              <ListRow title={format.price(balanceEur)} details={[dotted(maskedNumber, when)]} />
            </RowWithAction>
          );
        })}
      </Panel>
      {isConfirming && (
        <DeleteDialog
          title={t('card.deleteAllTitle')}
          body={t('card.deleteAllBody')}
          onConfirm={onDeleteAll}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};

export default ReadHistory;
