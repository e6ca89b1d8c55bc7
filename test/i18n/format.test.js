import { createFormat } from '../../src/i18n/createFormat';
import { createI18n } from '../../src/i18n/createI18n';

const formatIn = (language) => createFormat(createI18n(language).t, language);

test.each([
  [999.4, 'en', '999 m'],
  [999.6, 'en', '1.0 km'],
  [1260, 'es', '1,3 km'],
])('%s metres in %s read "%s"', (metres, language, text) => {
  expect(formatIn(language).distance(metres)).toBe(text);
});

test('a date and time are Madrid’s', () => {
  expect(formatIn('en').dateAndTime(Date.parse('2026-10-05T23:30+01:00'))).toBe(
    '6 Oct 2026, 00:30'
  );
});
