// Journeys as the screens get them. The search's minutes become instants here.
import { MINUTE_MS } from '../days';

export const rideLeg = ({ trip, day, times }, fromPosition, toPosition) => ({
  kind: 'ride',
  trip,
  day,
  fromPosition,
  toPosition,
  from: trip.pattern.stops[fromPosition],
  to: trip.pattern.stops[toPosition],
  departAt: times[fromPosition] * MINUTE_MS,
  arriveAt: times[toPosition] * MINUTE_MS,
});

export const walkLeg = ({ from, to, metres, minutes }, time) => ({
  kind: 'walk',
  from,
  to,
  metres,
  departAt: time * MINUTE_MS,
  arriveAt: (time + minutes) * MINUTE_MS,
});

export const journeyOf = (legs) => ({
  departAt: legs[0].departAt,
  arriveAt: legs[legs.length - 1].arriveAt,
  legs,
});

export const ridesOf = ({ legs }) => legs.filter(({ kind }) => kind === 'ride');

export const changesOf = (journey) => ridesOf(journey).length - 1;

export const metresWalked = ({ legs }) => legs.reduce((sum, { metres = 0 }) => sum + metres, 0);

export const minutesTaken = ({ departAt, arriveAt }) => (arriveAt - departAt) / MINUTE_MS;

export const byArrival = (a, b) => a.arriveAt - b.arriveAt || b.departAt - a.departAt;

/** A journey's legs, with a 'wait' wherever one ends before the next starts. */
export const stepsOf = ({ legs }) =>
  legs.flatMap((leg, index) => {
    const readyAt = legs[index - 1]?.arriveAt ?? leg.departAt;
    return readyAt < leg.departAt
      ? [{ kind: 'wait', departAt: readyAt, arriveAt: leg.departAt }, leg]
      : [leg];
  });
