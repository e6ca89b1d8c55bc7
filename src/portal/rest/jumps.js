import { z } from 'zod';

import { code, number, rowsOf } from './fields';

const pair = z
  .object({ origen: code, destino: code, saltos: number })
  .transform((row) => ({ from: row.origen, to: row.destino, jumps: row.saltos }));

const reply = z.object({ saltos: rowsOf(pair) });

/** The portal's placeholder row has -1 jumps. */
export const fetchJumps = async (portal) =>
  (await portal.get('saltos', reply)).saltos.filter(({ jumps }) => jumps >= 0);
