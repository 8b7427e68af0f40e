import { describe, expect, test } from 'vitest';
import { lines } from './support/files.ts';
import { importOnce, sitesOf } from './support/importer.ts';

/** A list with these columns, and coordinates that keep its rows in order. */
const list = (headings, ...rows) =>
  lines(`Lat;Lng;${headings}`, ...rows.map((row, index) => `53.8${index};-1.55;${row}`));

async function read(field, content, ...args) {
  const sites = await sitesOf('list.csv', content, ...args);
  return sites.sort((a, b) => a.lat - b.lat).map((site) => site[field]);
}

describe('materials', () => {
  test.each([
    'Yes',
    'x',
    '1',
    'TRUE',
    'ja',
    'Kyllä',
    'jah',
    'Jā',
    'Taip',
    '✓',
    '3',
    '2 x 1100 l',
    'Yes (clear)',
    'Glass',
  ])('are stated by "%s" under a heading', async (answer) => {
    expect(await read('materials', list('Glass;Paper', `${answer};No`))).toEqual([['glass']]);
  });

  test('are read from a list under any heading', async () => {
    expect(await read('materials', list('Info', 'Glass, cans', 'Paper'))).toEqual([
      ['glass', 'cans'],
      ['paper'],
    ]);
  });

  test.each([
    ['Not accepted', 'Paint, tyres'],
    ['Address', 'Wood Lane, Paper Mill'],
    ['Operator', 'Papier Recycling GmbH'],
    ['Paper', 'Monday'],
  ])('are not read from "%s: %s"', async (heading, cell) => {
    expect(await read('materials', list(`Glass;${heading}`, `Yes;${cell}`))).toEqual([['glass']]);
  });

  test("are read from a site's name where nothing else speaks", async () => {
    expect(await read('materials', list('Name', 'Glascontainer Markt'))).toEqual([['glass']]);
  });

  test("are read from the file's name", async () => {
    expect(await sitesOf('Altkleidercontainer_2027.csv', list('Name', 'Markt'))).toMatchObject([
      { materials: ['clothes'] },
    ]);
  });

  test.each(['glass-and-clothes.csv', 'glas_papier.csv', 'wood-green.csv'])(
    'are not read from the name %s',
    async (name) => {
      await expect(importOnce(name, list('Name', 'Library'))).rejects.toThrow('--category');
    },
  );
});

describe('--category', () => {
  test('claims no material', async () => {
    const sites = await sitesOf('list.csv', list('Name', 'Depot'), '--category', 'hazardous');
    expect(sites).toMatchObject([{ categories: ['hazardous'], materials: [] }]);
  });

  test('gives way to a column about the same category', async () => {
    const file = list('Glass;Paper', 'Yes;No', 'No;Yes', 'No;No');
    expect(await read('categories', file, '--category', 'glass')).toEqual([['glass'], ['paper']]);
  });

  test('holds for every row if no column is about it', async () => {
    const file = list('Textiles', 'Yes', 'No');
    expect(await read('categories', file, '--category', 'glass')).toEqual([
      ['glass', 'textiles'],
      ['glass'],
    ]);
  });
});

test.each([
  'Kirkstall HWRC',
  'Wertstoffhof Nord',
  'Bromma ÅVC',
  'Sydhavn Genbrugsstation',
  'Pääsküla jäätmejaam',
])('%s is a centre with unknown materials', async (name) => {
  expect(await sitesOf('list.csv', list('Name', name))).toMatchObject([
    { categories: ['hazardous', 'textiles', 'electrical', 'dropoff_other'], materials: [] },
  ]);
});

describe('a name', () => {
  const names = (content, ...args) => read('name', content, '--category', 'glass', ...args);

  test('falls back to the address', async () => {
    expect(await names(list('Address;Name', '1 Park Row;Library', '2 Mill Road;'))).toEqual([
      'Library',
      '2 Mill Road',
    ]);
  });

  test('is not a code or a label that all rows share', async () => {
    const file = list('Name;Title;Standort', 'WSH;CW 1;Nordring', 'WSH;CW 2;Südring');
    expect(await names(file)).toEqual(['Nordring', 'Südring']);
  });

  test('is made of the street and the house number', async () => {
    expect(await names(list('husnr;vejnavn', '12;Vestergade'))).toEqual(['Vestergade 12']);
  });

  test('is taken from the columns that --name gives', async () => {
    expect(
      await names(list('Name;Shop;Town', 'Bank;Co-op;Otley'), '--name', 'shop', '--name', 'town'),
    ).toEqual(['Co-op Otley']);
  });
});

test('hours are gathered from a column for each day, in the order of the week', async () => {
  const file = list('Glas;Samstag;Montag;Dienstag', 'ja;9-12;8-18;');
  expect(await read('openingHours', file)).toEqual(['Montag: 8-18; Samstag: 9-12']);
});

describe('a row', () => {
  test.each([
    ['öffentlich', 'nein', 'private'],
    ['Access', 'Residents only', 'private'],
    ['Status', 'Removed', 'closed'],
    ['Type', 'Litter bin', 'litterBin'],
  ])('with "%s: %s" is skipped as %s', async (heading, cell, reason) => {
    const { skipped } = await importOnce('glass.csv', list(heading, '', cell));
    expect(skipped).toEqual([{ label: 'row 3', reason }]);
  });

  test.each([
    ['kind=A,c', [53.8, 53.82]],
    ['kind!=a', [53.81, 53.82]],
  ])('is chosen by --where %s', async (filter, latitudes) => {
    const file = list('Kind;Glass', 'a;1', 'b;1', 'c;1');
    expect(await read('lat', file, '--where', filter)).toEqual(latitudes);
  });
});

test('an option that names no column is refused with the columns there are', async () => {
  await expect(importOnce('glass.csv', list('Kind', 'a'), '--where', 'type=a')).rejects.toThrow(
    'Lat, Lng, Kind',
  );
});

test.each(['Asda (CLOSED)', 'Asda - permanently closed', 'Torvet (nedlagt)'])(
  'a site named "%s" is skipped as closed',
  async (name) => {
    const file = lines('Name,Lat,Lng', `${name},53.8,-1.55`, 'Closed Lane,53.81,-1.55');
    expect((await importOnce('glass.csv', file)).skipped).toEqual([
      { label: 'row 2', reason: 'closed' },
    ]);
  },
);

test("a Lithuanian container yard's address is its name", async () => {
  const file = lines('Aikštelės adresas,Platuma,Ilguma', 'Ozo g. 18,54.714,25.277');
  expect(await sitesOf('stiklas.csv', file)).toMatchObject([{ name: 'Ozo g. 18' }]);
});
