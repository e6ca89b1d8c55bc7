import CRC32 from 'crc-32';
import { UnzipInflate, UnzipPassThrough } from 'fflate';

import { MAX_UNPACKED_BYTES } from './limits';
import PortalError from '../PortalError';

// Timetables pack very well: this much can hold a thousand rows.
const STEP_BYTES = 1024;

/**
 * Unpacks a zip entry a little at a time, as `{ bytes, fraction }`, so that no table is ever whole
 * in memory. The checksum is compared last: trust nothing until the iteration has ended.
 */
export function* unpack({ name, isCompressed, checksum, packed, size }) {
  const damaged = (cause) => new PortalError('malformed', `${name} is damaged`, { cause });
  const ready = [];
  const unpacker = isCompressed ? new UnzipInflate() : new UnzipPassThrough();
  unpacker.ondata = (error, bytes) => {
    if (error) throw damaged(error);
    ready.push(bytes);
  };

  let sizeSoFar = 0;
  let checksumSoFar = 0;
  for (let start = 0; start < packed.length; start += STEP_BYTES) {
    const end = Math.min(start + STEP_BYTES, packed.length);
    const fraction = end / packed.length;
    unpacker.push(packed.subarray(start, end), end === packed.length);
    for (const bytes of ready.splice(0)) {
      sizeSoFar += bytes.length;
      if (sizeSoFar > size) {
        // The stated size was false, so judge by the rate so far rather than unpack any more.
        if (sizeSoFar / fraction <= MAX_UNPACKED_BYTES) throw damaged();
        throw new PortalError('tooLarge', `${name} is far larger than the zip says`);
      }
      checksumSoFar = CRC32.buf(bytes, checksumSoFar);
      yield { bytes, fraction };
    }
  }
  // crc-32 gives a signed number, and the zip an unsigned one.
  if (sizeSoFar !== size || checksumSoFar >>> 0 !== checksum) throw damaged();
}
