import { foldText } from './foldText';
import { remember } from './remember';

/** A line's id is its consortium and its code: '1_M-177'. */
export const codeOf = (lineId) => lineId.slice(lineId.indexOf('_') + 1);

const sortKeys = new Map();

// Padded numbers put M-9 before M-10.
const toSortKey = (code) => foldText(code).replace(/\d+/g, (digits) => digits.padStart(6, '0'));

export const byCode = (a, b) => {
  const [first, second] = [
    remember(sortKeys, a.code, toSortKey),
    remember(sortKeys, b.code, toSortKey),
  ];
  return Number(first > second) - Number(first < second);
};

/** The feed's lines and those that only the portal lists, in natural order. */
export const allLines = (network, listedLines) => {
  const isInFeed = ({ id, routeIds }) =>
    network.lineById.has(id) || routeIds.some((routeId) => network.routeById.has(routeId));
  return [...network.lines, ...listedLines.filter((line) => !isInFeed(line))].sort(byCode);
};

const searchTexts = new WeakMap();

const toSearchText = ({ code, name, patterns = [] }) => {
  const names = new Set([name, ...patterns.map(({ route }) => route.name)]);
  return { code: foldText(code).replaceAll(' ', ''), names: ` ${foldText([...names].join(' '))}` };
};

/** Lines whose code holds the query, then those where each word is in the code or starts a name's word. */
export const searchLines = (lines, query) => {
  const words = foldText(query).split(' ');
  const textOf = (line) => remember(searchTexts, line, toSearchText);
  const matchesCode = (line) => textOf(line).code.includes(words.join(''));
  const matchesWords = (line) => {
    const { code, names } = textOf(line);
    return words.every((word) => code.includes(word) || names.includes(` ${word}`));
  };
  return [...new Set([...lines.filter(matchesCode), ...lines.filter(matchesWords)])];
};
