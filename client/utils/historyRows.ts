import { foldText } from '@binocle/common';
import Fuse from 'fuse.js';
import type { ScanSummary } from '../storage/scanTable.ts';

/** One slip in four letters is forgiven, up to two. Each one costs another pass over the names. */
const SLIPS_PER_LETTER = 0.25;
const MAX_SLIPS = 2;

export type HistoryRow = { type: 'day' | 'scan'; scan: ScanSummary };

/** Searches by item name, and keeps the scans in their order. Indexing waits for the first letter. */
export function createScanSearch(scans: ScanSummary[]): (query: string) => ScanSummary[] {
  let findNames: ((typed: string) => string[]) | undefined;

  return (query) => {
    const typed = foldText(query).trim();
    if (!typed) return scans;

    findNames ??= createNameSearch([...new Set(scans.map(({ itemName }) => itemName))]);
    const found = new Set(findNames(typed));
    return scans.filter(({ itemName }) => found.has(itemName));
  };
}

/** Slips are considered only when no name holds the text, or "glas" would also find "plastic". */
function createNameSearch(names: string[]): (typed: string) => string[] {
  const folded = names.map(foldText);
  const index = Fuse.createIndex([], folded);

  return (typed) => {
    const exact = names.filter((_, position) => folded[position]?.includes(typed));
    if (exact.length > 0) return exact;

    const threshold = Math.min(SLIPS_PER_LETTER, MAX_SLIPS / typed.length);
    const fuse = new Fuse(folded, { threshold, ignoreLocation: true, shouldSort: false }, index);
    return fuse.search(typed).flatMap(({ refIndex }) => names[refIndex] ?? []);
  };
}

/** Puts a heading before the first scan of each day, by the phone's time zone. */
export function withDayHeadings(scans: ScanSummary[]): HistoryRow[] {
  const rows: HistoryRow[] = [];
  let lastMidnight: number | undefined;
  for (const scan of scans) {
    const midnight = new Date(scan.createdAt).setHours(0, 0, 0, 0);
    if (midnight !== lastMidnight) rows.push({ type: 'day', scan });
    rows.push({ type: 'scan', scan });
    lastMidnight = midnight;
  }
  return rows;
}
