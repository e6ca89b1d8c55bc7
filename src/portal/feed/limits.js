// About twenty times the real feed. Anything larger is a fault, and would exhaust a phone's memory.
const MEGABYTE = 1000 * 1000;

export const MAX_ZIPPED_BYTES = 100 * MEGABYTE;
export const MAX_UNPACKED_BYTES = 500 * MEGABYTE;
