import { MINUTE_MS } from './days';

export const ridesOf = ({ legs }) => legs.filter(({ kind }) => kind === 'ride');

/** How long a journey, leg or wait takes. */
export const minutesOf = ({ departAt, arriveAt }) => Math.round((arriveAt - departAt) / MINUTE_MS);

/** A journey's legs, with a 'wait' wherever one ends before the next starts. */
export const stepsOf = ({ legs }) =>
  legs.flatMap((leg, index) => {
    const readyAt = legs[index - 1]?.arriveAt ?? leg.departAt;
    return readyAt < leg.departAt
      ? [{ kind: 'wait', departAt: readyAt, arriveAt: leg.departAt }, leg]
      : [leg];
  });
