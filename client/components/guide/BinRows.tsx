import { listCategories, type Bin, type RuleSet } from '@binocle/common';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GUTTER, TYPE } from '../../constants/theme.ts';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useFittingFontSize } from '../../hooks/useFittingFontSize.ts';
import { RowGroup } from '../base/Card.tsx';
import { Row } from '../base/Row.tsx';
import { Section } from '../base/Section.tsx';
import { BinTile } from '../bins/BinTile.tsx';

/** A row's padding, tile and chevron. */
const BESIDE_NAME = 124;

type Props = { title: string; bins: Bin[]; ruleSet: RuleSet };

export function BinRows({ title, bins, ruleSet }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  // On a small phone the chevron gives way, so that "Schadstoffsammlung" stays whole.
  const names = ruleSet.bins.map((bin) => bin.localName).join(' ');
  const fitsChevron = useFittingFontSize(names, 2 * GUTTER + BESIDE_NAME) >= TYPE.row.fontSize;
  if (bins.length === 0) return null;

  const categoriesOf = (bin: Bin): string[] =>
    listCategories(ruleSet, bin).map((id) => t(`category.${id}`));

  return (
    <Section title={title}>
      <RowGroup>
        {bins.map((bin) => (
          <Row
            key={bin.id}
            leading={<BinTile bin={bin} />}
            title={bin.localName}
            caption={categoriesOf(bin).join(' · ')}
            footnote={bin.note}
            endIcon={fitsChevron ? 'chevron-right' : null}
            onPress={() => navigation.navigate('Bin', { bin })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
