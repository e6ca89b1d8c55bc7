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
import Message from '../shared/Message';
import SectionHeading from '../shared/SectionHeading';

const PlanResults = ({ plan }) => {
  const { direct, indirect, walk, whyEmpty } = plan;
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
  const cardsOf = (some) => (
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
        {!whyEmpty && <LineNotices routeIds={routeIds} at={journeys[0].departAt} />}
      </View>
      {whyEmpty ? (
        <Message
          icon="map-marker-question-outline"
          title={t('planner.noDirect')}
          body={t(`planner.whyEmpty.${whyEmpty}`)}
        />
      ) : (
        <SectionHeading title={direct.length > 0 ? t('planner.direct') : t('planner.noDirect')} />
      )}
      {direct.length > 0 && cardsOf(direct)}
      {indirect.length > 0 && <SectionHeading title={t('planner.indirect')} />}
      {cardsOf(indirect)}
      {hasFares && <Footnote>{t('fares.perRide')}</Footnote>}
    </>
  );
};

export default memo(PlanResults);
