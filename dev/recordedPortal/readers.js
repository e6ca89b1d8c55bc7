import { FARE_TABLES } from '../../src/portal/fareTables';
import { fetchLineSchedule } from '../../src/portal/rest/lineSchedule';
import { fetchLineShapes } from '../../src/portal/rest/lineShapes';
import { fetchLineStops } from '../../src/portal/rest/lineStops';
import { fetchListedLines } from '../../src/portal/rest/listedLines';
import { fetchListedStops } from '../../src/portal/rest/listedStops';
import { fetchNightCutOff } from '../../src/portal/rest/nightCutOff';
import { fetchNoticeBody } from '../../src/portal/rest/noticeBody';
import { fetchNotices } from '../../src/portal/rest/notices';
import { fetchSalesPoints } from '../../src/portal/rest/salesPoints';
import { fetchStopDepartures } from '../../src/portal/rest/stopDepartures';

const MORNING = Date.parse('2026-10-05T08:00+02:00');

/** The app's reader of each endpoint that it uses, by path. Where one needs an id, it asks for 1. */
export const READERS = {
  configuracion: fetchNightCutOff,
  paradas: fetchListedStops,
  'paradas/:id/servicios': (portal) => fetchStopDepartures(portal, portal.toAppId(1), MORNING),
  lineas: fetchListedLines,
  'lineas/:id': (portal) => fetchLineShapes(portal, portal.toAppId(1)),
  'lineas/:id/paradas': (portal) => fetchLineStops(portal, portal.toAppId(1)),
  horarios_lineas: (portal) => fetchLineSchedule(portal, portal.toAppId(1)),
  tarifas_interurbanas: FARE_TABLES.intercity,
  tarifas_urbanas: FARE_TABLES.urban,
  zonas: FARE_TABLES.zones,
  saltos: FARE_TABLES.jumps,
  puntos_venta: fetchSalesPoints,
  noticias: fetchNotices,
  'noticias/:id': (portal) => fetchNoticeBody(portal, portal.toAppId(1)),
};
