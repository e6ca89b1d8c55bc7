// The search finds times, and many journeys can share them. This picks the easiest one. A search
// back from the arrival says how late the rider can be at each stop, which leaves few enough ways
// to follow them all. A "way" is a journey so far: `{ stop, time, cost, leg, before }`.
import { journeyOf, rideLeg, walkLeg } from './journeys';
import { firstRunIndex } from './lanes';
import { CHANGE_MINUTES, searchRounds } from './searchRounds';
import { remember } from '../remember';

// A way costs the metres that it walks. Time aboard adds a little, or a rider would be sent to the
// terminus and back to be spared crossing the road.
const COST_PER_MINUTE_ABOARD = 5;

const beats = (a, b) => a.time <= b.time && a.cost <= b.cost;

/** Drops a way when another gets to the same stop no later and at no more cost. */
const unbeaten = (ways) => {
  const waysByStop = new Map();
  for (const way of ways) {
    const rivals = remember(waysByStop, way.stop, () => []);
    if (rivals.some((rival) => beats(rival, way))) continue;
    waysByStop.set(way.stop, [...rivals.filter((rival) => !beats(way, rival)), way]);
  }
  return [...waysByStop.values()].flat();
};

/** `latest` comes from a backward search, so its times are negated. */
const isInTime = (latest, stop, time) => time <= -latest.times[stop.index];

const afterWalk = (way, walk, spareMinutes = 0) => ({
  stop: walk.to,
  time: way.time + walk.minutes + spareMinutes,
  cost: way.cost + walk.metres,
  leg: walk.from === walk.to ? null : walkLeg(walk, way.time),
  before: way,
});

const afterRide = (way, run, from, to) => ({
  stop: run.trip.pattern.stops[to],
  time: run.times[to],
  cost: way.cost + (run.times[to] - run.times[from]) * COST_PER_MINUTE_ABOARD,
  leg: rideLeg(run, from, to),
  before: way,
});

const walkOn = (way, walks, spareMinutes, latest) =>
  walks
    .filter(({ to, minutes }) => isInTime(latest, to, way.time + minutes + spareMinutes))
    .map((walk) => afterWalk(way, walk, spareMinutes));

const rideOn = (way, lanesOf, latest) => {
  const ways = [];
  for (const { pattern, position } of way.stop.calls) {
    if (!pattern.canBoard[position]) continue;
    for (const { stops, canAlight, runs } of lanesOf(pattern)) {
      const run = runs[firstRunIndex(runs, position, way.time)];
      if (!run || !isInTime(latest.boarding, way.stop, run.times[position])) continue;
      for (let to = position + 1; to < stops.length; to++) {
        if (canAlight[to] && isInTime(latest.alighting, stops[to], run.times[to])) {
          ways.push(afterRide(way, run, position, to));
        }
      }
    }
  }
  return ways;
};

const legsOf = (way) => (way ? [...legsOf(way.before), way.leg].filter(Boolean) : []);

/** The journey that walks least among those with times and rides that `bestTimes` gave. */
export const traceJourney = (network, { forward, backward }, { depart, arrive, rides }) => {
  const { lanesOf, walksFrom, startWalks, finishWalks } = forward;
  const { rounds } = searchRounds(network, { ...backward, from: -arrive, until: -depart }, rides);
  // Seen backwards, the last ride comes first and boarding is alighting.
  const latestByRide = rounds
    .map(({ ready, alighted }) => ({ boarding: alighted, alighting: ready }))
    .reverse();

  let ways = [{ time: depart, cost: 0 }];
  for (const latest of latestByRide) {
    const atStops = ways.flatMap((way) =>
      way.stop
        ? walkOn(way, walksFrom(way.stop), CHANGE_MINUTES, latest.boarding)
        : walkOn(way, startWalks, 0, latest.boarding)
    );
    ways = unbeaten(unbeaten(atStops).flatMap((way) => rideOn(way, lanesOf, latest)));
  }

  const finished = ways.map((way) => {
    const walk = finishWalks.find(({ to }) => to === way.stop);
    return afterWalk(way, { ...walk, from: walk.to, to: walk.from });
  });
  return journeyOf(legsOf(finished.reduce((a, b) => (b.cost < a.cost ? b : a))));
};
