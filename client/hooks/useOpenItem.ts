import { answerForRule, type ItemRule, type RuleSet } from '@binocle/common';
import { useAppNavigation } from './useAppNavigation.ts';
import { useRegion } from './useSettings.ts';

/** Shows what the local rules say of an item. Nothing is sent or saved. */
export function useOpenItem(ruleSet: RuleSet): (rule: ItemRule) => void {
  const navigation = useAppNavigation();
  const region = useRegion();
  return (rule) => navigation.navigate('Item', { answer: answerForRule(rule, ruleSet, region) });
}
