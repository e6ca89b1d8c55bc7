import { useText } from '../../i18n/useText';
import { useCacheActions } from '../../state/cache/useCacheActions';
import { useIsOnline } from '../../state/useIsOnline';
import { useNow } from '../../state/useNow';
import Callout from '../shared/Callout';
import { errorText } from '../shared/errorText';

/**
 * Says when the data on screen is not straight from the portal, and how old it is. `sources` are what
 * the screen cannot do without, so DataGate speaks for them until they have data; `extras` add to it.
 */
const StatusBanner = ({ sources = [], extras = [] }) => {
  const { t, format } = useText();
  const { refresh } = useCacheActions();
  const isOnline = useIsOnline();
  const now = useNow();
  if (sources.some(({ data }) => data === undefined)) return null;

  const all = [...sources, ...extras];
  const failed = all.filter(({ error }) => error);
  const unsaved = all.filter(({ isUnsaved }) => isUnsaved);
  const retrying = (some) => ({
    label: t('common.retry'),
    onPress: () => some.forEach(({ retry }) => retry()),
  });
  const withAge = (problem, some) => {
    const oldest = Math.min(...some.map(({ fetchedAt }) => fetchedAt ?? Infinity));
    return `${problem} ${oldest === Infinity ? t('status.incomplete') : t('status.age', { age: format.age(oldest, now) })}`;
  };

  if (!isOnline) {
    return (
      <Callout
        icon="cloud-off-outline"
        text={withAge(t('status.offline'), all)}
        action={{ label: t('common.retry'), onPress: refresh }}
      />
    );
  }
  if (failed.length > 0) {
    const problem = errorText(failed[0].error, t);
    return (
      <Callout
        icon="cloud-alert-outline"
        text={withAge(problem, failed)}
        action={retrying(failed)}
      />
    );
  }
  return (
    unsaved.length > 0 && (
      <Callout
        icon="content-save-alert-outline"
        text={t('status.unsaved')}
        action={retrying(unsaved)}
      />
    )
  );
};

export default StatusBanner;
