import { z } from 'zod';

import { code, properName, rowsOf } from './fields';

// A name such as "ZONA A" adds nothing to the id.
const zone = z.object({ idZona: code, nombre: properName }).transform(({ idZona, nombre }) => ({
  id: idZona,
  name: /^zona \w{1,2}$/i.test(nombre) ? '' : nombre,
}));

const reply = z.object({ zonas: rowsOf(zone) });

export const fetchZones = async (portal) => (await portal.get('zonas', reply)).zonas;
