import { fallsOn, isHoliday, isPublishedOn } from './calendar';
import { DAY_MINUTES, FRIDAY, SATURDAY, weekdayOf } from './days';

export const isNightTrip = (trip) => trip.minutes[0] >= DAY_MINUTES;

export const nightRouteIds = (network) => [
  ...new Set(
    network.patterns.filter(({ trips }) => trips.some(isNightTrip)).map(({ route }) => route.id)
  ),
];

const saysTheSame = (a, b) => a?.text === b?.text && a?.isStepFree === b?.isStepFree;

/**
 * The operator's note on a trip on a service day, or undefined. `notesByRoute` holds rows of each
 * route's printed timetable, which name no trip: they are matched by direction, first time and days.
 */
export const noteOn = (network, notesByRoute, trip, day) => {
  const { route, direction } = trip.pattern;
  const rows = (notesByRoute[route.id] ?? []).filter(
    (row) =>
      row.start === trip.minutes[0] % DAY_MINUTES &&
      row.direction === direction &&
      isPublishedOn(row, day) &&
      fallsOn(network, row.days, day)
  );
  const endingAlike = rows.filter((row) => row.end === trip.minutes.at(-1) % DAY_MINUTES);
  const notes = (endingAlike.length > 0 ? endingAlike : rows).map((row) =>
    row.notes.find((note) => fallsOn(network, note.days, day))
  );
  return notes.every((note) => saysTheSame(note, notes[0])) ? notes[0] : undefined;
};

const isEve = (network, day) =>
  [FRIDAY, SATURDAY].includes(weekdayOf(day)) || isHoliday(network, day + 1);

/** The feed runs some night buses all week that their notes limit to the eves of days off. */
export const isInDoubtWithoutNotes = (network, trip, day) =>
  isNightTrip(trip) && !isEve(network, day);

export const isRuledOutByNote = (network, trip, day) =>
  isInDoubtWithoutNotes(network, trip, day) &&
  Boolean(noteOn(network, network.nightNotes, trip, day)?.eveNightsOnly);
