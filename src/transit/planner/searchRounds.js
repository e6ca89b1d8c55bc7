// The planner's method: a round-based search over stop patterns (RAPTOR). Each round adds one ride.
// It starts from the time at which the rider can be `ready` to board at each stop, and goes once
// along each pattern there to find the earliest time at which they can have `alighted` further on.
// Walks from the stops that improved give the next round its start.
//
// The search knows nothing of the direction of time: see openSearch.js.
import { firstRunIndex } from './lanes';

export const MAX_RIDES = 3;
export const CHANGE_MINUTES = 3;

const NEVER = 2 ** 30 - 1;

/** Each pattern that calls at any of the stops, once. Flags are much quicker than a Set. */
export const patternsAt = (network, stops) => {
  const isListed = new Uint8Array(network.patterns.length);
  const patterns = [];
  for (const stop of stops) {
    for (const { pattern } of stop.calls) {
      if (!isListed[pattern.index]) patterns.push(pattern);
      isListed[pattern.index] = 1;
    }
  }
  return patterns;
};

/** A time for each stop, by its index, with the stops whose time this round has improved. */
const carryOver = (before) => ({ before, times: before.slice(), improved: [] });

const improve = ({ before, times, improved }, stop, time) => {
  if (times[stop.index] === before[stop.index]) improved.push(stop);
  times[stop.index] = time;
};

const rideLane = ({ stops, canBoard, canAlight, runs }, ready, alighted, until) => {
  let aboard = runs.length;
  for (let position = 0; position < stops.length; position++) {
    const stop = stops[position];
    if (aboard < runs.length && canAlight[position]) {
      const time = runs[aboard].times[position];
      if (time <= until && time < alighted.times[stop.index]) improve(alighted, stop, time);
    }
    const readyAt = ready.times[stop.index];
    if (readyAt > until || !canBoard[position]) continue;
    const catchesEarlierRun = aboard > 0 && readyAt <= runs[aboard - 1].times[position];
    if (catchesEarlierRun) aboard = firstRunIndex(runs, position, readyAt);
  }
};

const takeWalks = (walks, setOffAt, ready) => {
  for (const { to, minutes } of walks) {
    if (setOffAt + minutes < ready.times[to.index]) improve(ready, to, setOffAt + minutes);
  }
};

/**
 * The earliest `time` at which a search reaches its finish, the fewest `rides` that get there then,
 * and the times that its `rounds` found at every stop. Null when there is no way.
 */
export const searchRounds = (network, search, maxRides = MAX_RIDES) => {
  const { lanesOf, walksFrom, startWalks, finishWalks } = search;
  const unreached = carryOver(new Int32Array(network.stops.length).fill(NEVER));
  const rounds = [];
  let previous = { ready: unreached, alighted: unreached };
  let best = null;

  for (let rides = 1; rides <= maxRides; rides++) {
    const ready = carryOver(previous.ready.times);
    if (rides === 1) takeWalks(startWalks, search.from, ready);
    for (const stop of previous.alighted.improved) {
      takeWalks(walksFrom(stop), previous.alighted.times[stop.index] + CHANGE_MINUTES, ready);
    }

    const alighted = carryOver(previous.alighted.times);
    const until = best?.time ?? search.until;
    // The last ride is of use only if it passes the finish.
    const stops = rides === maxRides ? finishWalks.map(({ to }) => to) : ready.improved;
    for (const pattern of patternsAt(network, stops)) {
      for (const lane of lanesOf(pattern)) rideLane(lane, ready, alighted, until);
    }

    previous = { ready, alighted };
    rounds.push(previous);
    const time = Math.min(
      ...finishWalks.map(({ to, minutes }) => alighted.times[to.index] + minutes)
    );
    if (best ? time < until : time <= until) best = { time, rides, rounds };
  }
  return best;
};
