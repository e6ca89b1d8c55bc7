/** The value that a Map or WeakMap holds for `key`, worked out and kept on first use. */
export const remember = (known, key, workOut) => {
  let value = known.get(key);
  if (value === undefined) {
    value = workOut(key);
    known.set(key, value);
  }
  return value;
};
