import type { RuleSet } from '@binocle/common';
import type { ReactNode } from 'react';
import { useLocalRules } from '../../hooks/useRuleSet.ts';
import { useRegion } from '../../hooks/useSettings.ts';
import { Header } from '../base/Header.tsx';
import { Page } from '../base/Page.tsx';
import { MissingRules } from './MissingRules.tsx';

type Props = {
  title: string;
  /** The region's name, if none is given. */
  caption?: string;
  children: (ruleSet: RuleSet) => ReactNode;
};

/** A page that is drawn from the local rules. */
export function GuidePage({ title, caption, children }: Props): ReactNode {
  const region = useRegion();
  const rules = useLocalRules();
  return (
    <Page>
      <Header title={title} caption={caption ?? region.name} />
      {rules.ruleSet ? children(rules.ruleSet) : <MissingRules region={region} rules={rules} />}
    </Page>
  );
}
