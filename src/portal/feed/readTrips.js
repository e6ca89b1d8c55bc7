import { readMinutes, readNumber } from './cells';
import { remember } from '../../transit/remember';

const TRIPS = {
  file: 'trips.txt',
  columns: ['route_id', 'service_id', 'trip_id', 'direction_id'],
  optionalColumns: ['shape_id'],
};
const STOP_TIMES = {
  file: 'stop_times.txt',
  columns: ['stop_id', 'trip_id', 'departure_time', 'stop_sequence'],
  optionalColumns: ['pickup_type', 'drop_off_type'],
};
const DIRECTION_BY_ID = new Map([
  ['0', 'outbound'],
  ['1', 'return'],
]);
const NOT_ALLOWED = '1';

/** A Map from trip id to `{ route, service, direction, shapeId, calls }`, with no calls yet. */
export const readTrips = async (feed, routeIndexes, serviceIndexes) => {
  const tripById = new Map();
  await feed.readTable(TRIPS, (routeId, serviceId, id, directionId, shapeId) => {
    const route = routeIndexes.get(routeId);
    const service = serviceIndexes.get(serviceId);
    const direction = DIRECTION_BY_ID.get(directionId);
    if (route === undefined || service === undefined || !direction) return false;
    tripById.set(id, { route, service, direction, shapeId, calls: [] });
    return true;
  });
  return tripById;
};

/** Gives each trip its calls, in the feed's order, which need not be the order of travel. */
export const readCalls = (feed, tripById, stopIndexes, onProgress) => {
  const minutesByTime = new Map();
  const takeRow = (stopId, tripId, time, stopSequence, pickup, dropOff) => {
    const trip = tripById.get(tripId);
    const stop = stopIndexes.get(stopId);
    const minute = remember(minutesByTime, time, readMinutes);
    const sequence = readNumber(stopSequence);
    if (!trip || stop === undefined || minute === null || sequence === null) return false;
    trip.calls.push({
      sequence,
      stop,
      minute,
      noBoarding: pickup === NOT_ALLOWED,
      noAlighting: dropOff === NOT_ALLOWED,
    });
    return true;
  };
  return feed.readTable(STOP_TIMES, takeRow, onProgress);
};
