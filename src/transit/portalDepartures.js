// Which of the portal's own departures a board may add to the feed's.
import { isHoliday, isPublishedOn, serviceDayAt } from './calendar';
import { boardingCallsAt } from './stopLines';

/** Those of lines that the feed lacks or has not published. The portal ignores holidays, so none then. */
export const beyondFeed = (network, departures) =>
  departures.filter(({ line, routeId, time }) => {
    const day = serviceDayAt(network, time);
    const feedLine = network.routeById.get(routeId)?.line ?? network.lineById.get(line.id);
    return !isHoliday(network, day) && !(feedLine && isPublishedOn(feedLine, day));
  });

/**
 * The portal merges both sides of the road, so keep the directions that pick up at this stop.
 * `stopsByRoute` has the `{ outbound, return }` stops of routes that the feed lacks.
 */
export const leavingFrom = (stop, departures, stopsByRoute) =>
  departures.filter(({ routeId, direction }) => {
    const listedStops = stopsByRoute[routeId]?.[direction];
    if (listedStops) return listedStops.slice(0, -1).some(({ id }) => id === stop.id);
    return boardingCallsAt(stop).some(
      ({ pattern }) => pattern.route.id === routeId && pattern.direction === direction
    );
  });
