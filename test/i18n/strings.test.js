import { globSync, readFileSync } from 'node:fs';

import en from '../../src/i18n/en.json';
import es from '../../src/i18n/es.json';

const flatten = (strings, prefix = '') =>
  Object.entries(strings).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flatten(value, `${prefix}${name}.`)
  );

const source = globSync('src/**/*.js')
  .map((file) => readFileSync(file, 'utf8'))
  .join('\n');
const keys = flatten(en).map(([key]) => key.replace(/_(one|other)$/, ''));

test('both languages have the same keys and placeholders', () => {
  const outline = (strings) =>
    flatten(strings).map(([key, text]) => [key, text.match(/{{\w+}}/g)?.sort()]);

  expect(outline(es)).toEqual(outline(en));
});

test('every string is used, by its key or as one of a group', () => {
  const isUsed = (key) =>
    source.includes(`'${key}'`) || source.includes(`\`${key.replace(/\w+$/, '')}$`);

  expect(keys.filter((key) => !isUsed(key))).toEqual([]);
});

test('every key that the code names exists', () => {
  const named = [...source.matchAll(/\bt\(\s*'([\w.]+)'/g)].map(([, key]) => key);

  expect(named.filter((key) => !keys.includes(key))).toEqual([]);
});

test('PRIVACY_POLICY.md says what the app’s own policy says', () => {
  const policy = readFileSync('PRIVACY_POLICY.md', 'utf8');

  expect(Object.values(en.privacy.bodies).filter((body) => !policy.includes(body))).toEqual([]);
});
