import { foldText } from './foldText';

const SPELLINGS = [
  'avenida avda avd av',
  'barriada bda',
  'calle c',
  'camino cno',
  'carretera ctra crta',
  'hospital htal hptal',
  'nuestra ntra',
  'plaza pza pz',
  'poligono pol pgno',
  'rotonda rtda',
  'santa sta',
  'universidad universitario universitaria universitarios univ',
  'urbanizacion urb',
];
const spellingsOf = new Map(
  SPELLINGS.flatMap((group) => group.split(' ').map((word) => [word, group]))
);

/** Folded words between spaces, each abbreviation in all its spellings. */
export const toSearchText = (text) => {
  const words = foldText(text).split(' ');
  return ` ${words.map((word) => spellingsOf.get(word) ?? word).join(' ')} `;
};

export const indexByText = (items, textOf) =>
  items.map((item) => ({ item, text: toSearchText(textOf(item)) }));

/** Items in which every word of the query starts a word. Matches of whole words come first. */
export const search = (index, query) => {
  const words = foldText(query).split(' ');
  const keepHolding = (entries, part) => entries.filter(({ text }) => text.includes(part));
  const started = words.map((word) => ` ${word}`).reduce(keepHolding, index);
  const whole = words.map((word) => ` ${word} `).reduce(keepHolding, started);
  return [...new Set(whole.concat(started))].map(({ item }) => item);
};
