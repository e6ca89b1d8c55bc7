import * as fc from 'fast-check';
import { Zip, ZipDeflate, unzipSync } from 'fflate';

import PortalError from '../../../src/portal/PortalError';
import { importShapes } from '../../../src/portal/feed/importShapes';
import { importTimetable } from '../../../src/portal/feed/importTimetable';
import { openNetwork } from '../../../src/transit/network';
import { tablesWith, tripRows, zipOf } from '../../support/feeds';
import { forAllAsync } from '../../support/forAll';

const tables = tablesWith(
  {
    stops: ['1_4,"Oasis " Viveros "",37.44,-5.97'],
    routes: ['1_428,CTMAS,"1776","M-177 Torre - Sevilla (Directo)",3'],
    calendar_dates: ['1_sun,20260604,1', '1_sun,20260422,1', '1_week,20261224,2'],
  },
  tripRows('1_b', ['1_3 07:00', '1_2 07:20', '1_1 07:35']),
  tripRows('1_c', ['1_1 23:50', '1_4 24:10 1,0', '1_3 24:25'], { route: '1_428', direction: 1 }),
  tripRows('1_d', ['1_3 10:00', '1_1 10:25'], { route: '1_428', service: '1_sun' })
);

const importAll = async (zip) => ({
  timetable: await importTimetable(zip, 1),
  shapes: await importShapes(zip, 1),
});

const importOrRefuse = (zip) =>
  importAll(zip).catch((error) => {
    if (error instanceof PortalError) return null;
    throw error;
  });

const shuffled = (items) => fc.shuffledSubarray(items, { minLength: items.length });

const rearrangedTable = ([name, [header, ...rows]]) =>
  fc.tuple(shuffled(rows), shuffled([...header.split(',').keys()])).map(([newRows, columns]) => {
    const rearrange = (line) => columns.map((at) => line.split(',')[at]).join(',');
    return [name, [header, ...newRows].map(rearrange)];
  });

test('the order of files, columns and rows makes no difference', async () => {
  const expected = await importAll(zipOf(tables));
  const rearranged = fc.tuple(...Object.entries(tables).map(rearrangedTable)).chain(shuffled);

  await forAllAsync(rearranged, async (files) => {
    expect(await importAll(zipOf(Object.fromEntries(files)))).toEqual(expected);
  });
});

test('a BOM, line endings, spaces and packing make no difference', async () => {
  const expected = await importAll(zipOf(tables));
  const styles = fc.record({
    bom: fc.constantFrom('', '\ufeff'),
    newline: fc.constantFrom('\n', '\r\n'),
    closingNewlines: fc.nat(2),
    comma: fc.constantFrom(',', ', '),
    level: fc.nat(9),
  });

  await forAllAsync(styles, async ({ bom, newline, closingNewlines, comma, level }) => {
    const toText = (lines) =>
      bom + lines.join(newline).replaceAll(',', comma) + newline.repeat(closingNewlines);
    expect(await importAll(zipOf(tables, { toText, level }))).toEqual(expected);
  });
});

test('a zip with a damaged byte is refused, or gives a timetable that opens', async () => {
  const zip = zipOf(tables);
  const damages = fc.noBias(fc.tuple(fc.nat(zip.length - 1), fc.nat(255)));

  await forAllAsync(damages, async ([at, byte]) => {
    const imported = await importOrRefuse(zip.with(at, byte));

    expect(() => imported && openNetwork(imported.timetable)).not.toThrow();
  });
});

test('tables with garbled text are refused, or give a timetable that stores and opens', async () => {
  const garblings = fc.record({
    name: fc.constantFrom(...Object.keys(tables)),
    position: fc.nat(),
    length: fc.nat(20),
    junk: fc.string({ unit: fc.constantFrom(...'",\n\r\0 1_:-.eñ'), maxLength: 6 }),
  });

  await forAllAsync(garblings, async ({ name, position, length, junk }) => {
    const text = tables[name].join('\n');
    const at = position % text.length;
    const garbled = text.slice(0, at) + junk + text.slice(at + length);

    const imported = await importOrRefuse(zipOf({ ...tables, [name]: [garbled] }));

    expect(JSON.parse(JSON.stringify(imported))).toStrictEqual(imported);
    expect(() => imported && openNetwork(imported.timetable)).not.toThrow();
  });
});

test('a zip written as a stream, with each size after its file, makes no difference', async () => {
  const chunks = [];
  const stream = new Zip((_, chunk) => chunks.push(chunk));
  for (const [name, bytes] of Object.entries(unzipSync(zipOf(tables)))) {
    const file = new ZipDeflate(name);
    stream.add(file);
    file.push(bytes, true);
  }
  stream.end();

  expect(await importAll(Buffer.concat(chunks))).toEqual(await importAll(zipOf(tables)));
});
