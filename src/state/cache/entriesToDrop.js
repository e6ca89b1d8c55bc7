// Android gives the app 6 MB in all. The rest stays free, so that a favourite can always be saved.
const BUDGET_BYTES = 4000000;
// An entry's head row and its keys.
const OVERHEAD_BYTES = 500;

const sizeOf = (heads) => heads.reduce((sum, { bytes }) => sum + bytes + OVERHEAD_BYTES, 0);

/**
 * The entries to drop so that a new one fits beside the one it replaces: other consortiums' first,
 * and the oldest first. Throws when it cannot fit.
 */
export const entriesToDrop = (heads, newHead) => {
  const isOwn = (head) => head.consortiumId === newHead.consortiumId;
  const candidates = heads
    .filter((head) => head.key !== newHead.key && !(isOwn(head) && head.isEssential))
    .sort((a, b) => isOwn(a) - isOwn(b) || Date.parse(a.fetchedAt) - Date.parse(b.fetchedAt));

  const dropped = [];
  while (sizeOf([...heads, newHead]) - sizeOf(dropped) > BUDGET_BYTES) {
    if (candidates.length === 0) throw new Error(`${newHead.key} does not fit in the cache`);
    dropped.push(candidates.shift());
  }
  return dropped;
};
