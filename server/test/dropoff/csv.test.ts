import fc from 'fast-check';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { ImportError } from '../../importers/ImportError.ts';
import { bankList, bankRows, lines } from './support/files.ts';
import { importerForTest, importOnce, sitesOf } from './support/importer.ts';

const HEADINGS = ['Standort', 'Breitengrad', 'Längengrad', 'Abfallarten', 'Öffnungszeiten'];
const ROWS = [
  ['Königsstraße 4, Süd', '51.9581', '7.6254', 'Weißglas, Altkleider', 'Mo-Sa 7-20; So zu'],
  ['Am "Grünen Grund"', '51.9432', '7.6111', 'Papier', ''],
  ['Mühlenweg', '51.9702', '7.6403', 'Batterien', 'täglich'],
];

const savings = fc.record({
  delimiter: fc.constantFrom(',', ';', '\t', '|'),
  newline: fc.constantFrom('\n', '\r\n'),
  quotes: fc.boolean(),
  decimalMark: fc.constantFrom('.', ','),
  encoding: fc.constantFrom('utf-8', 'utf-16', 'windows-1252'),
  recase: fc.constantFrom(
    String,
    (text) => text.toUpperCase(),
    (text) => ` ${text.toLowerCase()} `,
  ),
  order: fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 5 }),
  rows: fc.shuffledSubarray([...ROWS, ['', '', '', '', '']], { minLength: 4 }),
  above: fc.subarray([['Container in Münster, Stand 7.1.2027'], [], ['Quelle:', 'Stadt']]),
  below: fc.subarray([[], ['Summe', '3']]),
});

function save({ decimalMark, encoding, recase, order, rows, above, below, ...dialect }) {
  const body = rows.map((row) => row.map((cell) => cell.replace('.', decimalMark)));
  const table = [HEADINGS.map((heading) => recase(heading)), ...body].map((row) =>
    order.map((at) => row[at]),
  );
  const text = [...above, ...table, ...below].map((row) => Papa.unparse([row], dialect));
  return iconv.encode(text.join(dialect.newline), encoding);
}

test('a list gives the same sites however a spreadsheet saves it', async () => {
  const { run } = importerForTest();
  const { sites } = await run('list.csv', Papa.unparse([HEADINGS, ...ROWS]));
  expect(sites).toHaveLength(3);
  const givesSameSites = async (saving) => {
    expect((await run('list.csv', save(saving), '--dry-run')).sites).toEqual(sites);
  };
  await fc.assert(fc.asyncProperty(savings, givesSameSites), { seed: 8, numRuns: 60 });
});

test('a list with anything typed into it is either read or refused with a reason', async () => {
  const { run } = importerForTest();
  const text = bankList(bankRows(3));
  const typed = fc.string({ unit: fc.constantFrom(...'",;\n{[<°.-9e\0ä') });
  const neverCrashes = async (at, insert) => {
    const spoiled = text.slice(0, at) + insert + text.slice(at);
    const outcome = await run('list.csv', spoiled, '--dry-run').catch((error) => error);
    expect([Object, ImportError]).toContain(outcome.constructor);
  };
  await fc.assert(fc.asyncProperty(fc.nat(text.length), typed, neverCrashes), {
    seed: 8,
    numRuns: 60,
  });
});

test('a byte-order mark is not part of the first heading', async () => {
  const sites = await sitesOf('glass.csv', lines('\ufeffLat,Lng,Name', '53.8,-1.55,Café'));
  expect(sites).toMatchObject([{ name: 'Café', lat: 53.8 }]);
});

test('a list saved by Windows in Latvia keeps its letters', async () => {
  const text = lines(
    'Adrese;Platums;Garums;Atkritumu veidi',
    'Brīvības iela 1, Rīga;56,95;24,11;Papīrs',
  );
  expect(await sitesOf('list.csv', iconv.encode(text, 'windows-1257'))).toMatchObject([
    { name: 'Brīvības iela 1, Rīga' },
  ]);
});

test('a list saved for an old Mac keeps its letters', async () => {
  const text = Papa.unparse([HEADINGS, ...ROWS], { newline: '\r' });
  const sites = await sitesOf('list.csv', iconv.encode(text, 'macroman'));
  expect(sites.map(({ name }) => name)).toContain('Mühlenweg');
});

test('a row whose words look like headings is not taken for the header', async () => {
  const file = lines('Shape,Name,Ward,Glass', 'POINT (-1.551 53.801),Long Lane,North,X');
  expect(await sitesOf('list.csv', file)).toMatchObject([{ name: 'Long Lane' }]);
});

test('a row whose cells have slipped is skipped and not misread', async () => {
  const { skipped } = await importOnce(
    'list.csv',
    bankList([...bankRows(1), 'Mill Road, 54,-1.55,53.8,Glass']),
  );
  expect(skipped).toEqual([{ label: 'row 3', reason: 'malformed' }]);
});

test.each([
  ['an empty file', '', 'no records'],
  ['addresses alone', lines('Name,Address', 'Library,1 High Street'), 'does not look up addresses'],
  [
    'an open quote',
    bankList(['"Site,53.8,-1.55,Glass', ...bankRows(2)]),
    'Row 2 has a stray quotation mark',
  ],
  ['a workbook', Buffer.from('PK\x03\x04'), 'save the sheet as CSV'],
  ['a web page', '<!DOCTYPE html><title>Not found</title>', 'web page'],
  ['JSON that is cut off', '{"features": [{"type": "Fea', 'not valid JSON'],
  ['JSON with NaN', '{"features": [{"geometry": {"coordinates": [NaN, NaN]}}]}', 'JSON has no NaN'],
  [
    'a list that says nothing of materials',
    lines('Name,Lat,Lng', 'Library,53.8,-1.55'),
    '--category',
  ],
])('%s is refused with the cause', async (_what, content, cause) => {
  await expect(importOnce('list.csv', content)).rejects.toThrow(cause);
});
