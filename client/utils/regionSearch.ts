import { foldWords, type Language, type Region } from '@binocle/common';

/** How people write these letters on a keyboard that lacks them. */
const DIGRAPHS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa' };

/** Best first. */
const MATCHES: ((name: string, query: string) => boolean)[] = [
  (name, query) => name === query,
  (name, query) => name.startsWith(query),
  (name, query) => name.includes(` ${query}`),
  (name, query) => name.includes(query),
];

/** `alias` is the other name that the region was found by. */
export type RegionMatch = { region: Region; alias: string | null };

/** An empty query lists every region, in the language's own alphabetical order. */
export function createRegionSearch(
  regions: Region[],
  language: Language,
): (query: string) => RegionMatch[] {
  const collator = new Intl.Collator(language);
  const sorted = [...regions].sort((a, b) => collator.compare(a.name, b.name));
  const officialNames = sorted.map((region) => ({
    region,
    alias: null,
    spellings: spellingsOf(region.name),
  }));
  const aliases = sorted.flatMap((region) =>
    region.aliases.map((alias) => ({ region, alias, spellings: spellingsOf(alias) })),
  );
  const names = [...officialNames, ...aliases];

  return (query) => {
    const typed = spellingsOf(query);
    const found = new Map<string, RegionMatch>();
    for (const matches of MATCHES) {
      for (const { region, alias, spellings } of names) {
        if (found.has(region.id)) continue;
        if (spellings.some((name) => typed.some((text) => matches(name, text)))) {
          found.set(region.id, { region, alias });
        }
      }
    }
    return [...found.values()];
  };
}

/** "München" is both "munchen" and "muenchen". */
function spellingsOf(name: string): string[] {
  const words = name.normalize('NFC').toLowerCase();
  const spelledOut = words.replace(/[äöüøå]/g, (letter) => DIGRAPHS[letter] ?? letter);
  return [...new Set([words, spelledOut])].map(foldWords);
}
