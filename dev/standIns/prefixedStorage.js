/** Keeps the dev entry's rows apart, so that the real app on the same phone never shows sample data. */
export const prefixedStorage = (storage, prefix) => {
  const add = (key) => prefix + key;
  const strip = (key) => key.slice(prefix.length);
  return {
    getItem: (key) => storage.getItem(add(key)),
    setItem: (key, value) => storage.setItem(add(key), value),
    getAllKeys: async () =>
      (await storage.getAllKeys()).filter((key) => key.startsWith(prefix)).map(strip),
    multiGet: async (keys) =>
      (await storage.multiGet(keys.map(add))).map(([key, value]) => [strip(key), value]),
    multiRemove: (keys) => storage.multiRemove(keys.map(add)),
  };
};
