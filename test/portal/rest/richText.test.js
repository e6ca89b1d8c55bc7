import { toParagraphs, toPlainText } from '../../../src/portal/rest/richText';

test('entities are decoded and styled spans rejoined', () => {
  expect(toPlainText('<span style="x">Ser&aacute;</span><span>n 2&nbsp;&euro;</span>')).toBe(
    'Serán 2 €'
  );
});

test('blank paragraphs are dropped', () => {
  expect(toParagraphs('<p>Uno</p><p>&nbsp;</p><div>Dos</div>')).toHaveLength(2);
});

test('list items get bullets or numbers', () => {
  const html = '<ul><li><p>a</p></li></ul><ol><li>b</li><li>c</li></ol>d';

  expect(toParagraphs(html).map(({ marker }) => marker)).toEqual(['•', '1.', '2.', null]);
});

test('table cells stay apart', () => {
  expect(toPlainText('<table><tr><td>08:00</td><td>08:30</td></tr></table>')).toBe('08:00 · 08:30');
});

test('scripts, styles and images leave nothing', () => {
  expect(toPlainText('<script>alert(1)</script><style>p{}</style><img src="x.png">Hola')).toBe(
    'Hola'
  );
});

test.each([
  ['https://example.org/a', 'https://example.org/a'],
  ['intent://scan', null],
  ['/relative', null],
])('a link to %s leads to %s', (href, url) => {
  expect(toParagraphs(`<a href="${href}">aquí</a>`)[0].spans).toEqual([
    { text: 'aquí', isBold: false, url },
  ]);
});
