import path from 'node:path';
import type { Region } from '@binocle/common';
import type { Database } from '../database/connect.ts';
import { findRegionId } from '../geography/locate.ts';
import { listRegions } from '../models/regionModel.ts';
import { countEach } from './countEach.ts';
import { ImportError } from './ImportError.ts';
import { mergeSites } from './mergeSites.ts';
import type { Options } from './options.ts';
import type { Progress } from './progress.ts';
import { readFile } from './readers/readFile.ts';
import { isKept, isSkipped, type Ending } from './reading.ts';
import { describeSkipped, type Report } from './report.ts';
import type { Site } from './site.ts';
import type { Origin } from './store/chooseSource.ts';
import { planImport, type Plan } from './store/plan.ts';
import { writeChanges } from './store/write.ts';
import { sample } from './tables/table.ts';

// Sites close a few at a time. When more are missing, the file is likelier to be incomplete.
const MAX_SHARE_REMOVED = 0.2;

/** Reads and checks the whole file before anything is written. */
export async function importFile(
  database: Database,
  file: string,
  options: Options,
  progress: Progress = () => {},
): Promise<Report> {
  const regions = listRegions(database);
  const { entries, ending, understood } = await readFile(file, options, regions, progress);
  const skipped = entries.filter(isSkipped);
  const containers = entries.filter(isKept).map(({ site }) => site);
  if (containers.length === 0) {
    throw new ImportError(
      ['The file holds no usable point.', ...describeSkipped(skipped)].join('\n'),
    );
  }

  progress('Comparing with the map', 0);
  const sites = mergeSites(containers);
  for (const site of sites) site.credit ??= options.credit ?? null;
  const plan = planImport(database, originOf(file, options), sites);

  const mayRemove = options.prune || plan.missingIds.length <= removalLimit(plan, ending);
  const removedIds = mayRemove ? plan.missingIds : [];
  if (!options.dryRun) {
    const saved = [...plan.added, ...plan.changed];
    await writeChanges(database, { source: plan.source, saved, removedIds }, progress);
  }

  return {
    source: plan.source.name,
    understood,
    regionNames: listRegionNames(sites, regions),
    records: entries.length,
    skipped,
    sites,
    added: plan.added.length - plan.joined,
    joined: plan.joined,
    changed: plan.changed.length,
    unchanged: plan.unchanged,
    removed: removedIds.length,
    spared: plan.missingIds.length - removedIds.length,
    sharedWith: plan.sharedWith,
    overridden: plan.overridden,
  };
}

/** Two filters on one file make two sources, so that neither import undoes the other. */
function originOf(file: string, { source, where }: Options): Origin {
  const name = [path.basename(file), ...where.map(({ written }) => written)].join(' ');
  return { name: source ?? name, file, isNamed: source !== undefined };
}

function removalLimit({ changed, unchanged, missingIds }: Plan, ending: Ending): number {
  if (ending === 'cut') return 0;
  if (ending === 'unsure') return 1;
  const listedBefore = changed.length + unchanged + missingIds.length;
  return Math.max(1, listedBefore * MAX_SHARE_REMOVED);
}

/** Where a sample of the sites lie, the region with the most first. */
function listRegionNames(sites: Site[], regions: Region[]): string[] {
  const names = new Map(
    regions.map(({ id, name, countryCode }) => [id, `${name} (${countryCode})`]),
  );
  return [...countEach(sample(sites).flatMap((site) => findRegionId(site) ?? [])).keys()].flatMap(
    (id) => names.get(id) ?? [],
  );
}
