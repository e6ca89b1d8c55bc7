// Puts a line that only REST has into the feed's stored format, so that screens treat both alike.
// REST gives stops without times and times without stops, hence one timetable for each.
import { fetchLineSchedule } from './rest/lineSchedule';
import { fetchLineShapes } from './rest/lineShapes';
import { fetchLineStops } from './rest/lineStops';
import { DIRECTIONS } from '../transit/lineRoutes';

const emptyTimetable = (consortiumId, { routeIds, ...line }) => ({
  consortiumId,
  stops: [],
  lines: [line],
  routes: routeIds.map((id) => ({ id, name: line.name, line: 0 })),
  services: [],
  localHolidays: [],
  patterns: [],
});

const indexOfStop = (timetable, stop) => {
  const index = timetable.stops.findIndex(({ id }) => id === stop.id);
  return index >= 0 ? index : timetable.stops.push(stop) - 1;
};

const addPattern = (timetable, { route, direction, stops, shapeId = null, trips = [] }) => {
  if (stops.length < 2) return;
  timetable.patterns.push({
    route,
    direction,
    shapeId,
    stops: stops.map((stop) => indexOfStop(timetable, stop)),
    noBoarding: [],
    noAlighting: [],
    trips,
  });
};

/** The line's stops and shapes, with no trips. */
export const fetchRoutesBeyondFeed = async (portal, line) => {
  const timetable = emptyTimetable(portal.consortiumId, line);
  const shapes = {};
  for (const [route, routeId] of line.routeIds.entries()) {
    const [stops, routeShapes] = await Promise.all([
      fetchLineStops(portal, routeId),
      fetchLineShapes(portal, routeId),
    ]);
    for (const direction of DIRECTIONS) {
      const shapeId = `${routeId} ${direction}`;
      shapes[shapeId] = routeShapes[direction];
      addPattern(timetable, { route, direction, shapeId, stops: stops[direction] });
    }
  }
  return { timetable, shapes };
};

/** The line's trips, with timing points standing in for stops. */
export const fetchTimetableBeyondFeed = async (portal, line) => {
  const timetable = emptyTimetable(portal.consortiumId, line);
  for (const [route, routeId] of line.routeIds.entries()) {
    const schedule = await fetchLineSchedule(portal, routeId);
    for (const { direction, firstDay, lastDay, days, calls } of schedule) {
      const service = timetable.services.push({ ...days, firstDay, lastDay, removedDays: [] }) - 1;
      addPattern(timetable, {
        route,
        direction,
        stops: calls.map(({ name }) => ({ id: name, name, lat: null, lng: null })),
        trips: [{ service, minutes: calls.map(({ minute }) => minute) }],
      });
    }
  }
  return timetable;
};
