import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

import { findRecording, readRecordings } from './recordings';

// Few stops' departures and few consortiums' lists were recorded. Without these, every screen
// would carry an error banner.
const EMPTY_REPLIES = [
  [/\/servicios\?/, { servicios: [], horaIni: '2099-01-01 00:00', horaFin: '2099-01-01 01:00' }],
  [/^\/\d\/noticias\?/, { noticias: [] }],
  [/^\/\d\/lineas\?/, { lineas: [] }],
];

/** Serves a folder holding gtfs.zip and replies/ on loopback, at the portal's own paths. */
export const serveRecordedPortal = async (folder, port) => {
  const feed = readFileSync(path.join(folder, 'gtfs.zip'));
  const recordings = readRecordings(folder);

  const bodyFor = (url) => {
    if (url.endsWith('/gtfs.zip')) return feed;
    const request = url.replace('/Consorcios', '');
    const emptyReply = EMPTY_REPLIES.find(([pattern]) => pattern.test(request))?.[1];
    return findRecording(recordings, request)?.body ?? JSON.stringify(emptyReply);
  };

  const server = createServer(({ url }, response) => {
    const body = bodyFor(url);
    response.statusCode = body ? 200 : 404;
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.end(body ?? '<html><body>Not recorded</body></html>');
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, close: () => server.close() };
};
