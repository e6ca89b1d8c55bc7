import { useResourcesById } from './cache/useResource';
import { tripNotes } from './resources';
import { isInDoubtWithoutNotes, isUntimed, noteOn } from '../transit/tripNotes';

// The app's own cautions, shown where the operator's note would be.
const UNCONFIRMED = { caution: 'unconfirmed' };
const UNTIMED = { caution: 'untimed' };

/** Fetches some routes' notes in the background, and gives `(trip, day) => note`. */
export const useTripNotes = (network, routeIds) => {
  const notesByRoute = useResourcesById([...new Set(routeIds)], tripNotes);
  return (trip, day) => {
    if (isUntimed(trip)) return UNTIMED;
    if (notesByRoute[trip.pattern.route.id]) return noteOn(network, notesByRoute, trip, day);
    return isInDoubtWithoutNotes(network, trip, day) ? UNCONFIRMED : undefined;
  };
};
