import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../components/base/Header.tsx';
import { Notice } from '../components/base/Notice.tsx';
import { Page, ScrollBody } from '../components/base/Page.tsx';
import { Section } from '../components/base/Section.tsx';
import { CountryList } from '../components/region/CountryList.tsx';
import { LocateButton } from '../components/region/LocateButton.tsx';
import { RegionShortlist } from '../components/region/RegionShortlist.tsx';
import { useChooseRegion } from '../hooks/useChooseRegion.ts';
import { useSetting } from '../hooks/useSettings.ts';
import type { ScreenProps } from '../navigation/routes.ts';

export function CountriesScreen({ navigation, route }: ScreenProps<'Countries'>): ReactNode {
  const { t } = useTranslation();
  const region = useSetting('region');
  const earlierRegions = useSetting('earlierRegions');
  const chooseRegion = useChooseRegion();
  const problem = route.params?.problem;

  return (
    <Page>
      <Header title={t('region.title')} caption={region?.name} />
      <ScrollBody>
        <Section>
          {problem && (
            <Notice
              hue="info"
              picture="location-outline"
              title={t(`region.problem.${problem}`)}
              text={t('region.chooseByHand')}
            />
          )}
          <LocateButton variant="second" />
        </Section>
        {earlierRegions.length > 0 && (
          <Section title={t('region.earlier')}>
            <RegionShortlist
              regions={earlierRegions}
              onChoose={(chosen) => chooseRegion(chosen, 'manual')}
            />
          </Section>
        )}
        <Section title={t('region.countries')}>
          <CountryList
            onChoose={(countryCode) => navigation.navigate('Regions', { countryCode })}
          />
        </Section>
      </ScrollBody>
    </Page>
  );
}
