import { lanesFrom } from './lanes';
import { walksFromEnd, walksIn } from './walks';
import { MINUTE_MS } from '../days';
import { instantAt, wallClockAt } from '../madridTime';

/** A journey lies between the chosen time and the same clock time a day later, or a day before. */
export const searchWindow = ({ time, arriveBy }) => {
  const { day, minutes } = wallClockAt(time);
  return arriveBy
    ? { opensAt: instantAt(day - 1, minutes), closesAt: time }
    : { opensAt: time, closesAt: instantAt(day + 1, minutes) };
};

/**
 * A request as two searches of one shape. `forward` goes from the origin as time passes. `backward`
 * goes from the destination over the mirrored timetable, so its earliest arrival is the latest
 * departure. `from` and `until` are minutes since the epoch, both included, and negated backward.
 */
export const openSearch = (network, request) => {
  const { opensAt, closesAt } = searchWindow(request);
  const from = Math.ceil(opensAt / MINUTE_MS);
  const until = Math.floor(closesAt / MINUTE_MS);
  const lanes = lanesFrom(network, wallClockAt(opensAt).day);
  const walksFrom = walksIn(network);
  const originWalks = walksFromEnd(network, request.origin);
  const destinationWalks = walksFromEnd(network, request.destination);
  return {
    forward: {
      lanesOf: lanes.forward,
      walksFrom,
      startWalks: originWalks,
      finishWalks: destinationWalks,
      from,
      until,
    },
    backward: {
      lanesOf: lanes.backward,
      walksFrom,
      startWalks: destinationWalks,
      finishWalks: originWalks,
      from: -until,
      until: -from,
    },
  };
};
