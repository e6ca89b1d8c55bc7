import { useResourcesById } from './cache/useResource';
import { tripNotes } from './resources';
import { isInDoubtWithoutNotes, noteOn } from '../transit/tripNotes';

const UNCONFIRMED = { isUnconfirmed: true };

/** Fetches some routes' notes in the background, and gives `(trip, day) => note`. */
export const useTripNotes = (network, routeIds) => {
  const notesByRoute = useResourcesById([...new Set(routeIds)], tripNotes);
  return (trip, day) => {
    if (notesByRoute[trip.pattern.route.id]) return noteOn(network, notesByRoute, trip, day);
    return isInDoubtWithoutNotes(network, trip, day) ? UNCONFIRMED : undefined;
  };
};
