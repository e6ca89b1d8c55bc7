import { encode } from '@googlemaps/polyline-codec';

import { readNumber, readPoint } from './cells';
import { openFeed } from './openFeed';
import { remember } from '../../transit/remember';

const SHAPES = {
  file: 'shapes.txt',
  columns: ['shape_id', 'shape_pt_lat', 'shape_pt_lon', 'shape_pt_sequence'],
};

/** The paths that one consortium's routes follow, as `{ [shapeId]: encodedPolyline }`. */
export const importShapes = async (zipBytes, consortiumId, { signal } = {}) => {
  const feed = await openFeed(zipBytes, consortiumId, signal);
  if (!feed.hasTable(SHAPES)) return {};

  const stepsByShape = new Map();
  await feed.readTable(SHAPES, (id, lat, lng, pointSequence) => {
    const point = readPoint(lat, lng);
    const sequence = readNumber(pointSequence);
    if (!point || sequence === null) return false;
    remember(stepsByShape, id, () => []).push({ point, sequence });
    return true;
  });

  const shapes = {};
  for (const [id, steps] of stepsByShape) {
    steps.sort((a, b) => a.sequence - b.sequence);
    shapes[id] = encode(steps.map((step) => step.point));
    await feed.pace();
  }
  return shapes;
};
