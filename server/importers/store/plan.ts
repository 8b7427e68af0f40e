import type { Database } from '../../database/connect.ts';
import {
  listListingsIn,
  listOverriddenIds,
  listPointIdsOf,
  prepareIsIdTaken,
  toRow,
  type Listing,
  type StoredListing,
} from '../../models/dropOffListingModel.ts';
import { listSources, type Source } from '../../models/dropOffSourceModel.ts';
import { boxAround, type Box } from '../../utils/boxAround.ts';
import { countEach } from '../countEach.ts';
import { shareCategory, type Site } from '../site.ts';
import { chooseSourceName, type Origin } from './chooseSource.ts';
import { identifySites, SAME_NAME_KM } from './identify.ts';

/** How a file differs from the last import of its source. */
export type Plan = {
  source: Omit<Source, 'id'>;
  added: Listing[];
  changed: Listing[];
  unchanged: number;
  /** The points that the source listed and the file does not. */
  missingIds: string[];
  /** How many of the added sites are on the map already, through another source. */
  joined: number;
  /** How many of the file's sites each other source lists too, by its name. */
  sharedWith: Map<string, number>;
  /** How many of the source's points the maintainer has edited or removed. */
  overridden: number;
};

export function planImport(database: Database, origin: Origin, sites: Site[]): Plan {
  const nearby = listListingsIn(database, boxAroundAll(sites));
  const listings = identifySites(sites, nearby, prepareIsIdTaken(database));
  const inFile = new Map(listings.map((listing) => [listing.id, listing]));
  const matched = nearby.filter(({ id, sourceId }) => sourceId !== null && inFile.has(id));

  const sources = listSources(database);
  const name = chooseSourceName(origin, sources, (source) => {
    // Another folder's data.csv may list other containers on the same sites.
    const isAlike = (stored: StoredListing): boolean =>
      source.file === origin.file || shareCategory(stored, inFile.get(stored.id) ?? stored);
    const shared = matched.filter((stored) => stored.sourceId === source.id && isAlike(stored));
    return (
      shared.length /
      Math.max(1, Math.min(sites.length, listPointIdsOf(database, source.id).length))
    );
  });
  const own = sources.find((source) => source.name === name);

  const differences = compare(
    listings,
    matched.filter(({ sourceId }) => sourceId === own?.id),
  );
  const missingIds = own ? listPointIdsOf(database, own.id).filter((id) => !inFile.has(id)) : [];

  const foreign = matched.filter(({ sourceId }) => sourceId !== own?.id);
  const foreignIds = new Set(foreign.map(({ id }) => id));
  const sourceNames = new Map<number | null, string>(
    sources.map((source) => [source.id, source.name]),
  );
  const missing = new Set(missingIds);
  return {
    source: { name, file: origin.file },
    ...differences,
    missingIds,
    joined: differences.added.filter(({ id }) => foreignIds.has(id)).length,
    sharedWith: countEach(foreign.flatMap(({ sourceId }) => sourceNames.get(sourceId) ?? [])),
    overridden: listOverriddenIds(database).filter((id) => inFile.has(id) || missing.has(id))
      .length,
  };
}

function compare(
  listings: Listing[],
  stored: Listing[],
): Pick<Plan, 'added' | 'changed' | 'unchanged'> {
  const before = new Map(stored.map((listing) => [listing.id, listing]));
  const added: Listing[] = [];
  const changed: Listing[] = [];
  for (const listing of listings) {
    // A credit is a duty, so it stays when a later import leaves out --credit.
    listing.credit ??= stored[0]?.credit ?? null;
    const earlier = before.get(listing.id);
    if (!earlier) added.push(listing);
    else if (!isSame(earlier, listing)) changed.push(listing);
  }
  return { added, changed, unchanged: listings.length - added.length - changed.length };
}

function isSame(a: Listing, b: Listing): boolean {
  const other = toRow(b);
  return toRow(a).every((value, index) => value === other[index]);
}

/** Wide enough for a point whose listings lie to one side of it. */
function boxAroundAll(sites: Site[]): Box {
  return sites
    .map((site) => boxAround(site, 5 * SAME_NAME_KM))
    .reduce((a, b) => [
      Math.min(a[0], b[0]),
      Math.min(a[1], b[1]),
      Math.max(a[2], b[2]),
      Math.max(a[3], b[3]),
    ]);
}
