// A journey can be unbeaten on paper and still be one that nobody would choose.
import { changesOf, metresWalked, minutesTaken } from './journeys';
import { MAX_WALK_METRES } from './walks';
import { MINUTE_MS } from '../days';

// The minutes that a rider would give up to be spared a change, a walk and each kilometre of it.
const MINUTES_PER_CHANGE = 5;
const MINUTES_PER_WALK = 2;
const MINUTES_PER_KILOMETRE = 5;

// A long wait between buses is avoided when that saves an hour, plus four times the time it loses.
const LONG_WAIT_MINUTES = 60;
const SAVED_PER_MINUTE_LOST = 4;

const effortOf = (journey) =>
  changesOf(journey) * MINUTES_PER_CHANGE +
  journey.legs.filter(({ kind }) => kind === 'walk').length * MINUTES_PER_WALK +
  (metresWalked(journey) / 1000) * MINUTES_PER_KILOMETRE;

/** What taking `other` instead costs, in leaving earlier and in arriving later. */
const minutesLost = (journey, other) =>
  (Math.max(0, journey.departAt - other.departAt) +
    Math.max(0, other.arriveAt - journey.arriveAt)) /
  MINUTE_MS;

/** Whether `other` is so much easier, or so much shorter, that it is worth the time it loses. */
export const isOutdoneBy = (journey, other) => {
  const lost = minutesLost(journey, other);
  return (
    effortOf(journey) - effortOf(other) > lost ||
    minutesTaken(journey) - minutesTaken(other) > LONG_WAIT_MINUTES + lost * SAVED_PER_MINUTE_LOST
  );
};

/** Whether going the whole way on foot is less walking or, within walking range, no slower. */
export const isOutdoneByWalk = (journey, walk) =>
  walk.metres <= metresWalked(journey) ||
  (walk.metres <= MAX_WALK_METRES && walk.minutes <= minutesTaken(journey));
