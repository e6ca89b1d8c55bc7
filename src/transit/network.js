import { DAY_MINUTES } from './days';
import { findConsortium } from '../data/findConsortium';

/**
 * Links a stored timetable into the objects that every rule in this folder works on.
 *
 * The stored timetable is plain JSON, in which `line`, `route`, `stops` and `service` are indexes:
 *
 *   consortiumId
 *   stops:         [{ id, name, lat, lng }]
 *   lines:         [{ id, code, name, mode }]
 *   routes:        [{ id, name, line }]          the portal's own lines; several can share a code
 *   services:      [{ weekdays, onHolidays, firstDay, lastDay, removedDays }]
 *   localHolidays: [day]
 *   patterns:      [{ route, direction, shapeId, stops, noBoarding, noAlighting, trips }]
 *     direction:               'outbound' or 'return'
 *     noBoarding, noAlighting: positions in `stops`
 *     trips:                   [{ service, minutes }], one minute of the day for each stop
 */
export const openNetwork = (timetable, { portalCutOff = 0 } = {}) => {
  const { consortiumId, services } = timetable;
  const nightCutOff = Math.max(findConsortium(consortiumId).nightCutOff, portalCutOff);
  const stops = timetable.stops.map(({ id, name, lat, lng }, index) => ({
    id,
    name,
    lat,
    lng,
    index,
    calls: [],
  }));
  const lines = timetable.lines.map((line) => ({
    ...line,
    routeIds: [],
    patterns: [],
    firstDay: Infinity,
    lastDay: -Infinity,
  }));
  const routes = timetable.routes.map((route) => ({ ...route, line: lines[route.line] }));
  routes.forEach(({ id, line }) => line.routeIds.push(id));

  const patterns = timetable.patterns.map((stored, index) => {
    const route = routes[stored.route];
    const lastPosition = stored.stops.length - 1;
    const pattern = {
      index,
      route,
      line: route.line,
      direction: stored.direction,
      shapeId: stored.shapeId,
      stops: stored.stops.map((stop) => stops[stop]),
      canBoard: stored.stops.map((_, at) => at < lastPosition && !stored.noBoarding.includes(at)),
      canAlight: stored.stops.map((_, at) => at > 0 && !stored.noAlighting.includes(at)),
    };
    pattern.trips = stored.trips
      .map(({ service, minutes }) => ({
        pattern,
        service: services[service],
        minutes: minutes[0] < nightCutOff ? inTheNightAfter(minutes) : minutes,
      }))
      .sort((a, b) => a.minutes[0] - b.minutes[0]);
    return pattern;
  });
  patterns.forEach(addToLineAndStops);

  return {
    consortiumId,
    nightCutOff,
    stops,
    lines,
    patterns,
    services,
    localHolidays: new Set(timetable.localHolidays),
    // The operators' notes on routes with night trips, by route id. They arrive after the feed.
    nightNotes: {},
    stopById: byId(stops),
    lineById: byId(lines),
    routeById: byId(routes),
  };
};

/** A stop that only REST knows, in the shape of a network's. */
export const withoutCalls = (stop) => ({ ...stop, calls: [] });

// The portal writes Friday's 00:30 night bus as 00:30, though it leaves on Saturday: make it 24:30.
const inTheNightAfter = (minutes) => minutes.map((minute) => minute + DAY_MINUTES);

const addToLineAndStops = (pattern) => {
  const { line } = pattern;
  line.patterns.push(pattern);
  for (const { service } of pattern.trips) {
    line.firstDay = Math.min(line.firstDay, service.firstDay);
    line.lastDay = Math.max(line.lastDay, service.lastDay);
  }
  pattern.stops.forEach((stop, position) => stop.calls.push({ pattern, position }));
};

const byId = (items) => new Map(items.map((item) => [item.id, item]));
