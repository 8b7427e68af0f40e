import type { ItemRule } from '@binocle/common';
import { useAppNavigation } from './useAppNavigation.ts';

/** Opens the A–Z with only these items in it. */
export function useOpenSelection(): (title: string, caption: string, rules: ItemRule[]) => void {
  const navigation = useAppNavigation();
  return (title, caption, rules) =>
    navigation.navigate('Items', { title, caption, itemKeys: rules.map((rule) => rule.itemKey) });
}
