import { z } from 'zod';

import { direction, number, rowsOf } from './fields';
import { stopRow, toStops } from './listedStops';

const reply = z.object({ paradas: rowsOf(stopRow.extend({ sentido: direction, orden: number })) });

/** A route's stops in order, as `{ outbound, return }`. */
export const fetchLineStops = async (portal, routeId) => {
  const { paradas } = await portal.get(`lineas/${portal.toPortalId(routeId)}/paradas`, reply);
  const going = (way) =>
    toStops(
      portal,
      paradas.filter((row) => row.sentido === way).sort((a, b) => a.orden - b.orden)
    );
  return { outbound: going('outbound'), return: going('return') };
};
