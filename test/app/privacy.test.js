import { PORTAL_URL, createHttpDataSource } from '../../src/portal/httpDataSource';
import { openApp } from '../support/app';
import { visitEveryScreen } from '../support/everyScreen';
import { portalWith } from '../support/portals';

// Every part of these is a fixed word, a portal id or the time: there is no room for a position or a card.
const ALLOWED_PATHS = [
  /^\/datos\/UNIFICADO\/gtfs\.zip$/,
  /^\/Consorcios\/3\/[a-z_]+(\/\d+(\/paradas)?)?\?lang=ES$/,
  /^\/Consorcios\/3\/horarios_lineas\?linea=\d+&frecuencia=&dia=&mes=&lang=ES$/,
  /^\/Consorcios\/3\/paradas\/\d+\/servicios\?horaIni=05-10-2026\+\d\d:\d\d&lang=ES$/,
];

const isAllowed = ([url, options]) =>
  url.startsWith(`${PORTAL_URL}/`) &&
  ALLOWED_PATHS.some((path) => path.test(url.slice(PORTAL_URL.length))) &&
  Object.keys(options).every((option) => ['signal', 'credentials'].includes(option));

/** Answers `fetch` from the sample portal, so that nothing leaves this process. */
const fetchFromSample = () => {
  const portal = portalWith();
  return async (url) => {
    if (!url.endsWith('.zip'))
      return { ok: true, text: () => portal.getReply(url.split('/Consorcios')[1]) };
    const reads = [{ value: await portal.getFeed({}) }, { done: true }];
    return {
      ok: true,
      headers: new Map(),
      body: { getReader: () => ({ read: async () => reads.shift() }) },
    };
  };
};

test('a walk through the whole app asks only the portal, and sends no position or card read', async () => {
  const fetch = jest.spyOn(globalThis, 'fetch').mockImplementation(fetchFromSample());
  await openApp({ portal: createHttpDataSource(PORTAL_URL) });
  await visitEveryScreen();

  expect(fetch.mock.calls.length).toBeGreaterThan(15);
  expect(fetch.mock.calls.filter((call) => !isAllowed(call))).toEqual([]);
});

test('the rider’s position is never stored', async () => {
  const granted = async () => 'granted';
  const location = {
    getPermission: granted,
    askPermission: granted,
    getPosition: async () => ({ lat: 37.1837771, lng: -3.6057771 }),
  };
  const { storage } = await openApp({ services: { location } });
  await visitEveryScreen();

  expect([...storage.rows].join()).not.toMatch(/37\.18377|3\.60577/);
});
