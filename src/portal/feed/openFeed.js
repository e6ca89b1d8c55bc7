import { createPace } from './pace';
import { readPackedFiles } from './packedFiles';
import { createRowReader } from './rowReader';
import { unpack } from './unpack';
import PortalError from '../PortalError';

/**
 * One consortium's part of the zipped feed.
 *
 * A table is `{ file, columns, optionalColumns }`. Its first column must be an id, because the id's
 * prefix tells whose row it is. `takeRow` gets each row's cells in the order in which the table
 * names them, and returns whether the row was usable.
 */
export const openFeed = async (zipBytes, consortiumId, signal) => {
  const pace = createPace(signal);
  const entries = await readPackedFiles(zipBytes, pace);

  const hasTable = ({ file }) => entries.has(file);

  const readTable = async (table, takeRow, onProgress) => {
    if (!hasTable(table)) throw new PortalError('malformed', `The feed has no ${table.file}`);
    const rows = createRowReader(table, `${consortiumId}_`, takeRow);
    for (const { bytes, fraction } of unpack(entries.get(table.file))) {
      rows.add(bytes);
      onProgress?.(fraction);
      await pace();
    }
    rows.finish();
  };

  return { consortiumId, pace, hasTable, readTable };
};
