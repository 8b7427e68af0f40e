import type { Difference, ItemRule, Region, RuleSet } from '@binocle/common';
import { useRecyclingState } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useItemNames } from '../../hooks/useItemNames.ts';
import { useOpenItem } from '../../hooks/useOpenItem.ts';
import { useOpenSelection } from '../../hooks/useOpenSelection.ts';
import { useRegion } from '../../hooks/useSettings.ts';
import { RowGroup } from '../base/Card.tsx';
import { Row } from '../base/Row.tsx';
import { BinChange } from './BinChange.tsx';

/** So that one long card does not bury the other differences. */
const KINDS_AT_FIRST = 4;

type Props = { difference: Difference; other: Region; ruleSet: RuleSet };

/** A change of bin, over one row for each kind of item that makes it. */
export function DifferenceCard({ difference, other, ruleSet }: Props): ReactNode {
  const { t } = useTranslation();
  const openItem = useOpenItem(ruleSet);
  const openSelection = useOpenSelection();
  const nameItems = useItemNames();
  const places = { there: other.name, here: useRegion().name };
  const binThere = difference.binThere.localName;
  const binHere = difference.binHere.localName;

  const { kinds } = difference;
  const [isWhole, setIsWhole] = useRecyclingState(kinds.length <= KINDS_AT_FIRST + 1, [kinds]);

  function openKind(rules: ItemRule[]): void {
    openSelection(rules, {
      title: t('guide.differences.title'),
      caption: `${binThere} → ${binHere}`,
    });
  }

  return (
    <RowGroup>
      <BinChange difference={difference} there={other.name} />
      {(isWhole ? kinds : kinds.slice(0, KINDS_AT_FIRST)).map((rules) => {
        const [commonest, ...others] = rules;
        const items = nameItems(rules);
        return (
          <Row
            key={commonest.itemKey}
            aria-label={t('guide.differences.spoken', { items, binThere, binHere, ...places })}
            title={commonest.name}
            caption={nameItems(others)}
            onPress={() => (others.length > 0 ? openKind(rules) : openItem(commonest))}
          />
        );
      })}
      {!isWhole && (
        <Row
          title={t('guide.showAll', { total: kinds.length })}
          titleColour="action"
          endIcon="chevron-down"
          onPress={() => setIsWhole(true)}
        />
      )}
    </RowGroup>
  );
}
