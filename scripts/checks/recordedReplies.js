// Passes every recorded reply of an endpoint that the app uses through its schema.
import assert from 'node:assert/strict';

import { READERS } from '../../dev/recordedPortal/readers';
import { openPortal } from '../../src/portal/openPortal';

const endpointOf = ({ request }) => request.replace(/^\/\d\/|\?.*/g, '').replace(/\d+/, ':id');

const portalGiving = ({ request, body }) =>
  openPortal({ getReply: async () => body }, Number(request[1]));

/** How many rows a list should give. Lists that merge or drop rows by design are not counted. */
const ROW_COUNTS = {
  paradas: ({ paradas }) => paradas.filter(({ latitud }) => latitud).length,
  noticias: ({ noticias }) => noticias.length,
  zonas: ({ zonas }) => zonas.length,
  horarios_lineas: ({ planificadores }) =>
    planificadores.flatMap((plan) => [plan.horarioIda ?? [], plan.horarioVuelta ?? []].flat())
      .length,
};

export const checkReplies = async (recordings) => {
  const good = recordings.filter((each) => each.status === 200 && endpointOf(each) in READERS);
  for (const recording of good) {
    const endpoint = endpointOf(recording);
    const data = await READERS[endpoint](portalGiving(recording));
    if (ROW_COUNTS[endpoint])
      assert.equal(
        data.length,
        ROW_COUNTS[endpoint](JSON.parse(recording.body)),
        `${recording.file} lost rows`
      );
  }

  // Even if it came with a 200, no schema may take an error's body for data.
  const errors = recordings.filter(({ status }) => status !== 200);
  for (const recording of errors) {
    for (const read of Object.values(READERS))
      await assert.rejects(read(portalGiving(recording)), { reason: 'malformed' }, recording.file);
  }
  console.log(
    `${good.length} recorded replies were read and ${errors.length} error replies rejected`
  );
};
