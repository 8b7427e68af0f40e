import { bulkLoad } from '../database/bulkLoad.ts';
import type { Database } from '../database/connect.ts';
import { listPointIdsOf } from '../models/dropOffListingModel.ts';
import { deleteSource, listSources } from '../models/dropOffSourceModel.ts';
import { ImportError } from './ImportError.ts';
import type { Progress } from './progress.ts';
import { writeChanges } from './store/write.ts';

/** Withdraws all that a source lists, and gives the number of its sites. */
export async function forgetSource(
  database: Database,
  name: string,
  { dryRun }: { dryRun: boolean },
  progress: Progress = () => {},
): Promise<number> {
  const sources = listSources(database);
  const source = sources.find((candidate) => candidate.name === name);
  if (!source) {
    const names = sources.map((known) => `"${known.name}"`).join(', ') || 'none';
    throw new ImportError(`There is no source "${name}". The sources are: ${names}.`);
  }

  const removedIds = listPointIdsOf(database, source.id);
  if (!dryRun) {
    await writeChanges(database, { source, saved: [], removedIds }, progress);
    bulkLoad(database, () => deleteSource(database, source.id));
  }
  return removedIds.length;
}
