import { fetchIntercityFares } from '../../../src/portal/rest/intercityFares';
import { fetchJumps } from '../../../src/portal/rest/jumps';
import { fetchListedLines } from '../../../src/portal/rest/listedLines';
import { fetchListedStops } from '../../../src/portal/rest/listedStops';
import { fetchNightCutOff } from '../../../src/portal/rest/nightCutOff';
import { fetchNotices } from '../../../src/portal/rest/notices';
import { fetchStopDepartures } from '../../../src/portal/rest/stopDepartures';
import { instant } from '../../support/networks';
import { replying } from '../../support/portals';

const STOP = { idParada: '7', nombre: 'Ermita', latitud: '36.5', longitud: '-6.2' };

test('a stop without coordinates is skipped', async () => {
  const stops = await fetchListedStops(
    replying({ paradas: [STOP, { ...STOP, idParada: '8', latitud: '' }] })
  );

  expect(stops.map(({ id }) => id)).toEqual(['2_7']);
});

test('numbers are read whether or not they come as strings', async () => {
  const asNumbers = { ...STOP, idParada: 7, latitud: 36.5, longitud: -6.2 };

  expect(await fetchListedStops(replying({ paradas: [asNumbers] }))).toEqual(
    await fetchListedStops(replying({ paradas: [STOP] }))
  );
});

test.each([[{ error: 'Mal' }], [{ paradas: 'none' }], [{ paradas: [{ id: 7 }] }], [null]])(
  'the reply %j is rejected whole',
  async (reply) => {
    await expect(fetchListedStops(replying(reply))).rejects.toMatchObject({ reason: 'malformed' });
  }
);

test('a price without a leading zero is read exactly', async () => {
  const reply = { tarifasInterurbanas: [{ saltos: '0', bs: '1.5500000', tarjeta: '.6100000' }] };

  expect(await fetchIntercityFares(replying(reply))).toEqual([
    { jumps: 0, cashEur: 1.55, cardEur: 0.61 },
  ]);
});

test('the placeholder row of the jumps is skipped', async () => {
  expect(
    await fetchJumps(replying({ saltos: [{ origen: '--', destino: '--', saltos: '-1' }] }))
  ).toEqual([]);
});

test('the night cut-off is read from its timestamp', async () => {
  expect(await fetchNightCutOff(replying({ horaCorte: '1900-01-01 04:30:00.000' }))).toBe(270);
});

test.each([
  ['AUTOBUS', 'bus'],
  ['Bus metropolitano', 'bus'],
  ['BARCO', 'ferry'],
  ['CERCANÍAS', 'train'],
  ['TRAMBAHÍA', 'tram'],
  ['Metro', 'metro'],
])('the mode "%s" is %s', async (modo, mode) => {
  const [line] = await fetchListedLines(
    replying({ lineas: [{ idLinea: '1', codigo: 'L', nombre: 'Uno', modo }] })
  );

  expect(line.mode).toBe(mode);
});

test('a notice without a title takes what it does have', async () => {
  const row = {
    idNoticia: '1',
    titulo: '',
    subTitulo: '<p> </p>',
    resumen: '__',
    categoria: 'BARCOS',
    fechaInicio: '2026-09-15',
  };
  const [notice] = await fetchNotices(replying({ noticias: [row] }));

  expect(notice.title).toBe('Barcos');
});

describe('a stop’s departures', () => {
  const service = { idLinea: '9', linea: 'T-1', servicio: '00:10', sentido: '1' };
  const fetchWith = (...servicios) =>
    fetchStopDepartures(
      replying({ servicios, horaIni: '2026-10-05 23:30', horaFin: '2026-10-06 00:30' }),
      '2_7',
      instant('2026-10-05T23:31+02:00')
    );

  test('are dated tomorrow when they are past midnight', async () => {
    expect((await fetchWith(service))[0].time).toBe(instant('2026-10-06T00:10+02:00'));
  });

  test('count a repeated row once', async () => {
    expect(await fetchWith(service, service)).toHaveLength(1);
  });

  test('leave out calls that only set down', async () => {
    expect(await fetchWith({ ...service, tipo: '2' })).toEqual([]);
  });
});
