import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BinsOverview } from '../components/guide/BinsOverview.tsx';
import { GuidePage } from '../components/guide/GuidePage.tsx';
import { ItemFinder } from '../components/guide/ItemFinder.tsx';
import type { ScreenProps } from '../navigation/routes.ts';

export function BinsScreen({ route }: ScreenProps<'Bins'>): ReactNode {
  const { t } = useTranslation();
  return (
    <GuidePage title={t('guide.title')}>
      {(ruleSet) => (
        <ItemFinder ruleSet={ruleSet} firstQuery={route.params?.query}>
          <BinsOverview ruleSet={ruleSet} />
        </ItemFinder>
      )}
    </GuidePage>
  );
}
