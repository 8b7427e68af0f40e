import { foldText } from '@binocle/common';
import Fuse from 'fuse.js';
import type { ScanSummary } from '../storage/scanTable.ts';

/** One slip in four letters is forgiven, anywhere in the name. */
const SEARCH_OPTIONS = { threshold: 0.25, ignoreLocation: true, shouldSort: false };

export type HistoryRow = { type: 'day' | 'scan'; scan: ScanSummary };

/** Searches by item name, and keeps the scans in their order. */
export function createScanSearch(scans: ScanSummary[]): (query: string) => ScanSummary[] {
  const names = [...new Set(scans.map(({ itemName }) => itemName))];
  let index: Fuse<string> | undefined;

  return (query) => {
    const pattern = foldText(query).trim();
    if (!pattern) return scans;

    index ??= new Fuse(names.map(foldText), SEARCH_OPTIONS);
    const found = new Set(index.search(pattern).map(({ refIndex }) => names[refIndex]));
    return scans.filter(({ itemName }) => found.has(itemName));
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
