import { pickExamples, type Bin, type ItemRule } from '@binocle/common';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenSelection } from '../../hooks/useOpenSelection.ts';
import { RowGroup } from '../base/Card.tsx';
import { Row } from '../base/Row.tsx';
import { Section } from '../base/Section.tsx';

const MAX_EXAMPLES = 6;

type Props = {
  bin: Bin;
  title: string;
  caption?: string;
  rules: ItemRule[];
  children: (rule: ItemRule) => ReactNode;
};

/** A section of a bin's page: the commonest of some items, and the way to them all. */
export function Examples({ bin, title, caption, rules, children }: Props): ReactNode {
  const { t } = useTranslation();
  const openSelection = useOpenSelection();
  if (rules.length === 0) return null;

  return (
    <Section title={title} caption={caption}>
      <RowGroup>
        {pickExamples(rules, MAX_EXAMPLES).map(children)}
        {rules.length > MAX_EXAMPLES && (
          <Row
            title={t('guide.showAll', { total: rules.length })}
            titleColour="action"
            onPress={() => openSelection(rules, { title, caption: bin.localName })}
          />
        )}
      </RowGroup>
    </Section>
  );
}
