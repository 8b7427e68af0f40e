import type { Region } from '@binocle/common';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../components/base/Header.tsx';
import { Page } from '../components/base/Page.tsx';
import { RegionList } from '../components/region/RegionList.tsx';
import type { ScreenProps } from '../navigation/routes.ts';

export function CompareRegionsScreen({
  navigation,
  route,
}: ScreenProps<'CompareRegions'>): ReactNode {
  const { t } = useTranslation();
  const { countryCode } = route.params;

  function compareWith(other: Region): void {
    // A postcode look-up can end after the user has left.
    if (navigation.isFocused()) navigation.popTo('Differences', { other });
  }

  return (
    <Page>
      <Header title={t('guide.compareWith')} caption={t(`country.${countryCode}`)} />
      <RegionList countryCode={countryCode} chosenId={null} onChoose={compareWith} />
    </Page>
  );
}
