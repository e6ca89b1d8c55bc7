import { decode } from '@googlemaps/polyline-codec';

import { metresBetween } from './distance';
import { nearest } from './nearest';

const ON_THE_ROUTE_METRES = 120;

/** The points of a pattern's shape, or straight lines between its stops when it has none. */
export const pathOf = (pattern, shapes) => {
  const shape = shapes?.[pattern.shapeId];
  return shape ? decode(shape).map(([lat, lng]) => ({ lat, lng })) : pattern.stops;
};

/** Where a path next passes a stop, from the point `start` on, or -1. */
const nextPass = (path, stop, start) => {
  const isClose = (point) => metresBetween(point, stop) < ON_THE_ROUTE_METRES;
  const enters = path.findIndex((point, at) => at >= start && isClose(point));
  if (enters < 0) return -1;
  const leaves = path.findIndex((point, at) => at > enters && !isClose(point));
  const [closest] = nearest(path.slice(enters, leaves < 0 ? undefined : leaves), stop, 1);
  return path.indexOf(closest.place, enters);
};

/** The part of a pattern's path between two of its stops. */
export const pathBetween = (pattern, shapes, fromPosition, toPosition) => {
  const stops = pattern.stops.slice(fromPosition, toPosition + 1);
  const path = pathOf(pattern, shapes);
  const start = nextPass(path, stops[0], 0);
  const end = nextPass(path, stops.at(-1), start);
  return start >= 0 && end > start
    ? [stops[0], ...path.slice(start, end + 1), stops.at(-1)]
    : stops;
};
