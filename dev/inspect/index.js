// Answers questions about a recorded feed with the app's own code: one JSON question a line on
// standard input, one JSON answer a line on standard output.
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { QUESTIONS } from './questions';
import { findConsortium } from '../../src/data/findConsortium';
import { importTimetable } from '../../src/portal/feed/importTimetable';
import { openNetwork } from '../../src/transit/network';
import { remember } from '../../src/transit/remember';

const readFeed = (portalFolder) => {
  const file = portalFolder && path.join(portalFolder, 'gtfs.zip');
  if (file && existsSync(file)) return readFileSync(file);
  throw new Error('Usage: npm run -s inspect -- PORTAL_FOLDER (a folder that holds gtfs.zip)');
};

/** A question names its consortium outright, or through the prefix of a stop id. */
const consortiumOf = ({ consortium, stop, origin }) => {
  const id = Number.parseInt(consortium ?? stop ?? origin, 10);
  if (findConsortium(id)) return id;
  throw new Error('Give a "consortium" from 1 to 9, or a "stop" or "origin" such as "3_47"');
};

const openAsStored = async (zipBytes, consortiumId) => {
  const stored = JSON.stringify(await importTimetable(zipBytes, consortiumId));
  return openNetwork(JSON.parse(stored));
};

const inspect = async (portalFolder) => {
  const zipBytes = readFeed(portalFolder);
  const networks = new Map();
  const answer = async (question) => {
    if (!Object.hasOwn(QUESTIONS, question?.ask)) {
      throw new Error(`"ask" must be one of ${Object.keys(QUESTIONS).join(', ')}`);
    }
    const network = remember(networks, consortiumOf(question), (id) => openAsStored(zipBytes, id));
    return QUESTIONS[question.ask](await network, question);
  };

  for await (const line of createInterface({ input: process.stdin })) {
    if (line.trim() === '') continue;
    try {
      console.log(JSON.stringify(await answer(JSON.parse(line))));
    } catch (error) {
      throw new Error(`Cannot answer ${line}\n${error.message}`, { cause: error });
    }
  }
};

inspect(process.argv[2]).catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
