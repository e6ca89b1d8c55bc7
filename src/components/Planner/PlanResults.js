import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';

import JourneyCard from './components/JourneyCard';
import { useText } from '../../i18n/useText';
import { useTrip } from '../../state/trip/TripContext';
import { useRideFacts } from '../../state/trip/useRideFacts';
import { useToday } from '../../state/useNow';
import layout from '../../styles/layout';
import LineNotices from '../connected/LineNotices';
import Callout from '../shared/Callout';
import Footnote from '../shared/Footnote';
import ListRow from '../shared/ListRow';
import Message from '../shared/Message';
import SectionHeading from '../shared/SectionHeading';
import UnpublishedLines from '../shared/UnpublishedLines';

const PlanResults = ({ plan }) => {
  const { direct, indirect, walk, unpublishedLines, whyEmpty } = plan;
  const { t, format } = useText();
  const navigation = useNavigation();
  const { setOpenJourney } = useTrip();
  const today = useToday();
  const journeys = [...direct, ...indirect];
  const { factsOf, routeIds, hasFares } = useRideFacts(journeys);

  const open = (journey) => {
    setOpenJourney(journey);
    navigation.navigate('Journey');
  };
  const renderSection = (title, some) => (
    <>
      <SectionHeading title={title} />
      <View style={layout.controls}>
        {some.map((journey, index) => (
          <JourneyCard
            key={index}
            journey={journey}
            today={today}
            factsOf={factsOf}
            onPress={() => open(journey)}
          />
        ))}
      </View>
    </>
  );

  return (
    <>
      <View style={layout.controls}>
        {walk && (
          <Callout
            icon="walk"
            text={t('planner.walkable', {
              distance: format.distance(walk.metres),
              duration: format.duration(walk.minutes),
            })}
          />
        )}
        <UnpublishedLines lines={unpublishedLines} />
        {direct.length === 0 && !whyEmpty && (
          <ListRow icon="information-outline" title={t('planner.noDirect')} />
        )}
        {journeys.length > 0 && <LineNotices routeIds={routeIds} at={journeys[0].departAt} />}
      </View>
      {whyEmpty && (
        <Message
          icon="map-marker-question-outline"
          title={t('planner.noDirect')}
          body={t(`planner.whyEmpty.${whyEmpty}`)}
        />
      )}
      {direct.length > 0 && renderSection(t('planner.direct'), direct)}
      {indirect.length > 0 && renderSection(t('planner.indirect'), indirect)}
      {hasFares && <Footnote>{t('fares.perRide')}</Footnote>}
    </>
  );
};

export default memo(PlanResults);
