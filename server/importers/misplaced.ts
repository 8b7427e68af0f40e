import type { Position } from '@binocle/common';
import { LRUCache } from 'lru-cache';
import { findRegionId, findRegionIdsNear } from '../geography/locate.ts';
import { countEach } from './countEach.ts';
import { isKept, type Entry } from './reading.ts';

// A council may list a site just over its border, but not one far beyond it.
const STRAY_BEYOND_KM = 5;
const MAX_STRAYS_IN_A_COUNTRY = 5;
const MIN_SHARE_AT_HOME = 0.9;

// Borders are slow to test, so neighbours share the answer for a spot within about a kilometre.
const spots = new LRUCache<string, string>({
  max: 100_000,
  memoMethod(spot) {
    const [lat = 0, lng = 0] = spot.split(' ').map(Number);
    return findRegionId({ lat, lng }) ?? '';
  },
});

/** The region at or very near the position, or the empty text. */
export function findRoughRegionId({ lat, lng }: Position): string {
  if (!(Math.abs(lat) <= 90 && Math.abs(lng) <= 180)) return '';
  return spots.memo(`${lat.toFixed(2)} ${lng.toFixed(2)}`) || (findRegionId({ lat, lng }) ?? '');
}

const countryOf = (regionId: string): string => regionId.slice(0, 2);

export function skipUncovered(entries: Entry[]): Entry[] {
  return entries.map((entry) =>
    isKept(entry) && !findRoughRegionId(entry.site)
      ? { label: entry.label, reason: 'uncovered' }
      : entry,
  );
}

/** In a list for one country, the odd point in another is a slip of the keyboard. */
export function skipStrays(entries: Entry[]): Entry[] {
  const countries = entries.map((entry) =>
    isKept(entry) ? countryOf(findRoughRegionId(entry.site)) : '',
  );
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
