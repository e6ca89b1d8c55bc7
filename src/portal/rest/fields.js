// The pieces that the reply schemas are made of. The portal sends most numbers as strings.
import { z } from 'zod';

import { DAY_MS } from '../../transit/days';
import { cleanText, tidyName } from '../names';

export const code = z
  .union([z.string(), z.number()])
  .transform((value) => cleanText(String(value)))
  .pipe(z.string().min(1));

export const number = code.transform((value) => Number(value.replace(',', '.'))).pipe(z.number());

/** Missing text reads as empty. */
export const text = z
  .string()
  .nullish()
  .transform((value) => cleanText(value ?? ''));

export const properName = text.transform(tidyName);

// The portal writes 0 where it has no position or no price.
export const coordinate = number.refine((degrees) => degrees !== 0 && Math.abs(degrees) <= 90);
export const price = number.pipe(z.number().positive()).nullable().catch(null);

export const direction = code
  .pipe(z.enum(['1', '2']))
  .transform((value) => (value === '1' ? 'outbound' : 'return'));

/** The day that opens 'YYYY-MM-DD…'. */
export const day = text
  .transform((value) => value.slice(0, 10))
  .pipe(z.iso.date())
  .transform((date) => Date.parse(date) / DAY_MS);

/** The first 'HH:MM' of a text, as minutes past midnight. */
export const clockMinutes = text
  .transform((value) => value.match(/(\d{1,2}):([0-5]\d)/))
  .transform((match) => match && Number(match[1]) * 60 + Number(match[2]))
  .pipe(z.number());

/** A list whose unusable rows are skipped. With no usable row at all, its shape is wrong. */
export const rowsOf = (row) =>
  z
    .array(row.nullable().catch(null))
    .refine((rows) => rows.length === 0 || rows.some(Boolean), 'No row is usable')
    .transform((rows) => rows.filter(Boolean));
