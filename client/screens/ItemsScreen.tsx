import type { RuleSet } from '@binocle/common';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GuidePage } from '../components/guide/GuidePage.tsx';
import { ItemFinder } from '../components/guide/ItemFinder.tsx';
import { ItemList } from '../components/guide/ItemList.tsx';
import type { ItemSelection, ScreenProps } from '../navigation/routes.ts';
import { toAlphabeticalRows } from '../utils/itemRows.ts';

export function ItemsScreen({ route }: ScreenProps<'Items'>): ReactNode {
  const { t } = useTranslation();
  const selection = route.params;
  return (
    <GuidePage title={selection?.title ?? t('guide.allItems')} caption={selection?.caption}>
      {(ruleSet) => <Alphabet ruleSet={ruleSet} {...selection} />}
    </GuidePage>
  );
}

type AlphabetProps = Partial<ItemSelection> & { ruleSet: RuleSet };

function Alphabet({ ruleSet, itemKeys, exceptionBin }: AlphabetProps): ReactNode {
  const rows = useMemo(() => {
    const selected = new Set(itemKeys);
    const rules = ruleSet.itemRules.filter(({ itemKey }) => !itemKeys || selected.has(itemKey));
    return toAlphabeticalRows(rules, ruleSet.language);
  }, [ruleSet, itemKeys]);

  return (
    <ItemFinder ruleSet={ruleSet}>
      <ItemList rows={rows} ruleSet={ruleSet} exceptionBin={exceptionBin} />
    </ItemFinder>
  );
}
