// A cache entry is a small head row plus its payload's JSON, cut into parts: Android cannot read
// back a row over 2 MB. Raise FORMAT when any payload changes shape; older rows are then dropped.
import { z } from 'zod';

import { parseJson } from '../parseJson';

const PREFIX = 'cache:';
const FORMAT = 1;

// A character takes at most 3 bytes, so a part stays under 1 MB.
export const PART_LENGTH = 300000;

const headSchema = z.object({
  key: z.string(),
  consortiumId: z.int(),
  fetchedAt: z.iso.datetime(),
  generation: z.int(),
  length: z
    .int()
    .min(1)
    .max(PART_LENGTH * 100),
  bytes: z.int().min(1),
  isEssential: z.boolean(),
});

export const isCacheKey = (storageKey) => storageKey.startsWith(PREFIX);

export const headKey = (key) => `${PREFIX}${FORMAT}:head:${key}`;

export const isHeadKey = (storageKey) => storageKey.startsWith(headKey(''));

export const parseHead = (row) => headSchema.safeParse(parseJson(row)).data;

export const partKeys = ({ key, generation, length }) =>
  Array.from(
    { length: Math.ceil(length / PART_LENGTH) },
    (_, part) => `${PREFIX}${FORMAT}:part:${key}:${generation}:${part}`
  );

export const rowKeys = (head) => [headKey(head.key), ...partKeys(head)];
