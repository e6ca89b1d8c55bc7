// A "frequency" is the portal's name for the days on which a trip runs. Each consortium spells its own.
import { foldText } from '../../transit/foldText';

const WEEK = [0, 1, 2, 3, 4, 5, 6];
const INITIALS = 'LMXJVSD';
const NAMES = ['lunes', 'martes', 'miercoles', 'jueves', 'viernes', 'sabado', 'domingo'];
const NAMED_RANGE = new RegExp(`(${NAMES.join('|')})s? a (${NAMES.join('|')})`);
const NOT_HOLIDAYS = /\b(no|sin|excepto|salvo|prev\w*|visp\w*)( de| a)? festivos?/g;

/** Granada keeps a place for each day and one for holidays: "LMXJV---", "-----SDF". */
const fromPlaces = (acronym) =>
  /^[L-][M-][X-][J-][V-][S-][D-].$/.test(acronym) && {
    weekdays: WEEK.filter((weekday) => acronym[weekday] !== '-'),
    onHolidays: acronym.endsWith('F'),
  };

const namedWeekdays = (words) => {
  if (words.includes('diario')) return WEEK;
  const [, first, last] = words.match(NAMED_RANGE) ?? [];
  const range = first ? WEEK.slice(NAMES.indexOf(first), NAMES.indexOf(last) + 1) : [];
  const named = WEEK.filter((weekday) => range.includes(weekday) || words.includes(NAMES[weekday]));
  return named.length === 0 && words.includes('laborable') ? WEEK.slice(0, 5) : named;
};

/** "Lunes a viernes laborables", "Sábados, domingos y festivos". */
const fromName = (name) => {
  const words = foldText(name).replace(NOT_HOLIDAYS, '');
  const days = { weekdays: namedWeekdays(words), onHolidays: /festivo|^diario$/.test(words) };
  return (days.weekdays.length > 0 || days.onHolidays) && days;
};

/** Cádiz joins rows under ranges that it does not name: "L-S". */
const fromRange = (acronym) =>
  /^[LMXJVS]-[MXJVSD]$/.test(acronym) && {
    weekdays: WEEK.slice(INITIALS.indexOf(acronym[0]), INITIALS.indexOf(acronym[2]) + 1),
    onHolidays: acronym.endsWith('D'),
  };

/** `{ weekdays, onHolidays }`, or null when neither the acronym nor its name can be read. */
export const readFrequency = (acronym, name = '') =>
  fromPlaces(acronym) || fromName(name) || fromRange(acronym) || null;
