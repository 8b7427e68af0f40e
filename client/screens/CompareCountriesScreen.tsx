import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../components/base/Header.tsx';
import { Page, ScrollBody } from '../components/base/Page.tsx';
import { Section } from '../components/base/Section.tsx';
import { CountryList } from '../components/region/CountryList.tsx';
import { RegionShortlist } from '../components/region/RegionShortlist.tsx';
import { useSetting } from '../hooks/useSettings.ts';
import type { ScreenProps } from '../navigation/routes.ts';

export function CompareCountriesScreen({ navigation }: ScreenProps<'CompareCountries'>): ReactNode {
  const { t } = useTranslation();
  const earlierRegions = useSetting('earlierRegions');

  return (
    <Page>
      <Header title={t('guide.compareWith')} caption={t('guide.regionStays')} />
      <ScrollBody>
        {earlierRegions.length > 0 && (
          <Section title={t('region.earlier')}>
            <RegionShortlist
              regions={earlierRegions}
              onChoose={(other) => navigation.popTo('Differences', { other })}
            />
          </Section>
        )}
        <Section title={t('region.countries')}>
          <CountryList
            onChoose={(countryCode) => navigation.navigate('CompareRegions', { countryCode })}
          />
        </Section>
      </ScrollBody>
    </Page>
  );
}
