import { dotted } from '../../i18n/joinParts';
import { wallClockAt } from '../../transit/madridTime';
import { spokenNote } from '../shared/TripNote';

/** A journey as a message to share. */
export const journeyAsText = (journey, { originName, destinationName, factsOf }, { t, format }) => {
  const linesOfLeg = (leg) => {
    if (leg.kind === 'walk') {
      const walk = t('journey.walkTo', {
        distance: format.distance(leg.metres),
        place: leg.to.name ?? destinationName,
      });
      return [`${format.time(leg.departAt)} ${walk}`];
    }
    const { destination, note } = factsOf(leg);
    const bus = t('departure.spoken', { code: leg.trip.pattern.line.code, destination });
    return [
      dotted(`${format.time(leg.departAt)} ${leg.from.name}`, bus, spokenNote(note, t)),
      `${format.time(leg.arriveAt)} ${leg.to.name}`,
    ];
  };

  return [
    `${originName} – ${destinationName}, ${format.weekdayAndDate(wallClockAt(journey.departAt).day)}`,
    ...journey.legs.flatMap(linesOfLeg),
    t('journey.sharedArrival', { time: format.time(journey.arriveAt) }),
  ].join('\n');
};
