import { haversineKm } from '@binocle/common';
import type { Listing } from '../../models/dropOffListingModel.ts';
import { indexByPosition, SAME_SITE_KM } from '../neighbours.ts';
import { isCentre, shareCategory, type Site } from '../site.ts';

/** Sources place a yard at its gate or its middle, and a publisher may correct a position. */
export const SAME_NAME_KM = 0.1;

// About a metre.
const ID_DECIMALS = 5;

/**
 * Gives each site the id of the point that stands there already, or a new one. Files' own ids are
 * not used: they change between exports, and no two sources share them.
 */
export function identifySites(
  sites: Site[],
  known: Listing[],
  isIdTaken: (id: string) => boolean,
): Listing[] {
  const knownIds = matchSites(sites, known);
  return sites.map((site) => ({ id: knownIds.get(site) ?? newId(site, isIdTaken), ...site }));
}

/** The closest pairs are matched first, and each point to one site only. */
function matchSites(sites: Site[], known: Listing[]): Map<Site, string> {
  const findNear = indexByPosition(known);
  const pairs = sites
    .flatMap((site) =>
      findNear(site, SAME_NAME_KM).map((point) => ({ site, point, km: haversineKm(site, point) })),
    )
    .filter(({ site, point, km }) => km <= SAME_SITE_KM || areAlike(site, point))
    .sort((a, b) => a.km - b.km);

  const ids = new Map<Site, string>();
  const matched = new Set<string>();
  for (const { site, point } of pairs) {
    if (ids.has(site) || matched.has(point.id)) continue;
    ids.set(site, point.id);
    matched.add(point.id);
  }
  return ids;
}

function areAlike(a: Site, b: Site): boolean {
  const isSameName = a.name !== '' && a.name.toLowerCase() === b.name.toLowerCase();
  return (isSameName && shareCategory(a, b)) || (isCentre(a) && isCentre(b));
}

/** An id is where the point was first seen. One that has since moved away may still hold it. */
function newId({ lat, lng }: Site, isIdTaken: (id: string) => boolean): string {
  const position = `${lat.toFixed(ID_DECIMALS)}_${lng.toFixed(ID_DECIMALS)}`;
  let id = position;
  for (let copy = 2; isIdTaken(id); copy += 1) id = `${position}_${copy}`;
  return id;
}
