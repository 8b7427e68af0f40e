import { indexByPosition, SAME_SITE_KM } from './neighbours.ts';
import { combineSites, isCentre, type Site } from './site.ts';

/**
 * Makes one site of the containers that stand together. Each site is gathered around one of them,
 * so a row of containers along a street does not chain into a single pin.
 */
export function mergeSites(containers: Site[]): Site[] {
  const ranked = containers.toSorted(byRank);
  const findNear = indexByPosition(ranked);
  const gathered = new Set<Site>();
  const sites: Site[] = [];

  for (const first of ranked) {
    if (gathered.has(first)) continue;
    const others = findNear(first, SAME_SITE_KM).filter(
      (near) => near !== first && !gathered.has(near),
    );
    for (const container of [first, ...others]) gathered.add(container);
    sites.push(combineSites(first, others));
  }
  return sites;
}

/** Centres lead, then named containers. The rest only makes the order of the file's rows not count. */
function byRank(a: Site, b: Site): number {
  return (
    Number(isCentre(b)) - Number(isCentre(a)) ||
    Number(b.name !== '') - Number(a.name !== '') ||
    a.lat - b.lat ||
    a.lng - b.lng ||
    JSON.stringify(a).localeCompare(JSON.stringify(b), 'en')
  );
}
