/* global TextDecoder */
import Papa from 'papaparse';

import PortalError from '../PortalError';

const MAX_LINE_LENGTH = 10000;

/** Turns a file's bytes, given piece by piece, into text that always ends at the end of a line. */
export const createLineBuffer = () => {
  const decoder = new TextDecoder();
  let unfinished = '';
  return {
    add: (bytes) => {
      const text = unfinished + decoder.decode(bytes, { stream: true });
      const end = text.lastIndexOf('\n') + 1;
      unfinished = text.slice(end);
      if (unfinished.length > MAX_LINE_LENGTH) {
        throw new PortalError('malformed', 'A file in the feed is not a table');
      }
      return text.slice(0, end);
    },
    finish: () => `${unfinished}\n`,
  };
};

// A cell that opens with a quote, and its contents if the quote closes: as proper CSV where that
// reading works, otherwise up to the first quote that stands before a comma or the line's end.
const QUOTED_CELL = /(^|,) *"(?:((?:[^"\n]|"")*|.*?)" *(?=,|$))?/gm;

/** The feed leaves inner quotes unescaped, which makes a CSV reader swallow the rows that follow. */
const mendQuotes = (text) =>
  text.replace(QUOTED_CELL, (_, comma, contents) =>
    contents === undefined ? comma : `${comma}"${contents.replace(/""?/g, '""')}"`
  );

/** Whole lines of text as arrays of cells. */
export const parseLines = (text) =>
  Papa.parse(text.includes('"') ? mendQuotes(text) : text, { delimiter: ',', newline: '\n' }).data;
