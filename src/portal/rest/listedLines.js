import { z } from 'zod';

import { code, rowsOf, text } from './fields';
import { foldText } from '../../transit/foldText';
import { remember } from '../../transit/remember';
import { identifyLine } from '../names';

const reply = z.object({
  lineas: rowsOf(z.object({ idLinea: code, codigo: code, nombre: code, modo: text })),
});

// The portal's modes are free text, and their ids differ between consortiums.
const MODE_WORDS = {
  ferry: /barco|catamaran|maritimo/,
  tram: /tram|tranvia/,
  metro: /\bmetro\b/,
  train: /tren|cercanias|distancia/,
};

const toMode = (words) =>
  Object.keys(MODE_WORDS).find((mode) => MODE_WORDS[mode].test(foldText(words))) ?? 'bus';

/** The lines that REST lists, some of which the feed lacks. */
export const fetchListedLines = async (portal) => {
  const { lineas } = await portal.get('lineas', reply);
  const lines = new Map();
  for (const row of lineas) {
    const identity = identifyLine(portal.consortiumId, row.codigo, row.nombre);
    const line = remember(lines, identity.id, () => ({
      ...identity,
      mode: toMode(row.modo),
      routeIds: [],
    }));
    line.routeIds.push(portal.toAppId(row.idLinea));
  }
  return [...lines.values()];
};
