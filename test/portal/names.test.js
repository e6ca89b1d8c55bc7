import { identifyLine, riderStopNames } from '../../src/portal/names';
import { townName } from '../../src/portal/rest/townName';

test.each([
  ['Ermita V', 'Ermita'],
  ['Ermita(V)', 'Ermita'],
  ['Ermita - (I)', 'Ermita'],
  ['Ermita I', 'Ermita'],
  [' Plaza  De La\u00a0Paz ( Norte )\0', 'Plaza de la Paz (Norte)'],
  ['ESTACIÓN DE AUTOBUSES', 'Estación de Autobuses'],
])('the stop %j reads "%s"', (portalName, name) => {
  expect(riderStopNames([portalName])).toEqual([name]);
});

test('a final I is a numeral when there is a II', () => {
  expect(riderStopNames(['Caliza I V', 'Caliza Ii'])).toEqual(['Caliza I', 'Caliza II']);
});

test('in Seville the code opens the name', () => {
  expect(identifyLine(1, '1720', 'M-170A  Camas -Sevilla (Por A-49)')).toEqual({
    id: '1_M-170A',
    code: 'M-170A',
    name: 'Camas - Sevilla (Por A-49)',
  });
});

test.each([
  ['QUINTO (Dos Hermanas) zonaC', 'DOS HERMANAS', 'Quinto (Dos Hermanas)'],
  ['Cártama Estación', 'Cártama', 'Cártama Estación'],
  ['Diseminado', 'Padul', 'Padul'],
])('"%s" in "%s" reads "%s"', (nucleo, municipio, name) => {
  expect(townName({ nucleo, municipio })).toBe(name);
});
