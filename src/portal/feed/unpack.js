import { Inflate, deflateRaw } from 'pako';

import { MAX_UNPACKED_BYTES } from './limits';
import PortalError from '../PortalError';

// Both come to about a thousand rows.
const PACKED_STEP_BYTES = 4096;
const PIECE_BYTES = 32768;

const GZIP_HEADER = Uint8Array.of(0x1f, 0x8b, 8, 0, 0, 0, 0, 0, 0, 0xff);

const gzipTrailer = ({ checksum, size }) => {
  const trailer = new DataView(new ArrayBuffer(8));
  trailer.setUint32(0, checksum, true);
  trailer.setUint32(4, size, true);
  return new Uint8Array(trailer.buffer);
};

/**
 * Unpacks a zip entry a piece at a time, as `{ bytes, fraction }`, so that no table is ever whole in
 * memory. Damage may only show at the very end: trust nothing until the iteration is over.
 *
 * Zip and gzip hold the same data and checksum, and pako verifies the checksum of a gzip stream. So
 * the entry is handed over between a gzip header and trailer.
 */
export function* unpack(entry) {
  const packed = entry.isCompressed ? entry.data : deflateRaw(entry.data, { level: 0 });
  const pieces = [];
  const inflater = new Inflate({ chunkSize: PIECE_BYTES });
  inflater.onData = (bytes) => pieces.push(bytes);
  inflater.push(GZIP_HEADER);

  let read = 0;
  let unpacked = 0;
  while (!inflater.ended) {
    inflater.push(packed.subarray(read, read + PACKED_STEP_BYTES));
    read += PACKED_STEP_BYTES;
    if (read >= packed.length) inflater.push(gzipTrailer(entry), true);

    const fraction = Math.min(read / packed.length, 1);
    for (const bytes of pieces) unpacked += bytes.length;
    // An entry that outgrows its stated size is judged by its rate so far, not unpacked to the end.
    const outgrown = unpacked > entry.size;
    if (outgrown && unpacked / fraction > MAX_UNPACKED_BYTES) {
      throw new PortalError('tooLarge', `${entry.name} is far larger than the zip says`);
    }
    if (outgrown || inflater.err) throw new PortalError('malformed', `${entry.name} is damaged`);

    for (const bytes of pieces.splice(0)) yield { bytes, fraction };
  }
}
