import { CATEGORY_IDS, type CategoryId } from '@binocle/common';
import { useDeferredValue, useMemo, useState } from 'react';
import type { ScanSummary } from '../storage/scanTable.ts';
import { createScanSearch, withDayHeadings, type HistoryRow } from '../utils/historyRows.ts';

type HistoryFilter = {
  query: string;
  setQuery: (query: string) => void;
  /** Those that the history holds. */
  categoryIds: CategoryId[];
  categoryId: CategoryId | null;
  setCategoryId: (categoryId: CategoryId | null) => void;
  reset: () => void;
  rows: HistoryRow[];
};

export function useHistoryFilter(scans: ScanSummary[]): HistoryFilter {
  const [query, setQuery] = useState('');
  const [chosenId, setCategoryId] = useState<CategoryId | null>(null);

  const categoryIds = useMemo(() => {
    const held = new Set(scans.map((scan) => scan.categoryId));
    return CATEGORY_IDS.filter((id) => held.has(id));
  }, [scans]);
  // Deleting a category's last scan takes its chip away, so its filter must go too.
  const categoryId = categoryIds.find((id) => id === chosenId) ?? null;

  const search = useMemo(() => createScanSearch(scans), [scans]);
  const searched = useDeferredValue(query);
  const rows = useMemo(
    () =>
      withDayHeadings(
        search(searched).filter((scan) => !categoryId || scan.categoryId === categoryId),
      ),
    [search, searched, categoryId],
  );

  function reset(): void {
    setQuery('');
    setCategoryId(null);
  }

  return { query, setQuery, categoryIds, categoryId, setCategoryId, reset, rows };
}
