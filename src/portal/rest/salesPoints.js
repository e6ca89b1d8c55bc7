import { z } from 'zod';

import { code, coordinate, properName, rowsOf, text } from './fields';
import { townName } from './townName';
import { tidyName } from '../names';

const position = coordinate.nullable().catch(null);

const row = z.object({
  idComercio: code,
  tipo: text,
  direccion: properName,
  nucleo: text,
  municipio: text,
  latitud: position,
  longitud: position,
});

const reply = z.object({ puntosVenta: rowsOf(row) });

const toShopType = (type) => (/^otros?$/i.test(type) ? '' : tidyName(type.toUpperCase()));

/** The portal gives no names or hours, and every point both sells and tops up. */
export const fetchSalesPoints = async (portal) => {
  const { puntosVenta } = await portal.get('puntos_venta', reply);
  return puntosVenta
    .filter(({ latitud, longitud }) => latitud && longitud)
    .map((point) => ({
      id: portal.toAppId(point.idComercio),
      name: [toShopType(point.tipo), point.direccion].filter(Boolean).join(' · '),
      town: townName(point),
      kind: 'both',
      lat: point.latitud,
      lng: point.longitud,
    }));
};
