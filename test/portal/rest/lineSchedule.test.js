import { readFrequency } from '../../../src/portal/rest/frequency';
import { fetchLineSchedule } from '../../../src/portal/rest/lineSchedule';
import { fetchTripNotes } from '../../../src/portal/rest/tripNotes';
import { replying } from '../../support/portals';

const scheduleWith = (row) =>
  replying({
    frecuencias: null,
    planificadores: [
      {
        fechaInicio: '2026-09-01',
        fechaFin: '',
        bloquesIda: ['Uno', 'Dos', 'Tres'].map((nombre) => ({ nombre, tipo: '0' })),
        horarioIda: [{ horas: ['23:50', '--', '00:15'], frecuencia: 'LMXJVS--', ...row }],
      },
    ],
  });

const notesFrom = async (observaciones) =>
  (await fetchTripNotes(scheduleWith({ observaciones }), '2_1'))[0].notes;

test('a row skips the points it does not serve and carries on past midnight', async () => {
  const [{ calls }] = await fetchLineSchedule(scheduleWith(), '2_1');

  expect(calls).toEqual([
    { name: 'Uno', minute: 1430 },
    { name: 'Tres', minute: 1455 },
  ]);
});

test.each([
  ['LMXJV-DF', '', [0, 1, 2, 3, 4, 6], true],
  ['----VS-P', '', [4, 5], false],
  ['LV', 'Lunes a Viernes', [0, 1, 2, 3, 4], false],
  ['S', 'Sábados laborables', [5], false],
  ['S-D-F', 'Sábados, domingos y festivos', [5, 6], true],
  ['VS', 'Viernes y vísperas de festivo', [4], false],
  ['L-S', '', [0, 1, 2, 3, 4, 5], false],
])('the frequency %s "%s" is %j, and %s on holidays', (acronym, name, weekdays, onHolidays) => {
  expect(readFrequency(acronym, name)).toEqual({ weekdays, onHolidays });
});

test('an unknown frequency is not guessed', () => {
  expect(readFrequency('ESP', 'Especial feria')).toBeNull();
});

test.each([
  ['Sólo viernes,sábados y previo festivo', true],
  ['Circula solo los VIERNES, SABADOS Y PREVIOS FESTIVOS', true],
  ['viernes, sábados y pervio festivo', true],
  ['No circula viernes, sábados y previos festivos', false],
  ['De lunes a viernes lectivos', false],
])('whether "%s" limits a trip to eve nights is %s', async (words, expected) => {
  expect((await notesFrom(words))[0].eveNightsOnly).toBe(expected);
});

test('a remark for each frequency is split by its days', async () => {
  const notes = await notesFrom('Entra al polígono (LMXJV---),Directo (-----S--)');

  expect(notes.map(({ text, days }) => [text, days.weekdays.length])).toEqual([
    ['Entra al polígono', 5],
    ['Directo', 1],
  ]);
});

test('"adaptado a PMR" becomes a flag and the other words stay', async () => {
  expect(await notesFrom('Para en la feria. Servicio adaptado a PMR')).toMatchObject([
    { text: 'Para en la feria.', isStepFree: true },
  ]);
});

test('"no adaptado a PMR" gets no wheelchair flag', async () => {
  expect(await notesFrom('No adaptado a PMR')).toMatchObject([{ isStepFree: false }]);
});
