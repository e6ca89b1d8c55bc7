import { once } from 'node:events';
import { createServer } from 'node:http';

const servers = [];

afterEach(() => servers.splice(0).forEach((server) => server.close().closeAllConnections()));

/** Serves `handle` on loopback until the test ends, and gives its address. */
export const serve = async (handle) => {
  const server = createServer(handle);
  servers.push(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${server.address().port}`;
};
