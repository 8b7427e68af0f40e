import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/base/Button.tsx';
import { RowGroup } from '../components/base/Card.tsx';
import { Header } from '../components/base/Header.tsx';
import { IconTile } from '../components/base/Icons.tsx';
import { Page, ScrollBody } from '../components/base/Page.tsx';
import { Row } from '../components/base/Row.tsx';
import { Text } from '../components/base/Text.tsx';
import { DataActions } from '../components/settings/DataActions.tsx';
import { LanguageRow } from '../components/settings/LanguageRow.tsx';
import { ThemeSwitch } from '../components/settings/ThemeSwitch.tsx';
import { useDevice } from '../device/DeviceProvider.tsx';
import { useRegion, useSetting } from '../hooks/useSettings.ts';
import type { ScreenProps } from '../navigation/routes.ts';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = useDevice();
  const region = useRegion();
  const rulesVersion = useSetting('rulesVersion');

  return (
    <Page>
      <Header title={t('settings.title')} />
      <ScrollBody>
        <RowGroup hasTiles>
          <Row
            leading={<IconTile name="location-outline" />}
            title={t('settings.region')}
            caption={region.name}
            onPress={() => navigation.navigate('Countries')}
          />
          <LanguageRow />
          <ThemeSwitch />
        </RowGroup>
        <DataActions />
        <View style={styles.footer}>
          <Text variant="label" colour="inkSoft">
            {t('settings.appVersion', { version: appVersion })}
          </Text>
          {rulesVersion > 0 && (
            <Text variant="caption" colour="inkSoft">
              {t('settings.rulesVersion', { version: rulesVersion })}
            </Text>
          )}
          <Button
            variant="quiet"
            label={t('credits.title')}
            onPress={() => navigation.navigate('Credits')}
          />
        </View>
      </ScrollBody>
    </Page>
  );
}

const styles = StyleSheet.create({ footer: { marginTop: 'auto', alignItems: 'center' } });
