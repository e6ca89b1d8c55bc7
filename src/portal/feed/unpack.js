// pako rather than fflate does the inflating, because on Hermes it is much the faster.
import { Inflate } from 'pako';

import PortalError from '../PortalError';

// About a thousand rows.
const CHUNK_BYTES = 32768;

/**
 * Unpacks a file a chunk at a time, as `{ bytes, fraction }`, so that no table is ever whole in
 * memory. It stops as soon as the file outgrows its stated size, so that size can be relied on.
 */
export function* unpack({ name, size, isDeflated, pieces }) {
  const damaged = () => new PortalError('malformed', `${name} is damaged`);
  const chunks = [];
  const inflater = new Inflate({ raw: true, chunkSize: CHUNK_BYTES });
  inflater.onData = (bytes) => chunks.push(bytes);

  let unpacked = 0;
  for (const piece of pieces) {
    if (isDeflated) inflater.push(piece);
    else chunks.push(piece);

    for (const bytes of chunks.splice(0)) {
      unpacked += bytes.length;
      if (unpacked > size) throw damaged();
      yield { bytes, fraction: unpacked / size };
    }
  }
  if (inflater.err || unpacked < size) throw damaged();
}
