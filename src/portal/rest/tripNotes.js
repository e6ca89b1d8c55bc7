import { fetchLineSchedule } from './lineSchedule';
import { DAY_MINUTES } from '../../transit/days';
import { foldText } from '../../transit/foldText';

// "Pervio" is the operator's own slip for "previo".
const EVE_NIGHTS_ONLY =
  /(^|solo .*)viernes sabados? y (previos?|pervios?|visperas?)( de| a)? festivos?|se realizara los viernes y sabados/;
// Only a whole sentence becomes the icon: "adaptado a PMR con protocolo" keeps its words.
const STEP_FREE = /(^|\. ?)(servicio )?adaptad[oa] a PMR(\. ?|$)/i;

const toNote = ({ words, days }) => ({
  days,
  text: words.replace(STEP_FREE, '$1').trim(),
  isStepFree: STEP_FREE.test(words),
  eveNightsOnly: EVE_NIGHTS_ONLY.test(foldText(words)),
});

const startOf = ({ direction, calls }) => `${direction} ${calls[0].minute}`;

/**
 * The rows of a route's printed timetable that carry notes. Rows without one are kept when they
 * start at the same time as one that does, so that a note is not pinned on the wrong bus.
 */
export const fetchTripNotes = async (portal, routeId) => {
  const trips = await fetchLineSchedule(portal, routeId);
  const notedStarts = new Set(trips.filter(({ remarks }) => remarks.length > 0).map(startOf));
  return trips
    .filter((trip) => notedStarts.has(startOf(trip)))
    .map(({ calls, remarks, ...when }) => ({
      ...when,
      start: calls[0].minute % DAY_MINUTES,
      end: calls.at(-1).minute % DAY_MINUTES,
      notes: remarks.map(toNote),
    }));
};
