import * as fc from 'fast-check';

import { searchLines } from '../../src/transit/lines';
import { indexByText, search } from '../../src/transit/textSearch';
import { forAll } from '../support/forAll';

const find = (query, names) =>
  search(
    indexByText(names, (name) => name),
    query
  );

describe('lines', () => {
  const lines = [
    { code: 'M-110', name: 'Málaga - Torremolinos' },
    { code: 'M-177', name: 'Guillena - Sevilla' },
  ];

  test.each(['m177', 'M-177', '177', ' m 177 ', 'sevilla guillena'])(
    '"%s" finds M-177, once',
    (query) => {
      expect(searchLines(lines, query)).toEqual([lines[1]]);
    }
  );

  test('"malaga" finds Málaga', () => {
    expect(searchLines(lines, 'malaga')).toEqual([lines[0]]);
  });
});

describe('stops', () => {
  test.each([
    [['Avenida Sur', 'Avda. Sur', 'Av Sur']],
    [['Carretera Sur', 'Ctra. Sur']],
    [['Rotonda Sur', 'Rtda Sur']],
    [['Calle Sur', 'C/Sur']],
    [['Plaza Sur', 'Pza. Sur']],
  ])('each of %j finds them all', (names) => {
    expect(names.map((query) => find(query, names))).toEqual(names.map(() => names));
  });

  test('case, accents, punctuation and word order make no difference', () => {
    const names = ['Avda. de Andalucía, Cájar', 'Avda. de Andalucía, Atarfe', 'Peñuelas'];
    const words = fc.shuffledSubarray(['avenida', 'Andalucía', 'CAJAR'], { minLength: 3 });
    forAll(
      words,
      fc.constantFrom(' ', '  ', ', ', '.', '\u00a0'),
      fc.constantFrom('NFC', 'NFD'),
      (order, gap, form) => {
        expect(find(`${gap}${order.join(gap)}`.normalize(form), names)).toEqual([names[0]]);
      }
    );
  });

  test('a whole word ranks above the start of one', () => {
    expect(find('sol', ['Solana', 'Puerta del Sol'])).toEqual(['Puerta del Sol', 'Solana']);
  });
});
