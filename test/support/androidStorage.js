const LARGEST_READABLE_ROW = 2 * 1024 * 1024;
const DATABASE_BYTES = 6 * 1024 * 1024;

/**
 * A double of AsyncStorage with Android's limits. After `writesLeft` more writes it refuses all
 * others, as on a full disk or once the app is killed.
 */
export const createAndroidStorage = (initialRows = {}) => {
  const rows = new Map(Object.entries(initialRows));
  const spendWrite = () => {
    if (storage.writesLeft-- <= 0) throw new Error('database or disk is full');
  };

  const storage = {
    rows,
    writesLeft: Infinity,
    bytes: () => [...rows].reduce((sum, [key, value]) => sum + Buffer.byteLength(key + value), 0),
    getAllKeys: async () => [...rows.keys()],
    getItem: async (key) => {
      const row = rows.get(key) ?? null;
      if (row && Buffer.byteLength(row) > LARGEST_READABLE_ROW) throw new Error('Row too big');
      return row;
    },
    multiGet: (keys) => Promise.all(keys.map(async (key) => [key, await storage.getItem(key)])),
    setItem: async (key, value) => {
      spendWrite();
      if (storage.bytes() + Buffer.byteLength(value) > DATABASE_BYTES)
        throw new Error('database or disk is full');
      rows.set(key, value);
    },
    multiRemove: async (keys) => {
      spendWrite();
      keys.forEach((key) => rows.delete(key));
    },
  };
  return storage;
};
