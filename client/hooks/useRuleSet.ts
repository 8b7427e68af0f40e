import type { RuleSet } from '@binocle/common';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from './useServices.ts';
import { useRegion, useSetting } from './useSettings.ts';

export type RuleSetState = {
  ruleSet: RuleSet | null;
  /** Set only when there is nothing cached to show. */
  error: Error | null;
  retry: () => void;
};

/** The cached rules at once, and the server's when they come. A failed refresh is silent. */
export function useRuleSet(id: string): RuleSetState {
  const { ruleSets } = useServices();
  const language = useSetting('language');

  const cached = useQuery({
    queryKey: ['cachedRuleSet', id, language],
    // After a change of language offline, rules in the old one are better than none.
    queryFn: async () =>
      (await ruleSets.readCached(id, language)) ?? ruleSets.readCachedInAnyLanguage(id),
  });
  const current = useQuery({
    queryKey: ['currentRuleSet', id, language],
    queryFn: ({ signal }) => ruleSets.refresh(id, language, signal),
  });

  const ruleSet = newerOf(current.data ?? null, cached.data ?? null);
  const isMissing = !ruleSet && !cached.isPending;
  return { ruleSet, error: isMissing ? current.error : null, retry: () => void current.refetch() };
}

/** The rules of the chosen region. Their version is noted in the settings. */
export function useLocalRules(): RuleSetState {
  const { settings } = useServices();
  const state = useRuleSet(useRegion().ruleSetId);

  const rulesVersion = state.ruleSet?.version;
  useEffect(() => {
    if (rulesVersion) settings.setState({ rulesVersion });
  }, [settings, rulesVersion]);

  return state;
}

/** An identification may have cached newer rules since this hook last reached the server. */
function newerOf(fetched: RuleSet | null, cached: RuleSet | null): RuleSet | null {
  if (!fetched || !cached) return fetched ?? cached;
  return cached.version > fetched.version ? cached : fetched;
}
