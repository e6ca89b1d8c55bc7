import pLimit from 'p-limit';

import {
  PART_LENGTH,
  headKey,
  isCacheKey,
  isHeadKey,
  parseHead,
  partKeys,
  rowKeys,
} from './cacheRows';
import { entriesToDrop } from './entriesToDrop';
import { parseJson } from '../parseJson';

/** Keeps `{ payload, fetchedAt }` entries in storage. A damaged entry reads as missing. */
export const createCache = (storage) => {
  const inTurn = pLimit(1);
  let knownHeads = null;

  // Also sweeps up rows that no head names: a killed write's, or an older format's.
  const loadHeads = async () => {
    const keys = (await storage.getAllKeys()).filter(isCacheKey);
    const rows = await storage.multiGet(keys.filter(isHeadKey));
    const heads = rows.map(([, row]) => parseHead(row)).filter(Boolean);
    const named = new Set(heads.flatMap(rowKeys));
    await storage.multiRemove(keys.filter((key) => !named.has(key)));
    return heads;
  };

  const read = async (key) => {
    const head = parseHead(await storage.getItem(headKey(key)));
    if (!head) return null;
    const parts = await Promise.all(partKeys(head).map((partKey) => storage.getItem(partKey)));
    const json = parts.join('');
    const payload = json.length === head.length ? parseJson(json) : undefined;
    return payload === undefined ? null : { payload, fetchedAt: Date.parse(head.fetchedAt) };
  };

  // The head is written after its parts, so a write cut short leaves the previous entry whole.
  const write = async ({ key, consortiumId, isEssential = false }, { payload, fetchedAt }) => {
    const heads = knownHeads ?? (await loadHeads());
    // Should this write fail, the next one looks at storage afresh.
    knownHeads = null;

    const json = JSON.stringify(payload);
    const previous = heads.find((other) => other.key === key);
    const head = {
      key,
      consortiumId,
      isEssential,
      fetchedAt: new Date(fetchedAt).toISOString(),
      generation: (previous?.generation ?? 0) + 1,
      length: json.length,
      bytes: new TextEncoder().encode(json).length,
    };

    const dropped = entriesToDrop(heads, head);
    await storage.multiRemove(dropped.flatMap(rowKeys));
    for (const [part, partKey] of partKeys(head).entries()) {
      await storage.setItem(partKey, json.slice(part * PART_LENGTH, (part + 1) * PART_LENGTH));
    }
    await storage.setItem(headKey(key), JSON.stringify(head));
    if (previous) await storage.multiRemove(partKeys(previous));

    knownHeads = [...heads.filter((other) => other !== previous && !dropped.includes(other)), head];
  };

  const clear = async () => {
    knownHeads = null;
    await storage.multiRemove((await storage.getAllKeys()).filter(isCacheKey));
  };

  return {
    read: (key) => read(key).catch(() => null),
    write: (place, entry) => inTurn(() => write(place, entry)),
    clear: () => inTurn(clear),
  };
};
