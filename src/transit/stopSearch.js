import { foldText } from './foldText';
import { remember } from './remember';
import { tripsOf } from './stopLines';

const SPELLINGS = [
  'avenida avda avd av',
  'carretera ctra crta',
  'rotonda rtda',
  'calle c',
  'plaza pza pz',
  'urbanizacion urb',
];
const spellingsOf = new Map(
  SPELLINGS.flatMap((group) => group.split(' ').map((word) => [word, group]))
);

/** Folded words between spaces, each abbreviation in all its spellings. */
const toSearchText = (text) => {
  const words = foldText(text).split(' ');
  return ` ${words.map((word) => spellingsOf.get(word) ?? word).join(' ')} `;
};

export const indexByText = (items, textOf) =>
  items.map((item) => ({ item, text: toSearchText(textOf(item)) }));

/** Search indexes of a network's stops and of their towns, the busiest first. */
export const indexStops = (stops, placeOf) => {
  const townTexts = new Map();
  const townTextOf = ({ town }) => (town ? remember(townTexts, town, toSearchText) : '');
  const indexedStops = stops
    .map((stop) => ({ stop, trips: tripsOf(stop.calls) }))
    .sort((a, b) => b.trips - a.trips)
    .map(({ stop }) => ({ item: stop, text: toSearchText(stop.name) + townTextOf(placeOf(stop)) }));
  return { stops: indexedStops, towns: [...townTexts].map(([item, text]) => ({ item, text })) };
};

/** Items in which every word of the query starts a word. Matches of whole words come first. */
export const search = (index, query) => {
  const words = foldText(query).split(' ');
  const keepHolding = (entries, part) => entries.filter(({ text }) => text.includes(part));
  const started = words.map((word) => ` ${word}`).reduce(keepHolding, index);
  const whole = words.map((word) => ` ${word} `).reduce(keepHolding, started);
  return [...new Set(whole.concat(started))].map(({ item }) => item);
};
