import { encode } from '@googlemaps/polyline-codec';
import { z } from 'zod';

import { code, coordinate, rowsOf } from './fields';

// A point is an array that holds one string: ["36.53,-6.29"].
const point = z
  .tuple([z.string()])
  .transform(([pair]) => pair.split(',').slice(0, 2))
  .pipe(z.tuple([coordinate, coordinate]));

const shape = rowsOf(point)
  .nullish()
  .transform((points) => encode(points ?? []));

const reply = z.object({ idLinea: code, polilineaIda: shape, polilineaVuelta: shape });

/** A route's encoded polylines, as `{ outbound, return }`. */
export const fetchLineShapes = async (portal, routeId) => {
  const line = await portal.get(`lineas/${portal.toPortalId(routeId)}`, reply);
  return { outbound: line.polilineaIda, return: line.polilineaVuelta };
};
