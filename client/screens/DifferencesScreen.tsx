import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/base/Button.tsx';
import { EmptyState } from '../components/base/EmptyState.tsx';
import { Header } from '../components/base/Header.tsx';
import { Page, ScrollBody } from '../components/base/Page.tsx';
import { Comparison } from '../components/guide/Comparison.tsx';
import { useServices } from '../hooks/useServices.ts';
import { useRegion, useSetting } from '../hooks/useSettings.ts';
import type { ScreenProps } from '../navigation/routes.ts';

export function DifferencesScreen({ navigation, route }: ScreenProps<'Differences'>): ReactNode {
  const { t } = useTranslation();
  const { settings } = useServices();
  const region = useRegion();
  const [previous] = useSetting('earlierRegions');
  const other = route.params?.other ?? previous;

  useEffect(() => {
    settings.setState({ offersDifferences: false });
  }, [settings]);

  return (
    <Page>
      <Header title={t('guide.differences.title')} caption={region.name} />
      {other ? (
        <Comparison key={other.id} other={other} />
      ) : (
        <ScrollBody>
          <EmptyState picture="swap-horizontal-outline" text={t('guide.differences.invitation')}>
            <Button
              icon="map-pin"
              label={t('guide.compareWith')}
              onPress={() => navigation.navigate('CompareCountries')}
            />
          </EmptyState>
        </ScrollBody>
      )}
    </Page>
  );
}
