import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { instantAt, wallClockAt } from './madridTime';
import { tripsOn } from './runningTrips';

export const byTime = (a, b) => a.time - b.time;

export const minutesUntil = (time, now) =>
  differenceInMinutes(time, now, { roundingMethod: 'ceil' });

/** Everything that leaves a stop on one service day, in order. */
export const departuresOn = (network, stop, day) => {
  const departures = [];
  for (const { pattern, position } of stop.calls) {
    if (!pattern.canBoard[position]) continue;
    for (const trip of tripsOn(network, pattern, day)) {
      const time = instantAt(day, trip.minutes[position]);
      departures.push({ time, line: pattern.line, trip, position, day, realtime: false });
    }
  }
  return departures.sort(byTime);
};

/** Departures from the instant `from` up to, but not including, the instant `until`. */
export const departuresBetween = (network, stop, from, until) => {
  const departures = [];
  // Yesterday's timetable reaches past midnight.
  for (let day = wallClockAt(from).day - 1; day <= wallClockAt(until).day; day++) {
    departures.push(...departuresOn(network, stop, day));
  }
  return departures.filter(({ time }) => time >= from && time < until).sort(byTime);
};
