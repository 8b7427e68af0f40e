import { createReadStream, statSync } from 'node:fs';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import type { Region } from '@binocle/common';
import { ImportError } from '../ImportError.ts';
import { skipStrays, skipUncovered } from '../misplaced.ts';
import type { Options } from '../options.ts';
import type { Progress } from '../progress.ts';
import type { Ending, Reading } from '../reading.ts';
import { readList } from '../tables/readList.ts';
import { filterRows } from '../tables/rowFilters.ts';
import { takesFromOptions } from '../tables/takes.ts';
import { readCsv } from './csv.ts';
import { readGeoJson } from './geoJson.ts';
import { isObject, parseJson } from './json.ts';
import { readOsmPbf } from './osmPbf.ts';
import { hasOsmTags, readOsmTable } from './osmTable.ts';
import { toOsmEntry, type OsmPlace } from './osmTags.ts';
import { readOverpass } from './overpass.ts';
import { readText } from './readText.ts';

const PBF_START = /^.{6}OSMHeader/s;

const UNREADABLE_FORMATS = [
  {
    start: 'PK\x03\x04',
    advice: 'a ZIP archive or a workbook. Unpack it, or save the sheet as CSV',
  },
  { start: '\xd0\xcf\x11\xe0', advice: 'an Excel workbook. Save the sheet as CSV' },
  { start: '\x1f\x8b', advice: 'compressed. Unpack it first' },
  { start: '%PDF', advice: 'a PDF. Ask the publisher for CSV or GeoJSON' },
  { start: 'SQLite', advice: 'a database or a GeoPackage. Export the layer as GeoJSON' },
  { start: '<', advice: 'XML or a web page. Download the data as CSV, GeoJSON or .osm.pbf' },
];

/** Reads a file of any format, which is told by its content and not by its name. */
export async function readFile(
  file: string,
  options: Options,
  regions: Region[],
  progress: Progress,
): Promise<Reading> {
  const start = await readStart(file);
  if (PBF_START.test(start)) return fromOsm(await readOsmPbf(file, progress), options);

  const unreadable = UNREADABLE_FORMATS.find((format) => start.startsWith(format.start));
  if (unreadable) throw new ImportError(`The file is ${unreadable.advice}.`);

  const text = readText(file, options.encoding);
  const json = /^\s*(\{|\[\s*[{\]])/.test(text) ? parseJson(text) : undefined;
  if (isObject(json) && 'elements' in json) return fromOsm(readOverpass(json), options);

  const namedHeadings = [options.lat, options.lng, options.position].flatMap((name) => name ?? []);
  const table = json ? readGeoJson(json) : readCsv(text, namedHeadings);
  if (table.rows.length === 0) throw new ImportError('The file holds no records.');

  const context = { options, regions, fileName: path.parse(file).name };
  if (hasOsmTags(table)) return fromOsm(readOsmTable(table, context), options, table.ending);

  const { kept, skipped } = filterRows(table, options);
  const { entries, understood } = readList({ ...table, rows: kept }, context);
  const placed = skipStrays(skipUncovered(entries));
  return { entries: [...placed, ...skipped], understood, ending: table.ending };
}

async function readStart(file: string): Promise<string> {
  if (!statSync(file, { throwIfNoEntry: false })?.isFile()) {
    throw new ImportError(`There is no file ${file}.`);
  }
  return (await buffer(createReadStream(file, { end: 31 }))).toString('latin1');
}

function fromOsm(places: OsmPlace[], options: Options, ending: Ending = 'whole'): Reading {
  const { where, name, materials, hours } = options;
  if ([where, name, materials, hours].some((option) => option.length > 0)) {
    throw new ImportError(
      'OpenStreetMap data is read by its tags. Leave out --where, --name, --materials and --hours.',
    );
  }
  if (places.length === 0) {
    throw new ImportError(
      'Nothing in the file is tagged amenity=recycling or vending=bottle_return.',
    );
  }
  const assumed = takesFromOptions(options);
  const entries = skipUncovered(places.map((place) => toOsmEntry(place, assumed)));
  return { entries, ending, understood: { Takes: 'OpenStreetMap tags' } };
}
