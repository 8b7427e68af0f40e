import path from 'node:path';
import { haversineKm } from '@binocle/common';
import { z } from 'zod';
import type { Database } from '../../../server/database/connect.ts';
import { openBundledDatabase } from '../../../server/database/open.ts';
import { forgetSource } from '../../../server/importers/forgetSource.ts';
import { ImportError } from '../../../server/importers/ImportError.ts';
import { importFile } from '../../../server/importers/importFile.ts';
import { SAME_SITE_KM } from '../../../server/importers/neighbours.ts';
import { parseCommandLine } from '../../../server/importers/options.ts';
import { prepareNearestPoints } from '../../../server/models/dropOffModel.ts';
import { readCsv } from '../../../server/seeding/dataFiles.ts';

const indexRowSchema = z.object({
  file: z.string(),
  usable_points: z.coerce.number(),
  a_known_point_name: z.string(),
  lat: z.coerce.number(),
  lng: z.coerce.number(),
});
type IndexRow = z.infer<typeof indexRowSchema>;

type Outcome = {
  verdict: 'in place' | 'missing' | 'refused';
  options: string;
  usable: number;
  indexed: number;
  /** Records that were skipped because nothing says what they take. */
  unstated?: number;
  pins?: number;
  metresOff?: number;
  sameName?: boolean;
  secondImportChanges?: number;
  refusal?: string;
};

/** Imports each file that the folder's INDEX.csv lists, and looks for its known point. */
export async function evaluate(folder: string): Promise<void> {
  const database = openBundledDatabase();
  const outcomes: Record<string, Outcome> = {};
  for (const row of readCsv(path.join(folder, 'INDEX.csv'), indexRowSchema)) {
    const file = path.resolve(folder, row.file);
    const plain = await check(database, file, row, []);
    outcomes[row.file] =
      plain.verdict === 'missing'
        ? await check(database, file, row, ['--category', 'recycling'])
        : plain;
  }

  console.table(outcomes, [
    'verdict',
    'options',
    'usable',
    'unstated',
    'indexed',
    'pins',
    'metresOff',
    'sameName',
    'secondImportChanges',
  ]);
  for (const [file, { refusal }] of Object.entries(outcomes)) {
    if (refusal) console.log(`${file}: ${refusal}\n`);
  }
  if (Object.values(outcomes).some(({ verdict }) => verdict === 'missing')) process.exitCode = 1;
}

async function check(
  database: Database,
  file: string,
  row: IndexRow,
  args: string[],
): Promise<Outcome> {
  const { options } = parseCommandLine(args);
  const asked = { options: args.join(' '), indexed: row.usable_points };
  try {
    const { source, records, skipped, sites } = await importFile(database, file, options);
    const again = await importFile(database, file, options);
    const [point] = prepareNearestPoints(database)({
      lat: row.lat,
      lng: row.lng,
      radius: SAME_SITE_KM,
    });
    await forgetSource(database, source, options);
    return {
      ...asked,
      verdict: point ? 'in place' : 'missing',
      usable: records - skipped.length,
      unstated: skipped.filter(({ reason }) => reason === 'silent').length,
      pins: sites.length,
      metresOff: point && Math.round(haversineKm(row, point) * 1000),
      sameName: point?.name === knownName(row),
      secondImportChanges: again.added + again.changed + again.removed,
    };
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
    return { ...asked, verdict: 'refused', usable: 0, refusal: error.message };
  }
}

/** The index follows the name of an OpenStreetMap point with its id. */
function knownName({ a_known_point_name: name }: IndexRow): string {
  return name.replace(/ \((node|way|relation)\/\d+\)$/, '').replace(/\s+/g, ' ');
}
