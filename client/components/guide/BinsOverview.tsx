import type { RuleSet } from '@binocle/common';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../base/Notice.tsx';
import { ScrollBody } from '../base/Page.tsx';
import { Section } from '../base/Section.tsx';
import { WebLink } from '../base/WebLink.tsx';
import { BinRows } from './BinRows.tsx';
import { GuideLinks } from './GuideLinks.tsx';

export function BinsOverview({ ruleSet }: { ruleSet: RuleSet }): ReactNode {
  const { t } = useTranslation();
  const { bins, itemRules, coverage, authority } = ruleSet;
  const collected = bins.filter((bin) => !bin.requiresDropoff);
  const brought = bins.filter((bin) => bin.requiresDropoff);

  return (
    <ScrollBody>
      <Section>
        <GuideLinks itemCount={itemRules.length} />
        {coverage === 'national' && (
          <Notice hue="info" picture="globe-outline" text={t('guide.national')} />
        )}
      </Section>
      <BinRows title={t('answer.collected')} bins={collected} ruleSet={ruleSet} />
      <BinRows title={t('answer.brought')} bins={brought} ruleSet={ruleSet} />
      {authority && (
        <WebLink caption={t('guide.authority')} label={authority.name} url={authority.url} />
      )}
    </ScrollBody>
  );
}
