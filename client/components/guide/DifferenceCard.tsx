import type { Difference, Region, RuleSet } from '@binocle/common';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useItemNames } from '../../hooks/useItemNames.ts';
import { useOpenItem } from '../../hooks/useOpenItem.ts';
import { useOpenSelection } from '../../hooks/useOpenSelection.ts';
import { useRegion } from '../../hooks/useSettings.ts';
import { RowGroup } from '../base/Card.tsx';
import { Row } from '../base/Row.tsx';
import { BinChange } from './BinChange.tsx';

type Props = { difference: Difference; other: Region; ruleSet: RuleSet };

/** A change of bin, over one row for each kind of item that makes it. */
export function DifferenceCard({ difference, other, ruleSet }: Props): ReactNode {
  const { t } = useTranslation();
  const region = useRegion();
  const openItem = useOpenItem(ruleSet);
  const openSelection = useOpenSelection();
  const nameItems = useItemNames();
  const binThere = difference.binThere.localName;
  const binHere = difference.binHere.localName;

  return (
    <RowGroup>
      <BinChange difference={difference} />
      {difference.kinds.map((rules) => {
        const [commonest, ...others] = rules;
        return (
          <Row
            key={commonest.itemKey}
            aria-label={t('guide.differences.spoken', {
              items: nameItems(rules),
              binThere,
              there: other.name,
              binHere,
              here: region.name,
            })}
            title={commonest.name}
            caption={nameItems(others)}
            onPress={() =>
              others.length > 0
                ? openSelection(t('guide.differences.title'), `${binThere} → ${binHere}`, rules)
                : openItem(commonest)
            }
          />
        );
      })}
    </RowGroup>
  );
}
