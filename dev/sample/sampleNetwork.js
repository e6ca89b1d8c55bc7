// One made-up network, laid around each consortium's centre under the names of its towns.
import { TOWNS } from './towns';
import { findConsortium } from '../../src/data/findConsortium';

const [CITY, NEAR, FAR, SOUTH, REMOTE] = [0, 1, 2, 3, 4];
const ZONE_OF_TOWN = ['A', 'B', 'C', 'B', 'D'];

// Id, name, town, and kilometres north and east of the centre.
const STOPS = [
  [1, 'Estación de Autobuses', CITY, 0, 0],
  [2, 'Hospital Universitario', CITY, 0.6, -0.3],
  [3, 'Rtda. del Estadio', CITY, 1.3, -0.5],
  [4, 'Avda. de Andalucía', NEAR, 2.9, -2.2],
  [5, 'Polígono "La Vega"', NEAR, 3.3, -3.1],
  [6, 'Av. de Andalucía', FAR, 4.9, -5.6],
  [7, 'Ayuntamiento', FAR, 5, -6.5],
  [8, 'Pza. Mayor', CITY, -0.4, 0.5],
  [9, 'Ctra. de la Sierra', SOUTH, -3.6, 1.2],
  [10, 'Centro de Salud', SOUTH, -4.6, 2],
  [11, 'Campus Universitario', CITY, 0.9, 1.4],
  [12, 'C/ Real', REMOTE, 7.5, -10],
  [13, 'Parque Tecnológico', CITY, -1.8, -1.5],
];
const TWIN = 100;
const TERMINI = [1, 7, 10, 12, 13];

const every = (step, firstHour, lastHour) =>
  Array.from(
    { length: ((lastHour - firstHour) * 60) / step + 1 },
    (_, turn) => firstHour * 60 + turn * step
  );

// Days are written as Granada writes them: a place for each weekday, then F for holidays.
const WEEKDAYS = 'LMXJV---';
const DAILY = 'LMXJVSDF';

// Each run leaves from both ends at its `starts`.
const linesBetween = (towns) => [
  {
    id: 1,
    code: 'M-110',
    name: `${towns[CITY]} - ${towns[NEAR]} - ${towns[FAR]}`,
    stopIds: [1, 2, 3, 4, 5, 6, 7],
    runs: [
      { days: WEEKDAYS, starts: every(30, 6.5, 22), note: 'Servicio adaptado a PMR' },
      { days: WEEKDAYS, starts: [7 * 60 + 15], skips: [4, 5], note: 'Directo' },
      { days: '----V---', starts: [23 * 60] },
      { days: '-----S--', starts: every(60, 8, 22) },
      { days: '------DF', starts: every(120, 9.25, 21.25) },
      // As in the real feed, only the note limits this one to the weekend.
      { days: 'LMXJVS--', starts: [90], note: 'Solo viernes, sábados y vísperas de festivo' },
    ],
  },
  {
    id: 2,
    code: 'M-20',
    name: `${towns[CITY]} - ${towns[SOUTH]}`,
    stopIds: [1, 8, 9, 10],
    runs: [{ days: DAILY, starts: every(60, 6.75, 21.75) }],
  },
  {
    id: 3,
    code: 'M-3',
    name: `Circular ${towns[CITY]} - Campus`,
    stopIds: [1, 8, 11, 2, 1],
    isOneWay: true,
    runs: [{ days: WEEKDAYS, starts: every(20, 7.5, 20.5) }],
  },
  {
    id: 4,
    code: 'M-240',
    name: `${towns[FAR]} - ${towns[REMOTE]}`,
    stopIds: [7, 12],
    runs: [{ days: WEEKDAYS, starts: every(120, 7.75, 19.75) }],
  },
  {
    id: 5,
    code: 'T-1',
    name: `${towns[CITY]} - Parque Tecnológico`,
    stopIds: [1, 13],
    isTram: true,
    runs: [{ days: DAILY, starts: every(30, 7.25, 22.25) }],
  },
];

const MINUTES_BETWEEN_STOPS = 4;

/** Stops, and lines with their ways (outbound, return), each with its stops and trips. */
export const sampleNetwork = (consortiumId) => {
  const { centerLat, centerLng } = findConsortium(consortiumId);
  const towns = TOWNS[consortiumId];
  const listedStops = STOPS.map(([id, name, town, north, east]) => ({
    id,
    name,
    town: towns[town],
    zone: ZONE_OF_TOWN[town],
    lat: centerLat + north / 111,
    lng: centerLng + east / 89,
  }));

  const acrossTheRoad = (stop) =>
    TERMINI.includes(stop.id)
      ? stop
      : { ...stop, id: stop.id + TWIN, name: `${stop.name} V`, lng: stop.lng - 0.0004 };

  const toWay = (stops, runs) => ({
    stops,
    trips: runs.flatMap(({ starts, skips = [], days, note = '' }) =>
      starts.map((start) => ({
        days,
        note,
        calls: stops
          .filter(({ id }) => !skips.includes(id % TWIN))
          .map((stop, position) => ({ stop, minute: start + position * MINUTES_BETWEEN_STOPS })),
      }))
    ),
  });

  const lines = linesBetween(towns).map(({ stopIds, runs, isOneWay, ...line }) => {
    const outbound = stopIds.map((id) => listedStops.find((stop) => stop.id === id));
    const ways = isOneWay ? [outbound] : [outbound, outbound.map(acrossTheRoad).reverse()];
    // Seville keeps an internal number as the code, and opens the name with the public one.
    const naming = consortiumId === 1 && {
      code: `${1000 + line.id}`,
      name: `${line.code} ${line.name}`,
    };
    return { ...line, ...naming, ways: ways.map((stops) => toWay(stops, runs)) };
  });

  return { consortiumId, towns, listedStops, lines };
};
