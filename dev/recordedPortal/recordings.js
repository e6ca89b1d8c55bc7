import { readFileSync } from 'node:fs';
import path from 'node:path';

/** A request without the parameters that recordings differ in. Only a timetable's line matters. */
const endpointOf = (request) => {
  const { pathname, searchParams } = new URL(request, 'http://localhost');
  return searchParams.has('linea') ? `${pathname}?linea=${searchParams.get('linea')}` : pathname;
};

/** The replies in a recorded folder, as `[{ file, request, status, body }]`. */
export const readRecordings = (folder) => {
  const read = (file) => readFileSync(path.join(folder, 'replies', file), 'utf8');
  return JSON.parse(read('index.json')).map(({ file, request, status }) => ({
    file,
    request,
    status: status ?? 200,
    body: read(file),
  }));
};

/** The best good recording for a request: one for every day rather than one for a single date. */
export const findRecording = (recordings, request) => {
  const matches = recordings.filter(
    (each) => each.status === 200 && endpointOf(each.request) === endpointOf(request)
  );
  return matches.find((each) => !/dia=\d/.test(each.request)) ?? matches[0];
};
