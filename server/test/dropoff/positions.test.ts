import { haversineKm } from '@binocle/common';
import { describe, expect, test } from 'vitest';
import { bankList, bankRows, collection, feature, lines } from './support/files.ts';
import { importOnce, sitesOf } from './support/importer.ts';

const regionOf = async (content, ...args) =>
  (await importOnce('glass.csv', content, ...args)).regionNames.join();

describe('degrees', () => {
  test.each([
    'lat,lon',
    'LATITUDE,LONGTITUDE',
    'Geogr. Breite,Geogr. Länge',
    'Latitud (WGS84),Longitud (WGS84)',
    'breddegrad,længdegrad',
    'Leveysaste,Pituusaste',
    'Laiuskraad,Pikkuskraad',
    'Platums,Garums',
    'Platuma,Ilguma',
    'POINT_Y,POINT_X',
    'xCoord,yCoord',
    'Longitude,Latitude',
  ])('are found under "%s"', async (headings) => {
    expect(await sitesOf('glass.csv', lines(headings, '53.8,-1.55'))).toMatchObject([
      { lat: 53.8, lng: -1.55 },
    ]);
  });

  test('are found in one column of any heading', async () => {
    const file = lines('Weight;Spot', '48,16;53.8, -1.55');
    expect(await sitesOf('glass.csv', file)).toMatchObject([{ lat: 53.8, lng: -1.55 }]);
  });

  test('are found in the columns that the options name', async () => {
    const sites = await sitesOf(
      'glass.csv',
      lines('A list', 'a,b', '53.8,-1.55'),
      '--lat',
      'A',
      '--lng',
      'B',
    );
    expect(sites).toMatchObject([{ lat: 53.8, lng: -1.55 }]);
  });

  test('are found in nested JSON records', async () => {
    const file = {
      results: [
        { name: 'Library', location: { lat: 53.8, lng: -1.55 }, owner: { name: 'Council' } },
      ],
    };
    expect(await sitesOf('glass.json', file)).toMatchObject([
      { name: 'Library', lat: 53.8, lng: -1.55 },
    ]);
  });
});

describe('a national grid', () => {
  test.each([
    ['Name,Easting,Northing', 'Calverley Street,429800,433900', 'Leeds'],
    ['Name,X,Y', 'Dame Street Dublin,315500,234000', 'Dublin'],
    ['Name,ITM_X,ITM_Y', 'Quay,567500,571900', 'Cork'],
    ['Standort,Rechtswert,Hochwert', 'Marienplatz,4468500,5333300', 'München'],
    ['Standort,Ort,X,Y', 'Alexanderplatz,Berlin,392400,5820300', 'Berlin'],
    ['Standort,X,Y', 'Stephansplatz Wien,3000,341100', 'Wien'],
    ['Standort,E,N', 'Bundesplatz,2600400,1199500', 'Bern'],
    ['Navn,X,Y', 'Store Torv,574800,6224200', 'Aarhus'],
    ['Namn,Kommun,X,Y', 'Sergels torg,Stockholm,6579700,153700', 'Stockholm'],
    ['Nimi,X,Y', 'Kamppi,6672900,25496200', '(FI)'],
    ['Nimi,X,Y', 'Raekoja plats Tartu,6474200,659300', 'Tartu'],
    ['Adrese,X,Y', 'Brīvības iela 1,312100,507000', 'Rīga'],
    ['Adresas,X,Y', 'Gedimino pr. 1,6061900,582900', 'Vilniaus miesto'],
  ])('is told from "%s" and "%s"', async (headings, row, region) => {
    expect(await regionOf(lines(headings, row))).toContain(region);
  });

  test.each([
    ['27700', '651409.903,313177.270', { lat: 52.657977, lng: 1.716038 }],
    ['2056', '2600000,1200000', { lat: 46.951083, lng: 7.438632 }],
  ])('EPSG:%s is shifted to the datum of GPS', async (crs, row, position) => {
    const [site] = await sitesOf('glass.csv', lines('X,Y', row), '--crs', crs);
    expect(haversineKm(site, position)).toBeLessThan(0.005);
  });

  // The meridian is 6,097,230 m long from the equator to 55°, and 6,319,913 m to 57°.
  test.each([
    ['3346', 6_097_230 * 0.9998, 55],
    ['3059', 6_319_913 * 0.9996 - 6_000_000, 57],
  ])('EPSG:%s has its own scale', async (crs, northing, lat) => {
    const file = lines('Easting,Northing', `500000,${Math.round(northing)}`);
    const [site] = await sitesOf('glass.csv', file, '--crs', crs);
    expect(haversineKm(site, { lat, lng: 24 })).toBeLessThan(0.005);
  });

  test('is not guessed where two fit', async () => {
    await expect(regionOf(lines('X,Y', '392400,5820300'))).rejects.toThrow(
      /EPSG:25832.*Emsland.*EPSG:25833.*Berlin.*--crs/s,
    );
  });

  test('is taken from --crs', async () => {
    expect(await regionOf(lines('X,Y', '392400,5820300'), '--crs', 'EPSG:25833')).toContain(
      'Berlin',
    );
  });

  test("is taken from GeoJSON's crs member", async () => {
    const crs = { type: 'name', properties: { name: 'urn:ogc:def:crs:EPSG::25833' } };
    expect(await regionOf({ ...collection(feature([392400, 5820300], {})), crs })).toContain(
      'Berlin',
    );
  });

  test('is refused if its axes could be either way round', async () => {
    const file = lines('X,Y', '345000,380000');
    await expect(regionOf(file, '--crs', '3059')).rejects.toThrow('northing first');
  });

  test('is refused if it is unknown', async () => {
    await expect(regionOf(lines('X,Y', '392400,5820300'), '--crs', '9999')).rejects.toThrow(
      'PROJ definition',
    );
  });
});

describe('a misplaced point', () => {
  test.each([
    ['Empty,,,Glass', 'unplaced'],
    ['Zero,0,0,Glass', 'unplaced'],
    ['Sign lost,53.8,1.55,Glass', 'uncovered'],
    ['Mark lost,538,-155,Glass', 'uncovered'],
    ['In Ireland,53.8,-7.55,Glass', 'stray'],
  ])('"%s" is skipped as %s', async (row, reason) => {
    const { skipped } = await importOnce('list.csv', bankList([row, ...bankRows(10)]));
    expect(skipped).toEqual([{ label: 'row 2', reason }]);
  });

  test('is all there is in a file from abroad, which is refused', async () => {
    await expect(regionOf(lines('Lat,Lng', '48.857,2.352'))).rejects.toThrow(
      'none of the countries',
    );
  });
});
