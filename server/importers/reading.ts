import type { Site } from './site.ts';

export const SKIP_REASONS = {
  filtered: 'left out by --where',
  malformed: 'more cells than there are columns',
  unfinished: 'the file ends before the row does',
  unplaced: 'no coordinates that can be read',
  private: 'not open to the public',
  closed: 'not in use',
  litterBin: 'a bin for litter or refuse',
  silent: 'nothing says what it takes (see --category)',
  uncovered: 'outside the countries that Binocle covers',
  stray: 'in another country than the rest of the file',
};
export type SkipReason = keyof typeof SKIP_REASONS;

/** `label` finds the record in its file: "row 12", "node/345". */
export type Kept = { label: string; site: Site };
export type Skipped = { label: string; reason: SkipReason };
export type Entry = Kept | Skipped;

export const isKept = (entry: Entry): entry is Kept => 'site' in entry;
export const isSkipped = (entry: Entry): entry is Skipped => 'reason' in entry;

/** A CSV file has no end mark. With no final line break it is `unsure`, and within a row `cut`. */
export type Ending = 'whole' | 'unsure' | 'cut';

export type Reading = {
  entries: Entry[];
  ending: Ending;
  /** How the file was understood, for the report: `{ Name: 'Standort' }`. */
  understood: Record<string, string>;
};
