/** Text as it is compared: lower case, no accents, and single spaces in place of punctuation. */
export const foldText = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
