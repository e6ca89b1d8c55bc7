import { Unzip, UnzipPassThrough, unzipSync } from 'fflate';

import { MAX_UNPACKED_BYTES, MAX_ZIPPED_BYTES } from './limits';
import PortalError from '../PortalError';

const DEFLATED = 8;
// About a thousand rows.
const PIECE_BYTES = 4096;

// Leaves a file packed, so that tables can be unpacked in the order in which they are needed.
class KeepPacked extends UnzipPassThrough {
  static compression = DEFLATED;
}

/** The directory closes the zip, so a download cut short has none. */
const readDirectory = (zipBytes) => {
  const directory = [];
  const listOnly = (entry) => {
    directory.push(entry);
    return false;
  };
  unzipSync(zipBytes, { filter: listOnly });
  return directory;
};

const splitIntoFiles = async (zipBytes, pace) => {
  const piecesByName = new Map();
  const unzip = new Unzip((file) => {
    piecesByName.set(file.name, []);
    file.ondata = (error, piece) => {
      if (error) throw error;
      piecesByName.get(file.name).push(piece);
    };
    file.start();
  });
  unzip.register(KeepPacked);

  for (let start = 0; start < zipBytes.length; start += PIECE_BYTES) {
    const end = start + PIECE_BYTES;
    orMalformed(() => unzip.push(zipBytes.subarray(start, end), end >= zipBytes.length));
    await pace();
  }
  return piecesByName;
};

const orMalformed = (readZip) => {
  try {
    return readZip();
  } catch (cause) {
    throw new PortalError('malformed', 'The feed is not a whole zip file', { cause });
  }
};

const refuseOver = (limit, bytes) => {
  if (bytes > limit) throw new PortalError('tooLarge', `The feed is over ${limit} bytes`);
};

/** A zip's files by name, still packed: `{ name, size, isDeflated, pieces }`. */
export const readPackedFiles = async (zipBytes, pace) => {
  refuseOver(MAX_ZIPPED_BYTES, zipBytes.length);
  const directory = orMalformed(() => readDirectory(zipBytes));
  refuseOver(
    MAX_UNPACKED_BYTES,
    directory.reduce((sum, { originalSize }) => sum + originalSize, 0)
  );

  const piecesByName = await splitIntoFiles(zipBytes, pace);
  if (
    directory.length !== piecesByName.size ||
    directory.some(({ name }) => !piecesByName.has(name))
  ) {
    throw new PortalError('malformed', "The feed's files are not the ones that it lists");
  }
  return new Map(
    directory.map(({ name, originalSize, compression }) => [
      name,
      {
        name,
        size: originalSize,
        isDeflated: compression === DEFLATED,
        pieces: piecesByName.get(name),
      },
    ])
  );
};
