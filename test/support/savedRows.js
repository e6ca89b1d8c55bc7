// Storage as a rider left it.
import { createAndroidStorage } from './androidStorage';
import { LIGHT_PALETTE } from '../../src/data/palettes';

export const savedRow = (value) => JSON.stringify({ version: 1, value });

export const favourite = (type, refId, changes) => ({
  id: refId,
  type,
  refId,
  consortiumId: Number(refId[0]),
  createdAt: '2026-10-01T00:00:00.000Z',
  name: `Saved ${type}`,
  ...changes,
});

/** Granada is chosen unless `settings` say otherwise. */
export const storageWith = ({ settings, favourites = [], cardReads = [] } = {}) =>
  createAndroidStorage({
    'saved:settings': savedRow({
      consortiumId: 3,
      language: 'phone',
      theme: { mode: 'system', ...LIGHT_PALETTE },
      ...settings,
    }),
    'saved:favourites': savedRow(favourites),
    'saved:cardReads': savedRow(cardReads),
  });
