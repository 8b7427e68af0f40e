import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../components/base/Header.tsx';
import { Notice } from '../components/base/Notice.tsx';
import { Page } from '../components/base/Page.tsx';
import { RegionList } from '../components/region/RegionList.tsx';
import { useChooseRegion } from '../hooks/useChooseRegion.ts';
import { useRegionsOf } from '../hooks/useRegionLists.ts';
import { useSetting } from '../hooks/useSettings.ts';
import type { ScreenProps } from '../navigation/routes.ts';

export function RegionsScreen({ route }: ScreenProps<'Regions'>): ReactNode {
  const { countryCode, problem } = route.params;
  const { t } = useTranslation();
  const regionId = useSetting('regionId');
  const chooseRegion = useChooseRegion();
  const count = useRegionsOf(countryCode).data?.length;

  const guessNotice = problem && (
    <Notice
      hue="info"
      picture="location-outline"
      title={t(`region.problem.${problem}`)}
      text={t('region.guessedCountry')}
    />
  );

  return (
    <Page>
      <Header
        title={t(`country.${countryCode}`)}
        caption={count ? t(`regionCount.${countryCode}`, { count }) : undefined}
      />
      <RegionList
        countryCode={countryCode}
        chosenId={regionId}
        onChoose={(region, source) =>
          chooseRegion(region, problem && source === 'manual' ? 'ip' : source)
        }
        intro={guessNotice}
      />
    </Page>
  );
}
