import type { ItemRule } from '@binocle/common';
import type { ItemSelection } from '../navigation/routes.ts';
import { useAppNavigation } from './useAppNavigation.ts';

type OpenSelection = (rules: ItemRule[], page: Omit<ItemSelection, 'itemKeys'>) => void;

/** Opens the A–Z with only these items in it. */
export function useOpenSelection(): OpenSelection {
  const navigation = useAppNavigation();
  return (rules, page) =>
    navigation.navigate('Items', { ...page, itemKeys: rules.map((rule) => rule.itemKey) });
}
