import { ScrollView, View } from 'react-native';

import JourneyMap from './JourneyMap';
import RideStep from './components/RideStep';
import { journeyAsText } from './journeyAsText';
import { useText } from '../../i18n/useText';
import { useServices } from '../../state/ServicesContext';
import { useNetwork } from '../../state/network/NetworkContext';
import { useTrip } from '../../state/trip/TripContext';
import { useRideFacts } from '../../state/trip/useRideFacts';
import { useToday } from '../../state/useNow';
import layout from '../../styles/layout';
import { minutesTaken, stepsOf } from '../../transit/planner/journeys';
import LineNotices from '../connected/LineNotices';
import StatusBanner from '../connected/StatusBanner';
import { useOpenStop } from '../connected/useOpeners';
import Footnote from '../shared/Footnote';
import HeaderPill from '../shared/HeaderPill';
import IconAction from '../shared/IconAction';
import JourneyTimes from '../shared/JourneyTimes';
import ListRow from '../shared/ListRow';
import MutedText from '../shared/MutedText';
import Screen from '../shared/Screen';
import { placeName } from '../shared/placeText';

const Journey = ({ navigation }) => {
  const text = useText();
  const { t, format } = text;
  const { system } = useServices();
  const { placeOf, timetable } = useNetwork();
  const { draft, openJourney: journey } = useTrip();
  const today = useToday();
  const openStop = useOpenStop();
  const { factsOf, routeIds, hasFares } = useRideFacts([journey]);
  const [originName, destinationName] = [draft.origin, draft.destination].map((place) =>
    placeName(place, t)
  );

  const share = () =>
    system.share(journeyAsText(journey, { originName, destinationName, factsOf }, text));

  const openLine = ({ line, direction }) =>
    navigation.navigate('LineDetail', { lineId: line.id, direction });

  const renderStep = (step, index) => {
    const duration = format.duration(minutesTaken(step));
    if (step.kind === 'ride') {
      return (
        <RideStep
          key={index}
          ride={step}
          {...factsOf(step)}
          placeOf={placeOf}
          onStopPress={openStop}
          onLinePress={openLine}
        />
      );
    }
    if (step.kind === 'wait')
      return <ListRow key={index} icon="timer-sand" title={t('journey.wait')} value={duration} />;
    return (
      <ListRow
        key={index}
        icon="walk"
        title={t('journey.walk', { distance: format.distance(step.metres) })}
        details={[t('line.towards', { place: step.to.name ?? destinationName })]}
        value={duration}
      />
    );
  };

  return (
    <Screen>
      <HeaderPill title={t('journey.title')} onBack={navigation.goBack}>
        <IconAction icon="share-variant-outline" label={t('journey.share')} onPress={share} />
      </HeaderPill>
      <ScrollView contentContainerStyle={[layout.page, layout.controls]}>
        <StatusBanner sources={[timetable]} />
        <View accessible style={layout.gutter}>
          <JourneyTimes journey={journey} today={today} />
          <MutedText>{`${originName} – ${destinationName}`}</MutedText>
        </View>
        <JourneyMap journey={journey} />
        <LineNotices routeIds={routeIds} at={journey.departAt} />
        <View>{stepsOf(journey).map(renderStep)}</View>
        {hasFares && <Footnote>{t('fares.perRide')}</Footnote>}
      </ScrollView>
    </Screen>
  );
};

export default Journey;
