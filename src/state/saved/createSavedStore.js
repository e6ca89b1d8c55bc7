import pLimit from 'p-limit';

import { parseJson } from '../parseJson';

// A change of shape needs a new version here and a tested migration from this one.
const FORMAT_VERSION = 1;

/**
 * Holds one kind of thing that the rider saved, in a row of its own, apart from the cache.
 * A kind is `{ name, schema, salvage }`; `salvage` makes the best valid value out of anything.
 *
 * The state is `{ value, problem }`, and `problem` is null or:
 * - 'unreadable': storage would not give the row, so nothing is written over it
 * - 'damaged':    the row is not valid; a copy is kept before it is written over
 * - 'unsaved':    the value could not be written
 */
export const createSavedStore = ({ storage, clock }, { name, schema, salvage }) => {
  const key = `saved:${name}`;
  const inTurn = pLimit(1);
  const listeners = new Set();
  let state = { value: salvage(undefined), problem: null };
  let damagedRow = null;
  const changesWhileUnreadable = [];

  const setState = (changes) => {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  };

  const load = async () => {
    try {
      const row = await storage.getItem(key);
      const stored = parseJson(row);
      const isValid = stored?.version === FORMAT_VERSION && schema.safeParse(stored.value).success;
      damagedRow = isValid ? null : row;
      setState({ value: salvage(stored?.value), problem: damagedRow === null ? null : 'damaged' });
    } catch {
      setState({ problem: 'unreadable' });
    }
  };

  const save = async () => {
    if (state.problem === 'unreadable') return;
    try {
      if (damagedRow !== null) await storage.setItem(`${key}:damaged:${clock.now()}`, damagedRow);
      damagedRow = null;
      await storage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, value: state.value }));
      if (state.problem) setState({ problem: null });
    } catch {
      setState({ problem: 'unsaved' });
    }
  };

  const reload = async () => {
    await load();
    if (state.problem === 'unreadable' || changesWhileUnreadable.length === 0) return;
    for (const change of changesWhileUnreadable.splice(0)) setState({ value: change(state.value) });
    await save();
  };

  return {
    load,
    getState: () => state,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** Each change starts from the latest value and writes follow in order, so quick taps lose nothing. */
    update: (change) => {
      if (state.problem === 'unreadable') changesWhileUnreadable.push(change);
      setState({ value: change(state.value) });
      return inTurn(save);
    },
    settleProblem: () => inTurn(state.problem === 'unreadable' ? reload : save),
  };
};
