import { COUNTRY_CODES } from '@binocle/common';
import proj4 from 'proj4';
import { ImportError } from '../ImportError.ts';

// The parameters are those of the EPSG Geodetic Parameter Dataset, © IOGP.

export type Grid = {
  id: string;
  name: string;
  definition: string;
  /** The starts of the ids of the regions where it is used. */
  areas: readonly string[];
  /** What a heading or a file's name may call it, written as in words/materials.yaml. */
  aliases?: string;
};

/** Elsewhere surveyors call the northing X and map programs the easting, so files differ. */
export const GRIDS_WITH_X_EAST = ['EPSG:27700', 'EPSG:29903', 'EPSG:2157', 'EPSG:3857'];

const ETRS89 = '+ellps=GRS80';
const OSGB36 = '+ellps=airy +towgs84=446.448,-125.157,542.06,0.15,0.247,0.842,-20.489';
const TM75 = '+ellps=mod_airy +towgs84=482.5,-130.6,564.6,-1.042,-0.214,-0.631,8.15';
const DHDN = '+ellps=bessel +towgs84=598.1,73.7,418.2,0.202,0.045,-2.455,6.7';
const MGI = '+ellps=bessel +towgs84=577.326,90.129,463.919,5.137,1.474,5.297,2.4232';
const KKJ = '+ellps=intl +towgs84=-96.062,-82.428,-121.753,4.801,0.345,-1.376,1.496';
const SWISS =
  '+proj=somerc +lat_0=46.9524055555556 +lon_0=7.43958333333333 +k_0=1 +ellps=bessel +towgs84=674.374,15.056,405.346';

type Mercator = { lng: number; lat?: number; scale?: number; east: number; north?: number };

function mercator({ lng, lat = 0, scale = 1, east, north = 0 }: Mercator, datum = ETRS89): string {
  return `+proj=tmerc +lat_0=${lat} +lon_0=${lng} +k=${scale} +x_0=${east} +y_0=${north} ${datum}`;
}

const utm = (zone: number, east = 500_000): string =>
  mercator({ lng: zone * 6 - 183, scale: 0.9996, east });

function grid(
  code: number,
  name: string,
  areas: readonly string[],
  definition: string,
  aliases?: string,
): Grid {
  return { id: `EPSG:${code}`, name, areas, definition, aliases };
}

const IRELAND = ['IE', 'GB-N'];
const SWEDISH_MERIDIANS = [12, 13.5, 15, 16.5, 18, 14.25, 15.75, 17.25, 18.75, 20.25, 21.75, 23.25];
const FINNISH_MERIDIANS = [19, 20, 21, 22, 23, 24, 25, 26, 27, 28, 29, 30, 31];

// prettier-ignore
export const GRIDS: Grid[] = [
  grid(27700, 'British National Grid', ['GB'], mercator({ lng: -2, lat: 49, scale: 0.9996012717, east: 400_000, north: -100_000 }, OSGB36), 'bng, osgb'),
  grid(29903, 'Irish Grid', IRELAND, mercator({ lng: -8, lat: 53.5, scale: 1.000035, east: 200_000, north: 250_000 }, TM75), 'ig, ing, irish grid'),
  grid(2157, 'Irish Transverse Mercator', IRELAND, mercator({ lng: -8, lat: 53.5, scale: 0.99982, east: 600_000, north: 750_000 }), 'itm*'),
  grid(25832, 'UTM zone 32', ['DE', 'DK', 'AT'], utm(32), 'utm 32*'),
  grid(25833, 'UTM zone 33', ['DE', 'DK', 'AT'], utm(33), 'utm 33*'),
  grid(4647, 'UTM zone 32, zone first', ['DE'], utm(32, 32_500_000)),
  grid(5650, 'UTM zone 33, zone first', ['DE'], utm(33, 33_500_000)),
  ...[2, 3, 4, 5].map((zone) =>
    grid(31464 + zone, `Gauss-Krüger zone ${zone}`, ['DE'], mercator({ lng: zone * 3, east: zone * 1e6 + 500_000 }, DHDN))),
  ...['West', 'Central', 'East'].flatMap((strip, index) => {
    const meridian = { lng: 10 + 1 / 3 + index * 3, north: -5_000_000 };
    return [
      grid(31254 + index, `Austria GK ${strip}`, ['AT'], mercator({ ...meridian, east: 0 }, MGI)),
      grid(31257 + index, `Austria GK M${28 + index * 3}`, ['AT'], mercator({ ...meridian, east: 150_000 + index * 300_000 }, MGI), 'bmn'),
    ];
  }),
  grid(31287, 'Austria Lambert', ['AT'], `+proj=lcc +lat_0=47.5 +lon_0=13.3333333333333 +lat_1=49 +lat_2=46 +x_0=400000 +y_0=400000 ${MGI}`, 'lambert'),
  grid(2056, 'LV95', ['CH'], `${SWISS} +x_0=2600000 +y_0=1200000`, 'lv 95'),
  grid(21781, 'LV03', ['CH'], `${SWISS} +x_0=600000 +y_0=200000`, 'lv 03, ch 1903'),
  grid(3006, 'SWEREF 99 TM', ['SE'], utm(33), 'sweref'),
  ...SWEDISH_MERIDIANS.map((lng, index) =>
    grid(3007 + index, `SWEREF 99 at ${lng}°`, ['SE'], mercator({ lng, east: 150_000 }), 'sweref')),
  grid(3067, 'ETRS-TM35FIN', ['FI'], utm(35), 'tm 35*'),
  ...FINNISH_MERIDIANS.map((lng, index) =>
    grid(3873 + index, `ETRS-GK${lng}`, ['FI'], mercator({ lng, east: lng * 1e6 + 500_000 }))),
  grid(2393, 'KKJ uniform grid', ['FI'], mercator({ lng: 27, east: 3_500_000 }, KKJ)),
  grid(3301, 'L-EST97', ['EE'], `+proj=lcc +lat_0=57.5175539305556 +lon_0=24 +lat_1=59.3333333333333 +lat_2=58 +x_0=500000 +y_0=6375000 ${ETRS89}`, 'l est'),
  grid(3059, 'LKS-92', ['LV'], mercator({ lng: 24, scale: 0.9996, east: 500_000, north: -6_000_000 }), 'lks'),
  grid(3346, 'LKS-94', ['LT'], mercator({ lng: 24, scale: 0.9998, east: 500_000 }), 'lks'),
  grid(3857, 'Web Mercator', COUNTRY_CODES, 'EPSG:3857', 'mercator'),
];

/** Codes that differ from one of the above only in age or in the order of the axes. */
const SAME_GRIDS: Record<string, string> = {
  29902: '29903',
  29900: '29903',
  3044: '25832',
  3045: '25833',
  102100: '3857',
};

/** The grid that "27700", "urn:ogc:def:crs:EPSG::27700" or a PROJ definition names. */
export function requireGrid(crs: string): Grid {
  const code = crs.includes('+proj') ? undefined : /\d+$/.exec(crs)?.[0];
  const id = code ? `EPSG:${SAME_GRIDS[code] ?? code}` : crs;
  const { name = 'the given grid', definition = id } = GRIDS.find((known) => known.id === id) ?? {};
  try {
    proj4(definition);
  } catch (cause) {
    const advice = 'Give its PROJ definition, as in --crs "+proj=utm +zone=34 +ellps=GRS80".';
    throw new ImportError(`The grid ${crs} is unknown. ${advice}`, { cause });
  }
  return { id, name, definition, areas: COUNTRY_CODES };
}
