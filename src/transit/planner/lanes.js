// The timetable in the form that the search reads.
//
// A "run" is a trip on one date: `{ trip, day, times }`. Its times are minutes since the epoch, so
// midnight and clock changes need no further thought. A "lane" is a pattern's stops with runs that
// never overtake each other, so the first run that a rider can catch is the best one.
import { MINUTE_MS, daysFrom } from '../days';
import { instantAt } from '../madridTime';
import { remember } from '../remember';
import { tripsOn } from '../runningTrips';

const timesOn = (day, minutes) => {
  const timeAt = (minute) => instantAt(day, minute) / MINUTE_MS;
  const shift = timeAt(minutes[0]) - minutes[0];
  const last = minutes[minutes.length - 1];
  const clocksChange = timeAt(last) !== shift + last;
  if (!clocksChange) return minutes.map((minute) => shift + minute);

  // A skipped 02:50 becomes 03:50, and the call at 03:10 cannot come before it.
  return minutes.map((_, position) => Math.max(...minutes.slice(0, position + 1).map(timeAt)));
};

const staysBehind = (run, ahead) => run.times.every((time, at) => time >= ahead.times[at]);

export const laneOf = ({ stops, canBoard, canAlight }, runs) => ({
  stops,
  canBoard,
  canAlight,
  runs,
});

const findLanes = (network, pattern, days) => {
  const runsOn = (day) =>
    tripsOn(network, pattern, day).map((trip) => ({
      trip,
      day,
      times: timesOn(day, trip.minutes),
    }));
  const lanes = [];
  for (const run of days.flatMap(runsOn).sort((a, b) => a.times[0] - b.times[0])) {
    const lane = lanes.find(({ runs }) => staysBehind(run, runs[runs.length - 1]));
    if (lane) lane.runs.push(run);
    else lanes.push(laneOf(pattern, [run]));
  }
  return lanes;
};

const reversed = (items) => items.slice().reverse();

/** A lane played backwards. Its times are negated, so that its earliest is the real latest. */
const mirror = ({ stops, canBoard, canAlight, runs }) => ({
  stops: reversed(stops),
  canBoard: reversed(canAlight),
  canAlight: reversed(canBoard),
  runs: runs
    .map(({ trip, day, times }) => ({ trip, day, times: times.map((time) => -time).reverse() }))
    .reverse(),
});

const openLanes = (network, day) => {
  // Yesterday's timetable reaches past midnight, and a search reaches into tomorrow.
  const days = daysFrom(day - 1, 3);
  const onDemand = (find) => {
    const known = new Map();
    return (pattern) => remember(known, pattern, find);
  };
  const forward = onDemand((pattern) => findLanes(network, pattern, days));
  const backward = onDemand((pattern) => forward(pattern).map(mirror));
  return { day, forward, backward };
};

// Only the last date searched is kept, so trying many dates does not fill the memory.
const lanesByNetwork = new WeakMap();

/** Gives a pattern's lanes, `forward` or `backward`, for journeys within 24 hours from `day`. */
export const lanesFrom = (network, day) => {
  if (lanesByNetwork.get(network)?.day !== day)
    lanesByNetwork.set(network, openLanes(network, day));
  return lanesByNetwork.get(network);
};

/** The index of the first run that leaves `position` at or after `time`, or `runs.length`. */
export const firstRunIndex = (runs, position, time) => {
  let low = 0;
  let high = runs.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (runs[middle].times[position] < time) low = middle + 1;
    else high = middle;
  }
  return low;
};
