import { intercityFares, jumps, salesPoints, urbanFares, zones } from './fareReplies';
import {
  lineDetail,
  lineList,
  lineSchedule,
  lineStops,
  stopList,
  stopServices,
} from './lineReplies';
import { noticeDetail, noticeList } from './noticeReplies';
import { sampleTables, zipTables } from './sampleFeed';
import { sampleNetwork } from './sampleNetwork';
import consortiums from '../../src/data/consortiums.json';
import PortalError from '../../src/portal/PortalError';

let feed;

/** A DataSource that serves the sample network in the portal's raw formats. */
export const createSamplePortal = (clock) => {
  const aboutLine = (reply) => (network, lineId) =>
    reply(network.lines.find(({ id }) => id === Number(lineId)));

  const endpoints = [
    [/^configuracion\?/, () => ({ horaCorte: '1900-01-01 04:00:00.000' })],
    [/^paradas\?/, stopList],
    [
      /^paradas\/(\d+)\/servicios\?horaIni=([^&]+)/,
      (network, id, start) => stopServices(network, Number(id), start),
    ],
    [/^lineas\?/, lineList],
    [/^lineas\/(\d+)\?/, aboutLine(lineDetail)],
    [/^lineas\/(\d+)\/paradas\?/, aboutLine(lineStops)],
    [/^horarios_lineas\?linea=(\d+)/, aboutLine(lineSchedule)],
    [/^zonas\?/, zones],
    [/^saltos\?/, jumps],
    [/^tarifas_interurbanas\?/, intercityFares],
    [/^tarifas_urbanas\?/, urbanFares],
    [/^puntos_venta\?/, salesPoints],
    [/^noticias\?/, () => noticeList(clock.now())],
    [/^noticias\/(\d+)\?/, (_, id) => noticeDetail(id)],
  ];

  return {
    getReply: async (path) => {
      const [, consortiumId, request] = path.match(/^\/(\d)\/(.*)$/);
      const [pattern, reply] = endpoints.find(([each]) => each.test(request)) ?? [];
      if (!pattern) throw new PortalError('refused', `The sample has no ${path}`);
      return JSON.stringify(
        reply(sampleNetwork(Number(consortiumId)), ...request.match(pattern).slice(1))
      );
    },

    getFeed: async ({ onProgress }) => {
      feed ??= zipTables(sampleTables(consortiums.map(({ id }) => sampleNetwork(id))));
      onProgress?.({ receivedBytes: feed.length, totalBytes: feed.length });
      return feed;
    },
  };
};
