import { z } from 'zod';

import { code, coordinate, rowsOf, text } from './fields';
import { townName } from './townName';
import { riderStopNames } from '../names';

export const stopRow = z.object({
  idParada: code,
  nombre: code,
  latitud: coordinate,
  longitud: coordinate,
});

export const toStops = (portal, rows) => {
  const names = riderStopNames(rows.map((row) => row.nombre));
  return rows.map((row, index) => ({
    id: portal.toAppId(row.idParada),
    name: names[index],
    lat: row.latitud,
    lng: row.longitud,
  }));
};

const reply = z.object({
  paradas: rowsOf(stopRow.extend({ idZona: text, nucleo: text, municipio: text })),
});

/** The stops that REST lists, with the town and zone that the feed lacks. */
export const fetchListedStops = async (portal) => {
  const { paradas } = await portal.get('paradas', reply);
  return toStops(portal, paradas).map((stop, index) => ({
    ...stop,
    town: townName(paradas[index]) || null,
    municipality: paradas[index].municipio,
    zone: paradas[index].idZona || null,
  }));
};
