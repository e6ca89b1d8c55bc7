import { z } from 'zod';

import { price, properName, rowsOf } from './fields';

// Both are card prices: `tu` applies after a transfer from an intercity bus. No cash price is given.
const fare = z
  .object({ nombre: properName, importeUsuario: price, tu: price })
  .transform((row) => ({ label: row.nombre, cardEur: row.importeUsuario, transferEur: row.tu }))
  .refine(({ cardEur, transferEur }) => cardEur || transferEur);

const reply = z.object({ tarifasUrbanas: rowsOf(fare) });

export const fetchUrbanFares = async (portal) =>
  (await portal.get('tarifas_urbanas', reply)).tarifasUrbanas;
