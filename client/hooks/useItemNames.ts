import { pickExamples, type ItemRule } from '@binocle/common';
import { useTranslation } from 'react-i18next';

const MAX_NAMED = 3;

/** Sums up items in a line: "Milk carton, Drink carton and 3 more". */
export function useItemNames(): (rules: ItemRule[]) => string {
  const { t } = useTranslation();
  return (rules) => {
    // "And 1 more" would be as long as the name that it hides.
    const named = pickExamples(rules, rules.length > MAX_NAMED ? MAX_NAMED - 1 : MAX_NAMED);
    const names = named.map((rule) => rule.name).join(', ');
    const count = rules.length - named.length;
    return count > 0 ? t('guide.andMore', { names, count }) : names;
  };
}
