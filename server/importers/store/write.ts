import { setTimeout } from 'node:timers/promises';
import { bulkLoad } from '../../database/bulkLoad.ts';
import type { Database } from '../../database/connect.ts';
import {
  prepareListingStatements,
  type Listing,
  type ListingStatements,
} from '../../models/dropOffListingModel.ts';
import { saveSource, type Source } from '../../models/dropOffSourceModel.ts';
import type { Progress } from '../progress.ts';
import { combineSites } from '../site.ts';

export type Changes = { source: Omit<Source, 'id'>; saved: Listing[]; removedIds: string[] };

// The server tries for the write lock every 200 ms and gives up after 5 s. So the lock is held for
// a fraction of a second, and then left free for longer than the server's interval.
const POINTS_PER_TRANSACTION = 25_000;
const PAUSE_MS = 250;

/** Each transaction leaves the map whole, so an interrupted import is finished by running it again. */
export async function writeChanges(
  database: Database,
  changes: Changes,
  progress: Progress,
): Promise<void> {
  const statements = prepareListingStatements(database);
  const sourceId = bulkLoad(database, () => saveSource(database, changes.source));
  const work = [...changes.saved, ...changes.removedIds];

  function write(change: Listing | string): void {
    if (typeof change === 'string') statements.deleteListing(sourceId, change);
    else statements.saveListing(sourceId, change);
    refreshPoint(statements, typeof change === 'string' ? change : change.id);
  }

  for (let done = 0; done < work.length; done += POINTS_PER_TRANSACTION) {
    progress('Writing', done / work.length);
    if (done > 0) await setTimeout(PAUSE_MS);
    bulkLoad(database, () => work.slice(done, done + POINTS_PER_TRANSACTION).forEach(write));
  }
  progress('Writing', 1);
}

/** A pin stays where its first source put it, and the newest source has the first say in the rest. */
function refreshPoint(statements: ListingStatements, id: string): void {
  const [newest, ...older] = statements.listListingsOf(id);
  if (!newest) return statements.unlistPoint(id);
  const { lat, lng } = older.at(-1) ?? newest;
  statements.savePoint({ ...combineSites(newest, older), id, lat, lng });
}
