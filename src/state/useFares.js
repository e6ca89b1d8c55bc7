import { useResource } from './cache/useResource';
import { fareTable } from './resources';
import { useConsortium } from './saved/settings';
import bundledFares from '../data/fares.json';

const NO_ROWS = [];

/** One fare table's source with its `rows`. Until the portal answers they are the bundled ones, of `bundledDate`. */
export const useFareTable = (table) => {
  const source = useResource(fareTable(table));
  const bundled = bundledFares[useConsortium().id]?.[table];
  if (source.data) return { ...source, rows: source.data };
  return { ...source, rows: bundled?.rows ?? NO_ROWS, bundledDate: bundled?.date };
};

/** What prices a trip between two zones. */
export const useJumpFares = () => ({
  intercity: useFareTable('intercity').rows,
  jumps: useFareTable('jumps').rows,
});
