import { groupLines } from './groupLines';
import { groupPatterns } from './groupPatterns';
import { openFeed } from './openFeed';
import { readRoutes } from './readRoutes';
import { readServices } from './readServices';
import { readStops } from './readStops';
import { readCalls, readTrips } from './readTrips';
import PortalError from '../PortalError';

// Every report can redraw the screen, on the thread that the import needs.
const byWholePercent = (onProgress) => {
  let reported = 0;
  return (fraction) => {
    const percent = Math.floor(fraction * 100);
    if (percent > reported) onProgress?.(percent / 100);
    reported = percent;
  };
};

/**
 * One consortium's timetable, in the stored form that `openNetwork` takes, from the zipped GTFS
 * feed. It rejects with a PortalError, or with the signal's reason once that is aborted.
 */
export const importTimetable = async (zipBytes, consortiumId, { signal, onProgress } = {}) => {
  const feed = await openFeed(zipBytes, consortiumId, signal);
  const { stops, stopIndexes } = await readStops(feed);
  const { routes, routeIndexes } = await readRoutes(feed);
  const { services, serviceIndexes, localHolidays } = await readServices(feed);
  const tripById = await readTrips(feed, routeIndexes, serviceIndexes);
  // The calls are most of the work, so their progress stands for the whole.
  await readCalls(feed, tripById, stopIndexes, byWholePercent(onProgress));

  const patterns = await groupPatterns(tripById.values(), feed.pace);
  if (patterns.length === 0) {
    throw new PortalError('empty', `The feed has no trips for consortium ${consortiumId}`);
  }
  return {
    consortiumId,
    stops,
    ...groupLines(routes, patterns),
    services,
    localHolidays,
    patterns,
  };
};
