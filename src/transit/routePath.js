// The feed has one shape for a route's direction, however many variants share it.
import { decode } from '@googlemaps/polyline-codec';

import { metresBetween } from './distance';

const ON_THE_ROUTE_METRES = 150;

const shapeOf = (pattern, shapes) =>
  decode(shapes?.[pattern.shapeId] ?? '').map(([lat, lng]) => ({ lat, lng }));

/** The point at which a shape next comes closest to a stop, from the point `start` on, or -1. */
const nextPass = (shape, stop, start) => {
  const metresAt = (point) => metresBetween(shape[point], stop);
  let point = start;
  while (point < shape.length && metresAt(point) > ON_THE_ROUTE_METRES) point++;
  while (point + 1 < shape.length && metresAt(point + 1) <= metresAt(point)) point++;
  return point < shape.length ? point : -1;
};

/** The shape between two of a pattern's stops, or null. Following every stop keeps a loop's passes apart. */
const cutShape = (shape, { stops }, fromPosition, toPosition) => {
  let reached = 0;
  const passes = stops.slice(0, toPosition + 1).map((stop) => {
    const pass = nextPass(shape, stop, reached);
    reached = Math.max(reached, pass);
    return pass;
  });
  const [start, end] = [passes[fromPosition], passes[toPosition]];
  return start >= 0 && end > start
    ? [stops[fromPosition], ...shape.slice(start, end + 1), stops[toPosition]]
    : null;
};

/** A pattern's part of its shape. Failing that, the whole shape, or straight lines between its stops. */
export const pathOf = (pattern, shapes) => {
  const shape = shapeOf(pattern, shapes);
  if (shape.length === 0) return pattern.stops;
  return cutShape(shape, pattern, 0, pattern.stops.length - 1) ?? shape;
};

/** A ride's part of its shape, or straight lines between its stops. */
export const pathBetween = (pattern, shapes, fromPosition, toPosition) =>
  cutShape(shapeOf(pattern, shapes), pattern, fromPosition, toPosition) ??
  pattern.stops.slice(fromPosition, toPosition + 1);
