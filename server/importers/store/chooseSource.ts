import type { Source } from '../../models/dropOffSourceModel.ts';

/** `isNamed` says that the maintainer chose the name, where otherwise it is the file's. */
export type Origin = { name: string; file: string; isNamed: boolean };

/** The share of sites that the file and a source have in common, of whichever has fewer. */
type Overlap = (source: Source) => number;

const MIN_OVERLAP = 0.5;

/**
 * The name of the source that a file updates or starts. A file's name alone proves nothing, since
 * every other download is called export.geojson, so it must also list the same sites.
 */
export function chooseSourceName(origin: Origin, sources: Source[], overlap: Overlap): string {
  if (origin.isNamed) return origin.name;

  const [closest] = sources
    .filter(({ name }) => name.replace(/ #\d+$/, '') === origin.name)
    .map((source) => ({ name: source.name, share: overlap(source) }))
    .sort((a, b) => b.share - a.share);
  if (closest && closest.share >= MIN_OVERLAP) return closest.name;

  const taken = new Set(sources.map(({ name }) => name));
  let name = origin.name;
  for (let copy = 2; taken.has(name); copy += 1) name = `${origin.name} #${copy}`;
  return name;
}
