/** One item for each key, in the place of the first and with the value of the last. */
export const uniqueBy = (items, keyOf) => [
  ...new Map(items.map((item) => [keyOf(item), item])).values(),
];
