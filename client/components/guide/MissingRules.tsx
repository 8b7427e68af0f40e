import type { Region } from '@binocle/common';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RuleSetState } from '../../hooks/useRuleSet.ts';
import { Pending } from '../base/Pending.tsx';

/** Fills a page while a region's rules are neither cached nor downloaded. */
export function MissingRules({
  region,
  rules,
}: {
  region: Region;
  rules: RuleSetState;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Pending
      error={rules.error}
      offlineText={t('guide.notCached', { region: region.name })}
      onRetry={rules.retry}
    />
  );
}
