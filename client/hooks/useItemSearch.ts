import { createItemSearch, type ItemSearch, type RuleSet } from '@binocle/common';
import { skipToken, useQuery } from '@tanstack/react-query';

/** Indexing blocks the JavaScript thread, so the screen is given time to draw first. */
const FIRST_PAINT_MS = 200;

/** Undefined until the index is built, which happens once for a rule set. */
export function useItemSearch(ruleSet: RuleSet | null): ItemSearch | undefined {
  return useQuery({
    queryKey: ['itemSearch', ruleSet?.id, ruleSet?.language, ruleSet?.version],
    queryFn: ruleSet ? ({ signal }) => indexAfterFirstPaint(ruleSet, signal) : skipToken,
    staleTime: Infinity,
    gcTime: 0,
  }).data;
}

async function indexAfterFirstPaint(ruleSet: RuleSet, signal: AbortSignal): Promise<ItemSearch> {
  await new Promise((resolve) => setTimeout(resolve, FIRST_PAINT_MS));
  if (signal.aborted) throw new Error('No screen needs this index any more.');
  return createItemSearch(ruleSet);
}
