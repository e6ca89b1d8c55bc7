import { MAX_UNPACKED_BYTES, MAX_ZIPPED_BYTES } from './limits';
import { createPace } from './pace';
import { createRowReader } from './rowReader';
import { unpack } from './unpack';
import { listZipEntries } from './zipEntries';
import PortalError from '../PortalError';

const listFiles = (zipBytes) => {
  const tooLarge = () => new PortalError('tooLarge', 'The feed is too large');
  if (zipBytes.length > MAX_ZIPPED_BYTES) throw tooLarge();
  const entries = listZipEntries(zipBytes);
  if (entries.reduce((sum, { size }) => sum + size, 0) > MAX_UNPACKED_BYTES) throw tooLarge();
  return new Map(entries.map((entry) => [entry.name, entry]));
};

/**
 * One consortium's part of the zipped feed.
 *
 * A table is `{ file, columns, optionalColumns }`. Its first column must be an id, because the id's
 * prefix tells whose row it is. `takeRow` gets each row's cells in the order in which the table
 * names them, and returns whether the row was usable.
 */
export const openFeed = (zipBytes, consortiumId, signal) => {
  const pace = createPace(signal);
  const entries = listFiles(zipBytes);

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
