import Papa from 'papaparse';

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
