// A damaged table often unpacks into plausible times, and only the zip's checksums can tell. fflate
// neither checks nor reveals them, so the directory that holds them is read here. The offsets are
// those of the zip format's specification (APPNOTE.TXT).
import PortalError from '../PortalError';

const END_RECORD = { signature: 0x06054b50, length: 22 };
const DIRECTORY_RECORD = { signature: 0x02014b50, length: 46 };
const LOCAL_RECORD = { signature: 0x04034b50, length: 30 };
const MAX_COMMENT_LENGTH = 0xffff;
const STORED = 0;

/** The fixed fields of a record, or null if no record of that kind starts there. */
const recordAt = (zip, start, { signature, length }) => {
  if (start + length > zip.length) return null;
  const view = new DataView(zip.buffer, zip.byteOffset + start, length);
  const short = (offset) => view.getUint16(offset, true);
  const long = (offset) => view.getUint32(offset, true);
  return long(0) === signature ? { short, long, end: start + length } : null;
};

const findEndRecord = (zip) => {
  const latest = zip.length - END_RECORD.length;
  for (let start = latest; start >= Math.max(0, latest - MAX_COMMENT_LENGTH); start--) {
    const record = zip[start] === END_RECORD.signature % 256 && recordAt(zip, start, END_RECORD);
    if (record) return record;
  }
  throw new PortalError('malformed', 'The feed is not a zip file, or is cut short');
};

const damaged = () => new PortalError('malformed', "The feed's list of files is damaged");

const nameAfter = (zip, record, length) =>
  new TextDecoder().decode(zip.subarray(record.end, record.end + length));

const readEntry = (zip, record) => {
  const name = nameAfter(zip, record, record.short(28));
  const local = recordAt(zip, record.long(42), LOCAL_RECORD);
  // No checksum covers a name, but a zip holds each one twice.
  if (!local || nameAfter(zip, local, local.short(26)) !== name) throw damaged();
  const start = local.end + local.short(26) + local.short(28);
  return {
    name,
    isCompressed: record.short(10) !== STORED,
    checksum: record.long(16),
    data: zip.subarray(start, start + record.long(20)),
    size: record.long(24),
  };
};

/** The files in a zip, still packed: `[{ name, isCompressed, checksum, data, size }]`. */
export const listZipEntries = (zip) => {
  const endRecord = findEndRecord(zip);
  const entries = [];
  let record = recordAt(zip, endRecord.long(16), DIRECTORY_RECORD);
  while (record) {
    entries.push(readEntry(zip, record));
    const next = record.end + record.short(28) + record.short(30) + record.short(32);
    record = recordAt(zip, next, DIRECTORY_RECORD);
  }
  if (entries.length !== endRecord.short(10)) throw damaged();
  return entries;
};
