import { openSearch } from './openSearch';
import { MAX_RIDES, searchRounds } from './searchRounds';
import { MINUTE_MS } from '../days';

/** The earliest instant at which any journey that leaves at or after `time` arrives, or null. */
export const earliestArrival = (network, { origin, destination, time }) => {
  const found = searchRounds(network, openSearch(network, { origin, destination, time }).forward);
  return found && found.time * MINUTE_MS;
};

/**
 * Yields `{ depart, arrive, rides }` for each journey that no other beats on all three, nearest to
 * the chosen time first. Times are minutes since the epoch.
 *
 * A search away from the chosen time gives the soonest finish, and a search back from that finish
 * gives the last start that makes it. Starting a minute after that finds the next journey. Each
 * limit on rides has its own such series, so that a slower journey with fewer changes is found too.
 */
export function* bestTimes(network, { forward, backward }, arriveBy) {
  const [away, back] = arriveBy ? [backward, forward] : [forward, backward];
  const waiting = [];
  const findNext = (from, maxRides) => {
    const finish = searchRounds(network, { ...away, from }, maxRides);
    if (!finish) return;
    const start = searchRounds(network, { ...back, from: -finish.time, until: -from }, maxRides);
    waiting.push({ start: -start.time, finish: finish.time, rides: start.rides, maxRides });
  };

  for (let maxRides = 1; maxRides <= MAX_RIDES; maxRides++) findNext(away.from, maxRides);
  while (waiting.length > 0) {
    waiting.sort((a, b) => a.finish - b.finish || a.maxRides - b.maxRides);
    const { start, finish, rides, maxRides } = waiting.shift();
    const [depart, arrive] = arriveBy ? [-finish, -start] : [start, finish];
    // With a ride to spare, it is also in the series of a lower limit.
    if (rides === maxRides) yield { depart, arrive, rides };
    findNext(start + 1, maxRides);
  }
}
