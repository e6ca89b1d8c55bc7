import assert from 'node:assert/strict';

import { findRecording } from '../../dev/recordedPortal/recordings';
import { importTimetable } from '../../src/portal/feed/importTimetable';
import { openPortal } from '../../src/portal/openPortal';
import { fetchTripNotes } from '../../src/portal/rest/tripNotes';
import { dayOf, daysFrom } from '../../src/transit/days';
import { openNetwork } from '../../src/transit/network';
import { tripsOn } from '../../src/transit/runningTrips';
import { noteOn } from '../../src/transit/tripNotes';

const DAYS = daysFrom(dayOf(2026, 10, 5), 35);
const LEAST_SHARE = 0.8;

/** Reports how many of a consortium's recorded notes find their trip in the feed. */
export const checkNotes = async (recordings, zipBytes, consortiumId) => {
  const network = openNetwork(await importTimetable(zipBytes, consortiumId));
  const getReply = async (path) => findRecording(recordings, path)?.body ?? '{"planificadores":[]}';
  const notesByRoute = {};
  for (const id of network.routeById.keys())
    notesByRoute[id] = await fetchTripNotes(openPortal({ getReply }, consortiumId), id);

  const notesOn = (day) =>
    network.patterns
      .flatMap((pattern) => tripsOn(network, pattern, day))
      .map((trip) => noteOn(network, notesByRoute, trip, day));
  const attached = new Set(DAYS.flatMap(notesOn));
  const notes = Object.values(notesByRoute)
    .flat()
    .flatMap((row) => row.notes);
  const found = notes.filter((note) => attached.has(note));

  console.log(
    `Consortium ${consortiumId}: ${found.length} of ${notes.length} notes found their trip`
  );
  assert(found.length >= notes.length * LEAST_SHARE);
};
