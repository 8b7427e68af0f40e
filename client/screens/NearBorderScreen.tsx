import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../components/base/Button.tsx';
import { Card } from '../components/base/Card.tsx';
import { FittedText } from '../components/base/FittedText.tsx';
import { Header } from '../components/base/Header.tsx';
import { Page, ScrollBody } from '../components/base/Page.tsx';
import { Section } from '../components/base/Section.tsx';
import { Text } from '../components/base/Text.tsx';
import { RegionShortlist } from '../components/region/RegionShortlist.tsx';
import { useChooseRegion } from '../hooks/useChooseRegion.ts';
import type { ScreenProps } from '../navigation/routes.ts';

/** Boundaries and positions are both coarse, so in doubt the user has the last word. */
export function NearBorderScreen({ navigation, route }: ScreenProps<'NearBorder'>): ReactNode {
  const { region, nearby } = route.params;
  const { t } = useTranslation();
  const chooseRegion = useChooseRegion();

  return (
    <Page>
      <Header title={t('region.title')} />
      <ScrollBody>
        <Card>
          <View accessible>
            <Text variant="label" colour="inkSoft">
              {t('border.found')}
            </Text>
            <FittedText variant="headline" inset={72}>
              {region.name}
            </FittedText>
          </View>
          <Button
            icon="check"
            label={t('border.confirm')}
            onPress={() => chooseRegion(region, 'gps')}
          />
        </Card>
        {nearby.length > 0 && (
          <Section title={t('border.neighbours')} caption={t('border.explanation')}>
            <RegionShortlist
              regions={nearby}
              onChoose={(neighbour) => chooseRegion(neighbour, 'gps')}
            />
          </Section>
        )}
        <Button
          variant="second"
          label={t('onboarding.chooseManually')}
          onPress={() => navigation.popTo('Countries')}
        />
      </ScrollBody>
    </Page>
  );
}
