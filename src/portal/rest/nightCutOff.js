import { z } from 'zod';

import { clockMinutes } from './fields';

const NOON = 12 * 60;

// A cut-off later in the day would push the daytime buses to tomorrow.
const reply = z.object({ horaCorte: clockMinutes.refine((minutes) => minutes < NOON) });

export const fetchNightCutOff = async (portal) =>
  (await portal.get('configuracion', reply)).horaCorte;
