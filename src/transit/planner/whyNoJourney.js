import { laneOf } from './lanes';
import { openSearch, searchWindow } from './openSearch';
import { searchRounds } from './searchRounds';
import { isPublishedOn, serviceDayAt } from '../calendar';
import { wallClockAt } from '../madridTime';

/** The best timetable that any pattern could have: a run every minute, which takes no time. */
const idealRuns = (network, { from, until }) => {
  const mostStops = network.patterns.reduce((most, { stops }) => Math.max(most, stops.length), 0);
  return Array.from({ length: until - from + 1 }, (_, minute) => ({
    times: new Array(mostStops).fill(from + minute),
  }));
};

/**
 * Why `planTrip` found no journey:
 *
 *   'unpublished':  there could be one on lines whose timetable does not cover the date
 *   'notThatDay':   lines connect the ends, but not within a day of the chosen time
 *   'noConnection': no timetable would connect them
 */
export const whyNoJourney = (network, request) => {
  const { forward } = openSearch(network, request);
  const runs = idealRuns(network, forward);
  const connectsWithIdeal = (isIdeal) => {
    const lanesOf = (pattern) =>
      isIdeal(pattern.line) ? [laneOf(pattern, runs)] : forward.lanesOf(pattern);
    return searchRounds(network, { ...forward, lanesOf }) !== null;
  };

  const days = [
    serviceDayAt(network, request.time),
    wallClockAt(searchWindow(request).closesAt).day,
  ];
  const isUnpublished = (line) => days.some((day) => !isPublishedOn(line, day));
  if (connectsWithIdeal(isUnpublished)) return 'unpublished';
  return connectsWithIdeal(() => true) ? 'notThatDay' : 'noConnection';
};
