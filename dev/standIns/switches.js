/** How each stand-in can be made to behave. The first position is the default. */
export const SWITCH_POSITIONS = {
  network: ['working', 'delay', 'failure', 'badPayload', 'offline'],
  location: ['granted', 'denied', 'blocked', 'notFound'],
  card: ['good', 'noCard', 'unreadable', 'off', 'noNfc', 'unsupportedChip', 'noKey'],
};

export const createSwitches = (initial) => {
  const defaults = Object.entries(SWITCH_POSITIONS).map(([name, [first]]) => [name, first]);
  const listeners = new Set();
  let positions = { ...Object.fromEntries(defaults), ...initial };

  return {
    get: () => positions,
    set: (changes) => {
      positions = { ...positions, ...changes };
      listeners.forEach((listener) => listener());
    },
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
