import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { instantAt, wallClockAt } from './madridTime';
import { tripsOn } from './runningTrips';
import { boardingCallsAt } from './stopLines';

export const byTime = (a, b) => a.time - b.time;

export const minutesUntil = (time, now) =>
  differenceInMinutes(time, now, { roundingMethod: 'ceil' });

/** Departures from the instant `from` up to, but not including, the instant `until`, in order. */
export const departuresBetween = (network, stop, from, until) => {
  const boardingCalls = boardingCallsAt(stop);
  const departures = [];
  // Yesterday's timetable reaches past midnight.
  for (let day = wallClockAt(from).day - 1; day <= wallClockAt(until).day; day++) {
    for (const { pattern, position } of boardingCalls) {
      for (const trip of tripsOn(network, pattern, day)) {
        const time = instantAt(day, trip.minutes[position]);
        if (time < from || time >= until) continue;
        departures.push({ time, line: pattern.line, trip, position, day, realtime: false });
      }
    }
  }
  return departures.sort(byTime);
};
