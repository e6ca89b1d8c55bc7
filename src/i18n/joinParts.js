/** A row's label for screen readers, from the parts that it has. */
export const spoken = (...parts) => parts.filter(Boolean).join(', ');

/** A line of details, from the parts that it has. */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

/** "A, B +3". */
export const firstFew = (items, count) =>
  items.slice(0, count).join(', ') + (items.length > count ? ` +${items.length - count}` : '');
