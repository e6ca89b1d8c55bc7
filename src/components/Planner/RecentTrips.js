import { useText } from '../../i18n/useText';
import { useRecentTrips } from '../../state/saved/recentTrips';
import ListRow from '../shared/ListRow';
import Message from '../shared/Message';
import PillButton from '../shared/PillButton';
import SectionHeading from '../shared/SectionHeading';
import { placeName } from '../shared/placeText';

const RecentTrips = ({ onChoose }) => {
  const { t } = useText();
  const { trips, clear } = useRecentTrips();

  if (trips.length === 0)
    return (
      <Message
        icon="map-marker-path"
        title={t('planner.introTitle')}
        body={t('planner.introBody')}
      />
    );
  return (
    <>
      <SectionHeading title={t('planner.recent')}>
        <PillButton look="text" label={t('planner.clearRecent')} onPress={clear} />
      </SectionHeading>
      {trips.map(({ origin, destination }, index) => (
        <ListRow
          key={index}
          icon="history"
          title={placeName(origin, t)}
          details={[t('line.towards', { place: placeName(destination, t) })]}
          onPress={() => onChoose({ origin, destination })}
        />
      ))}
    </>
  );
};

export default RecentTrips;
