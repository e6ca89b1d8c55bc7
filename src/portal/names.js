// Turns the portal's names into the ones that riders read.

/** Drops the control characters and the stray, doubled or non-breaking spaces of portal text. */
export const cleanText = (text) => text.replace(/[\s\0-\x1f]+/g, ' ').trim();

// Some consortiums write every name in capitals.
const softenCapitals = (name) =>
  name === name.toUpperCase()
    ? name.toLowerCase().replace(/(^|[\s(./"-])[a-zà-ü]/g, (start) => start.toUpperCase())
    : name;

const CONNECTORS = / (De( La| Las| Los)?|Del|Y)(?= )/g;
const LOWERED_NUMERAL = /\b(Ii|Iii|Iv|Vi|Vii|Viii|Xii|Xiii|Xxiii)\b/g;
const BRACKET_PADDING = /(\() | (\))/g;

/** "PLAZA DE PÍO XII ( NORTE )" and "Plaza De Pío Xii ( Norte )" both read "Plaza de Pío XII (Norte)". */
export const tidyName = (name) =>
  softenCapitals(cleanText(name))
    .replace(CONNECTORS, (words) => words.toLowerCase())
    .replace(LOWERED_NUMERAL, (numeral) => numeral.toUpperCase())
    .replace(BRACKET_PADDING, '$1$2');

// I is "ida" (outbound) and V is "vuelta" (return).
const SIDE_MARKER = /([ -]*\((I|V|Ida|Vuelta)\)|[ -]+(V|Ida|I\/V)|-I)+$| ?-$/i;
const BARE_I = / I$/;

/**
 * Stop names without their side-of-the-road markers. It takes the whole list, because a final " I"
 * is a numeral, and stays, when a "II" of the same name exists.
 */
export const riderStopNames = (portalNames) => {
  const names = portalNames.map((name) => tidyName(name).replace(SIDE_MARKER, ''));
  const known = new Set(names);
  return names.map((name) => (known.has(`${name}I`) ? name : name.replace(BARE_I, '')));
};

const SEVILLE = 1;
const OPENING_CODE = /^([A-Z]+-?\d+[A-Z]*) (.+)$/;

/** A line's id, public code and name. Seville's own codes are internal: the public one opens the name. */
export const identifyLine = (consortiumId, portalCode, portalName) => {
  const fullName = cleanText(portalName);
  const opening = consortiumId === SEVILLE && fullName.match(OPENING_CODE);
  const [code, name] = opening ? opening.slice(1) : [cleanText(portalCode), fullName];
  // Evenly spaced dashes let a long name wrap between its towns. "A-49" is a road and stays whole.
  return {
    id: `${consortiumId}_${code}`,
    code,
    name: tidyName(name).replace(/ ?- ?(?=[^\d ])/g, ' - '),
  };
};
