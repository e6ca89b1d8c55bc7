import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { dotted, spoken } from '../../../i18n/joinParts';
import { useText } from '../../../i18n/useText';
import layout from '../../../styles/layout';
import spacing from '../../../styles/spacing';
import { minutesTaken, ridesOf } from '../../../transit/planner/journeys';
import IconText from '../../shared/IconText';
import JourneyTimes, { spokenTimes } from '../../shared/JourneyTimes';
import LineBadge from '../../shared/LineBadge';
import Panel from '../../shared/Panel';
import Row from '../../shared/Row';
import TripNote, { spokenNote } from '../../shared/TripNote';
import { fareText } from '../../shared/fareText';

const codeOfRide = ({ trip }) => trip.pattern.line.code;

const JourneyCard = ({ journey, today, factsOf, onPress }) => {
  const text = useText();
  const { t, format } = text;
  const rides = ridesOf(journey);
  const stops = `${rides[0].from.name} – ${rides.at(-1).to.name}`;
  const priceOf = (ride) => fareText(factsOf(ride).fare, text);

  const spokenLegs = journey.legs.map((leg) =>
    leg.kind === 'walk'
      ? t('journey.walk', { distance: format.distance(leg.metres) })
      : spoken(
          t('line.title', { code: codeOfRide(leg) }),
          priceOf(leg),
          spokenNote(factsOf(leg).note, t)
        )
  );

  return (
    <Panel>
      <Row
        label={spoken(spokenTimes(journey, today, text), ...spokenLegs, stops)}
        onPress={onPress}
        style={styles.card}>
        <JourneyTimes journey={journey} today={today} />
        <View style={layout.wrap}>
          {journey.legs.map((leg, index) => (
            <Fragment key={index}>
              {index > 0 && <IconText icon="chevron-right" />}
              {leg.kind === 'walk' ? (
                <IconText icon="walk">{format.duration(minutesTaken(leg))}</IconText>
              ) : (
                <LineBadge code={codeOfRide(leg)} />
              )}
            </Fragment>
          ))}
        </View>
        <Text variant="bodyMedium">{stops}</Text>
        {rides
          .filter((ride) => priceOf(ride) || factsOf(ride).note)
          .map((ride, index) => (
            <View key={index} style={layout.wrap}>
              {priceOf(ride) !== '' && (
                <IconText icon="ticket-outline">
                  {dotted(rides.length > 1 && codeOfRide(ride), priceOf(ride))}
                </IconText>
              )}
              <TripNote note={factsOf(ride).note} />
            </View>
          ))}
      </Row>
    </Panel>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'column',
    alignItems: 'stretch',
    gap: spacing.tiny,
    paddingVertical: spacing.medium,
  },
});

export default JourneyCard;
