import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { checkNotes } from './recordedNotes';
import { checkReplies } from './recordedReplies';
import { readRecordings } from '../../dev/recordedPortal/recordings';

const CADIZ_AND_GRANADA = [2, 3];

const checkRecordedPortal = async (folder) => {
  const recordings = readRecordings(folder);
  await checkReplies(recordings);
  const zipBytes = readFileSync(path.join(folder, 'gtfs.zip'));
  for (const consortiumId of CADIZ_AND_GRANADA)
    await checkNotes(recordings, zipBytes, consortiumId);
};

assert(process.argv[2], 'Usage: npx tsx scripts/checks/recordedPortal.js PORTAL_FOLDER');
checkRecordedPortal(process.argv[2]);
