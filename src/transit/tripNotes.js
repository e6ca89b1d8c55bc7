import { fallsOn, isHoliday, isPublishedOn } from './calendar';
import { DAY_MINUTES, FRIDAY, SATURDAY, weekdayOf } from './days';
import { findConsortium } from '../data/findConsortium';

// The first of a weekend's night buses can leave before midnight.
const NIGHT_STARTS = 23 * 60;

const isNightTrip = (trip) => trip.minutes[0] > NIGHT_STARTS;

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

export const limitsSomeNights = (rows) =>
  rows.some(({ notes }) => notes.some((note) => note.eveNightsOnly));

/** Some trips are published with their starting time at every stop. */
export const isUntimed = ({ minutes }) => minutes.length > 2 && minutes[0] === minutes.at(-1);

/** Where the feed is known to overstate them, a midweek night bus is in doubt until its notes arrive. */
export const isInDoubtWithoutNotes = (network, trip, day) =>
  findConsortium(network.consortiumId).feedOverstatesNights &&
  trip.minutes[0] >= DAY_MINUTES &&
  !isEve(network, day);

/** The feed runs some night buses all week that their notes limit to the eves of days off. */
export const isRuledOutByNote = (network, trip, day) =>
  trip.pattern.route.id in network.nightNotes &&
  !isEve(network, day) &&
  Boolean(noteOn(network, network.nightNotes, trip, day)?.eveNightsOnly);
