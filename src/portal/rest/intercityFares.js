import { z } from 'zod';

import { number, price, rowsOf } from './fields';

const fare = z
  .object({ saltos: number.pipe(z.int().min(0)), bs: price, tarjeta: price })
  .transform((row) => ({ jumps: row.saltos, cashEur: row.bs, cardEur: row.tarjeta }))
  .refine(({ cashEur, cardEur }) => cashEur || cardEur);

const reply = z.object({ tarifasInterurbanas: rowsOf(fare) });

export const fetchIntercityFares = async (portal) => {
  const { tarifasInterurbanas } = await portal.get('tarifas_interurbanas', reply);
  return tarifasInterurbanas.sort((a, b) => a.jumps - b.jumps);
};
