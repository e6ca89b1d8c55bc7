import { createLineBuffer, parseLines } from './csv';
import { MAX_UNPACKED_BYTES, MAX_ZIPPED_BYTES } from './limits';
import { createPace } from './pace';
import { unpack } from './unpack';
import { listZipEntries } from './zipEntries';
import PortalError from '../PortalError';

const listTables = (zipBytes) => {
  const tooLarge = () => new PortalError('tooLarge', 'The feed is too large');
  if (zipBytes.length > MAX_ZIPPED_BYTES) throw tooLarge();
  const entries = listZipEntries(zipBytes);
  if (entries.reduce((sum, { size }) => sum + size, 0) > MAX_UNPACKED_BYTES) throw tooLarge();
  return new Map(entries.map((entry) => [entry.name, entry]));
};

const locateColumns = ({ file, columns, optionalColumns = [] }, header) => {
  const names = header.map((name) => name.trim());
  const missing = columns.find((column) => !names.includes(column));
  if (missing) throw new PortalError('malformed', `${file} has no ${missing} column`);
  return [...columns, ...optionalColumns].map((column) => names.indexOf(column));
};

/**
 * One consortium's part of the zipped feed.
 *
 * `readTable({ file, columns, optionalColumns }, takeRow, onProgress)` calls `takeRow` with each
 * row's cells, in the order in which the columns are named. The first must be an id, whose prefix
 * tells the consortium. `takeRow` returns whether the row was usable.
 */
export const openFeed = (zipBytes, consortiumId, signal) => {
  const pace = createPace(signal);
  const entries = listTables(zipBytes);
  const idPrefix = `${consortiumId}_`;
  const ownId = new RegExp(`\\b${idPrefix}`);

  const readTable = async (table, takeRow, onProgress) => {
    const entry = entries.get(table.file);
    if (!entry) throw new PortalError('malformed', `The feed has no ${table.file}`);

    let positions;
    let usable = 0;
    let unusable = 0;
    const takeLines = (text) => {
      if (positions ? !ownId.test(text) : text === '') return;
      const rows = parseLines(text);
      positions ??= locateColumns(table, rows.shift());
      for (const row of rows) {
        const cells = positions.map((position) => row[position]?.trim() ?? '');
        if (!cells[0].startsWith(idPrefix)) continue;
        if (takeRow(...cells)) usable++;
        else unusable++;
      }
    };

    const lines = createLineBuffer();
    for (const { bytes, fraction } of unpack(entry)) {
      takeLines(lines.add(bytes));
      onProgress?.(fraction);
      await pace();
    }
    takeLines(lines.finish());
    if (unusable > usable) throw new PortalError('malformed', `Most of ${table.file} is unusable`);
  };

  return { consortiumId, pace, readTable, hasTable: ({ file }) => entries.has(file) };
};
