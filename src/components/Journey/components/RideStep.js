import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { dotted, spoken } from '../../../i18n/joinParts';
import { useText } from '../../../i18n/useText';
import layout from '../../../styles/layout';
import { lineColor } from '../../../styles/lineColors';
import sizes from '../../../styles/sizes';
import spacing from '../../../styles/spacing';
import { instantAt } from '../../../transit/madridTime';
import { minutesTaken } from '../../../transit/planner/journeys';
import IconText from '../../shared/IconText';
import LineBadge from '../../shared/LineBadge';
import Panel from '../../shared/Panel';
import RailRow, { Rail } from '../../shared/RailRow';
import Row from '../../shared/Row';
import TripNote, { spokenNote } from '../../shared/TripNote';
import { fareText } from '../../shared/fareText';

/** One ride: where to get on, the line, the stops on the way (folded at first) and where to get off. */
const RideStep = ({ ride, destination, fare, note, placeOf, onStopPress, onLinePress }) => {
  const text = useText();
  const { t, format } = text;
  const [isOpen, setIsOpen] = useState(false);
  const { trip, day, fromPosition, toPosition } = ride;
  const { code } = trip.pattern.line;
  const color = lineColor(code);
  const price = fareText(fare, text);
  const length = dotted(
    t('line.stopCount', { count: toPosition - fromPosition }),
    format.duration(minutesTaken(ride))
  );

  const stopRows = trip.pattern.stops
    .slice(fromPosition, toPosition + 1)
    .map((stop, offset) => (
      <RailRow
        key={offset}
        color={color}
        isFirst={offset === 0}
        isLast={fromPosition + offset === toPosition}
        name={stop.name}
        detail={placeOf(stop).town}
        time={format.time(instantAt(day, trip.minutes[fromPosition + offset]))}
        onPress={() => onStopPress(stop.id)}
      />
    ));
  const onTheWay = stopRows.slice(1, -1);

  return (
    <Panel style={styles.ride}>
      {stopRows[0]}
      <Row
        label={spoken(t('departure.spoken', { code, destination }), price, spokenNote(note, t))}
        onPress={() => onLinePress(trip.pattern)}
        style={styles.onRail}>
        <Rail color={color} />
        <View style={[layout.fill, styles.line]}>
          <View style={layout.row}>
            <LineBadge code={code} />
            <Text variant="bodyMedium" style={layout.fill}>
              {t('line.towards', { place: destination })}
            </Text>
          </View>
          <View style={layout.wrap}>
            {price !== '' && <IconText icon="ticket-outline">{price}</IconText>}
            <TripNote note={note} />
          </View>
        </View>
      </Row>
      {onTheWay.length > 0 && (
        <Row
          label={length}
          aria-expanded={isOpen}
          onPress={() => setIsOpen(!isOpen)}
          style={styles.onRail}>
          <Rail color={color} />
          <IconText icon={isOpen ? 'chevron-up' : 'chevron-down'}>{length}</IconText>
        </Row>
      )}
      {isOpen && onTheWay}
      {stopRows.at(-1)}
    </Panel>
  );
};

const styles = StyleSheet.create({
  ride: { paddingVertical: spacing.tiny },
  onRail: { minHeight: sizes.target, paddingVertical: 0 },
  line: { gap: spacing.tiny, paddingVertical: spacing.small },
});

export default RideStep;
