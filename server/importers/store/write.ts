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
const HOLD_MS = 500;
const PAUSE_MS = 250;

/** Each transaction leaves the map whole, so an interrupted import is finished by running it again. */
export async function writeChanges(
  database: Database,
  changes: Changes,
  progress: Progress,
): Promise<void> {
  const statements = prepareListingStatements(database);
  const sourceId = bulkLoad(database, () => saveSource(database, changes.source));
  const work = [...changes.saved, ...changes.removedIds].reverse();

  function writeForAWhile(): void {
    const deadline = performance.now() + HOLD_MS;
    for (let change = work.pop(); change; change = work.pop()) {
      if (typeof change === 'string') withdraw(statements, sourceId, change);
      else save(statements, sourceId, change);
      if (performance.now() > deadline) return;
    }
  }

  const total = work.length;
  while (work.length > 0) {
    progress('Writing', 1 - work.length / total);
    bulkLoad(database, writeForAWhile);
    if (work.length > 0) await setTimeout(PAUSE_MS);
  }
  progress('Writing', 1);
}

function save(statements: ListingStatements, sourceId: number, listing: Listing): void {
  statements.saveListing(sourceId, listing);
  refreshPoint(statements, listing.id);
}

function withdraw(statements: ListingStatements, sourceId: number, pointId: string): void {
  statements.deleteListing(sourceId, pointId);
  refreshPoint(statements, pointId);
}

/** A pin stays where its first source put it, and the newest source has the first say in the rest. */
function refreshPoint(statements: ListingStatements, id: string): void {
  const [newest, ...older] = statements.listListingsOf(id);
  if (!newest) return statements.unlistPoint(id);
  const { lat, lng } = older.at(-1) ?? newest;
  statements.savePoint({ ...combineSites(newest, older), id, lat, lng });
}
