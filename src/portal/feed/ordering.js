// Everything stored is put in order of id, so that the order of the feed's rows leaves no trace.

/** The values of a Map in order of key, and the index that each key's value has among them. */
export const inKeyOrder = (byKey) => {
  const keys = [...byKey.keys()].sort();
  return {
    items: keys.map((key) => byKey.get(key)),
    indexes: new Map(keys.map((key, index) => [key, index])),
  };
};
