/** A list of ticked ids, after a tap on one. */
export const toggled = (ids, id) =>
  ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id];
