import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BinDetails } from '../components/guide/BinDetails.tsx';
import { GuidePage } from '../components/guide/GuidePage.tsx';
import type { ScreenProps } from '../navigation/routes.ts';

export function BinScreen({ route }: ScreenProps<'Bin'>): ReactNode {
  const { t } = useTranslation();
  const { bin } = route.params;
  return (
    <GuidePage title={bin.localName} caption={t('guide.title')}>
      {(ruleSet) => <BinDetails bin={bin} ruleSet={ruleSet} />}
    </GuidePage>
  );
}
