import type { Position } from '@binocle/common';
import { LRUCache } from 'lru-cache';
import { findRegionId, findRegionIdsNear } from '../geography/locate.ts';
import { countEach } from './countEach.ts';
import { isKept, type Entry } from './reading.ts';

// A council may list a site just over its border, but not one far beyond it.
const STRAY_BEYOND_KM = 5;
const MAX_STRAYS_IN_A_COUNTRY = 5;
const MIN_SHARE_AT_HOME = 0.9;

// Borders are slow to test, so the points of a cell share the answers for its corners.
const CELLS_PER_DEGREE = 10;

const countryOf = (regionId: string | null): string => regionId?.slice(0, 2) ?? '';

const corners = new LRUCache<string, string>({
  max: 100_000,
  memoMethod(corner) {
    const [lat = 0, lng = 0] = corner.split(' ').map((cells) => Number(cells) / CELLS_PER_DEGREE);
    return countryOf(findRegionId({ lat, lng }));
  },
});

/** The code of the covered country at the position, or the empty text. */
function findCountry({ lat, lng }: Position): string {
  if (!(Math.abs(lat) <= 90 && Math.abs(lng) <= 180)) return '';
  const south = Math.floor(lat * CELLS_PER_DEGREE);
  const west = Math.floor(lng * CELLS_PER_DEGREE);
  const at = (north: number, east: number): string =>
    corners.memo(`${south + north} ${west + east}`);
  const country = at(0, 0);
  const isInland = country && [at(0, 1), at(1, 0), at(1, 1)].every((other) => other === country);
  return isInland ? country : countryOf(findRegionId({ lat, lng }));
}

export function skipUncovered(entries: Entry[]): Entry[] {
  return entries.map((entry) =>
    isKept(entry) && !findCountry(entry.site) ? { label: entry.label, reason: 'uncovered' } : entry,
  );
}

/** In a list for one country, the odd point in another is a slip of the keyboard. */
export function skipStrays(entries: Entry[]): Entry[] {
  const countries = entries.map((entry) => (isKept(entry) ? findCountry(entry.site) : ''));
  const placed = countries.filter(Boolean);
  const counts = countEach(placed);
  const [home] = [...counts].find(([, count]) => count >= placed.length * MIN_SHARE_AT_HOME) ?? [];
  if (!home) return entries;

  return entries.map((entry, index) => {
    const country = countries[index] ?? '';
    const isOdd = country !== home && Number(counts.get(country)) <= MAX_STRAYS_IN_A_COUNTRY;
    if (!isKept(entry) || !isOdd) return entry;
    const isNearHome = findRegionIdsNear(entry.site, STRAY_BEYOND_KM).map(countryOf).includes(home);
    return isNearHome ? entry : { label: entry.label, reason: 'stray' };
  });
}
