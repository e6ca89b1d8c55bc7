import { useState } from 'react';

import { useText } from '../../i18n/useText';
import { useCacheActions } from '../../state/cache/useCacheActions';
import { useNetwork } from '../../state/network/NetworkContext';
import { useImportProgress } from '../../state/network/feedResources';
import { useNow } from '../../state/useNow';
import { publicationOf } from '../../transit/calendar';
import StatusBanner from '../connected/StatusBanner';
import DeleteDialog from '../shared/DeleteDialog';
import ListRow from '../shared/ListRow';
import Loading from '../shared/Loading';
import Panel from '../shared/Panel';
import SectionHeading from '../shared/SectionHeading';
import { useToast } from '../shared/ToastProvider';

const DataSettings = () => {
  const { t, format } = useText();
  const { network, timetable } = useNetwork();
  const { refreshAll, clear } = useCacheActions();
  const progress = useImportProgress();
  const showToast = useToast();
  const now = useNow();
  const [isConfirming, setIsConfirming] = useState(false);
  const { lastDay, unpublishedCount } = network ? publicationOf(network, now) : {};

  const clearCache = () =>
    clear().then(
      () => showToast(t('data.cleared')),
      () => showToast(t('data.clearFailed'), { label: t('common.retry'), onPress: clearCache })
    );

  return (
    <>
      <SectionHeading title={t('data.title')} />
      <StatusBanner extras={[timetable]} />
      <Panel>
        <ListRow
          icon="calendar-check-outline"
          title={
            network
              ? t('data.synced', { age: format.age(timetable.fetchedAt, now) })
              : t('data.notSynced')
          }
          details={[
            lastDay && t('data.publishedUntil', { date: format.date(lastDay) }),
            unpublishedCount > 0 && t('data.unpublished', { count: unpublishedCount }),
          ]}
        />
        {progress ? (
          <Loading progress={progress} />
        ) : (
          <ListRow
            icon="refresh"
            title={t('data.refresh')}
            details={[t('data.refreshHint')]}
            onPress={refreshAll}
          />
        )}
        <ListRow
          icon="broom"
          title={t('data.clear')}
          details={[t('data.clearHint')]}
          onPress={() => setIsConfirming(true)}
        />
      </Panel>
      {isConfirming && (
        <DeleteDialog
          title={t('data.clearTitle')}
          body={t('data.clearBody')}
          onConfirm={clearCache}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};

export default DataSettings;
