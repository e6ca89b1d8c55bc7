import { z } from 'zod';

/** A kind of saved list. When it is damaged, its valid items are kept. */
export const savedList = (name, item) => ({
  name,
  schema: z.array(item),
  salvage: (value) =>
    Array.isArray(value) ? value.filter((each) => item.safeParse(each).success) : [],
});
