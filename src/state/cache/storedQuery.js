import { openPortal } from '../../portal/openPortal';

/**
 * The query options for a resource: stored data first, then the portal's if that has expired.
 * A failed fetch leaves the data as it was.
 *
 * A resource is `{ name, lifetime, fetch, isEssential }`, where `lifetime` is milliseconds or a
 * function of the entry and the time.
 */
export const storedQuery = (services, consortiumId, { name, lifetime, fetch, isEssential }) => {
  const { cache, clock, dataSource } = services;
  const key = `${consortiumId}/${name}`;

  const isFresh = (entry) => {
    if (!entry) return false;
    const now = clock.now();
    const age = now - entry.fetchedAt;
    // A negative age means that the clock was set back, and the true age is unknown.
    return age >= 0 && age < (typeof lifetime === 'function' ? lifetime(entry, now) : lifetime);
  };

  return {
    queryKey: [consortiumId, name],
    staleTime: ({ state }) => (isFresh(state.data) ? Infinity : 0),
    queryFn: async (context) => {
      const { client, queryKey, signal } = context;
      if (!client.getQueryData(queryKey)) {
        const stored = await cache.read(key);
        signal.throwIfAborted();
        if (isFresh(stored)) return stored;
        if (stored) client.setQueryData(queryKey, stored);
      }

      const payload = await fetch(openPortal(dataSource, consortiumId), services, context);
      const entry = { payload, fetchedAt: clock.now() };
      try {
        await cache.write({ key, consortiumId, isEssential }, entry);
        return entry;
      } catch {
        return { ...entry, isUnsaved: true };
      }
    },
  };
};
