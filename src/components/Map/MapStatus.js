import { useText } from '../../i18n/useText';
import { useServices } from '../../state/ServicesContext';
import StatusBanner from '../connected/StatusBanner';
import Callout from '../shared/Callout';

/** What keeps the map from showing the rider or the current layer's pins. */
const MapStatus = ({ rider, source, isEmpty }) => {
  const { t } = useText();
  const { system } = useServices();
  const remedies = {
    denied: { label: t('location.allow'), onPress: rider.askPermission },
    blocked: { label: t('common.openSettings'), onPress: system.openSettings },
  };
  const remedy = remedies[rider.permission];

  return (
    <>
      {remedy && <Callout icon="crosshairs-off" text={t('location.denied')} action={remedy} />}
      {rider.position === null && (
        <Callout
          icon="crosshairs-question"
          text={t('location.notFound')}
          action={{ label: t('common.retry'), onPress: rider.findPosition }}
        />
      )}
      {!source.data && source.isFetching && (
        <Callout icon="cloud-download-outline" text={t('loading.wait')} />
      )}
      {isEmpty && <Callout icon="information-outline" text={t('map.empty')} />}
      <StatusBanner extras={[source]} />
    </>
  );
};

export default MapStatus;
