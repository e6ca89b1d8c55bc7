import { parseLines } from './csv';
import PortalError from '../PortalError';

const MAX_LINE_LENGTH = 10000;
const FEW_ROWS = 2;
const BEFORE_A_CELL = '\n,"\t ';

const malformed = ({ file }, fault) => new PortalError('malformed', `${file} has ${fault}`);

/** Most of a table belongs to other consortiums, and this search is far quicker than parsing it. */
const mentionsId = (text, idPrefix) => {
  for (let at = text.indexOf(idPrefix); at !== -1; at = text.indexOf(idPrefix, at + 1)) {
    if (at === 0 || BEFORE_A_CELL.includes(text[at - 1])) return true;
  }
  return false;
};

const locateColumns = (table, header) => {
  const { columns, optionalColumns = [] } = table;
  const names = header.map((name) => name.trim());
  const missing = columns.find((column) => !names.includes(column));
  if (missing) throw malformed(table, `no ${missing} column`);
  return [...columns, ...optionalColumns].map((column) => names.indexOf(column));
};

/** Takes a table's bytes piece by piece, and gives `takeRow` the rows whose id has the prefix. */
export const createRowReader = (table, idPrefix, takeRow) => {
  const decoder = new TextDecoder();
  let unfinishedLine = '';
  let positions = null;
  let usable = 0;
  let unusable = 0;

  const readLines = (text) => {
    if (positions && !mentionsId(text, idPrefix)) return;
    const rows = parseLines(text);
    positions ??= locateColumns(table, rows.shift());
    for (const row of rows) {
      const cells = positions.map((position) => row[position]?.trim() ?? '');
      if (!cells[0].startsWith(idPrefix)) continue;
      if (takeRow(...cells)) usable++;
      else unusable++;
    }
  };

  const add = (bytes) => {
    const text = unfinishedLine + decoder.decode(bytes, { stream: true });
    const end = text.lastIndexOf('\n') + 1;
    unfinishedLine = text.slice(end);
    if (unfinishedLine.length > MAX_LINE_LENGTH) throw malformed(table, 'an endless line');
    if (end > 0) readLines(text.slice(0, end));
  };

  const finish = () => {
    readLines(`${unfinishedLine}\n`);
    // Bad rows are skipped, but when they outnumber the good ones the format must have changed.
    if (unusable > Math.max(usable, FEW_ROWS)) throw malformed(table, 'mostly unusable rows');
  };

  return { add, finish };
};
