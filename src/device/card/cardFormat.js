// The card is a MIFARE Classic 1K. Its format is not published, and this has not met a real card.
export const BALANCE_SECTOR = 9;
export const BALANCE_BLOCK = 37;

/**
 * The euros in a value block, or null when its copies disagree. The block holds the value in half
 * cents, its inverse and the value again, then an address byte and its inverse, twice.
 */
export const readBalance = (block) => {
  if (block.length !== 16) return null;
  const view = new DataView(Uint8Array.from(block).buffer);
  const [halfCents, inverse, copy] = [0, 4, 8].map((offset) => view.getInt32(offset, true));
  const isValueWhole = inverse === ~halfCents && copy === halfCents;
  const isAddressWhole =
    view.getInt8(13) === ~view.getInt8(12) && view.getInt16(14) === view.getInt16(12);
  return isValueWhole && isAddressWhole ? Math.round(halfCents / 2) / 100 : null;
};

export const maskSerial = (serial) => `•••• ${serial.slice(-4).toUpperCase()}`;

/** Twelve hex digits as six bytes. */
export const keyBytes = (hex) => hex.match(/../g).map((pair) => parseInt(pair, 16));
