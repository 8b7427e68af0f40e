import { findDescriptionFault, type DescriptionFault, type ItemRule } from '@binocle/common';
import { useDeferredValue, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useAppNavigation } from './useAppNavigation.ts';
import { useItemSearch } from './useItemSearch.ts';
import { useLocalRules } from './useRuleSet.ts';
import { useServices } from './useServices.ts';

const MAX_SUGGESTIONS = 5;

type Description = {
  text: string;
  fault: DescriptionFault | null;
  suggestions: ItemRule[];
  change: (text: string) => void;
  submit: (text: string) => void;
};

export function useDescription(): Description {
  const { draft } = useServices();
  const navigation = useAppNavigation();
  const text = useStore(draft);
  const [fault, setFault] = useState<DescriptionFault | null>(null);

  const search = useItemSearch(useLocalRules().ruleSet);
  const query = useDeferredValue(text);
  const suggestions = useMemo(
    () => (search && !findDescriptionFault(query) ? search(query, MAX_SUGGESTIONS) : []),
    [search, query],
  );

  function change(newText: string): void {
    setFault(null);
    draft.setState(newText);
  }

  function submit(description: string): void {
    const newFault = findDescriptionFault(description);
    setFault(newFault);
    if (newFault) return;
    navigation.navigate('Identifying', { question: { type: 'text', text: description.trim() } });
  }

  return { text, fault, suggestions, change, submit };
}
