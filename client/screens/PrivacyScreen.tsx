import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../components/base/Card.tsx';
import { Header } from '../components/base/Header.tsx';
import { IconTile } from '../components/base/Icons.tsx';
import { Notice } from '../components/base/Notice.tsx';
import { Page, ScrollBody } from '../components/base/Page.tsx';
import { Section } from '../components/base/Section.tsx';
import { Text } from '../components/base/Text.tsx';
import { useIsLargeText } from '../hooks/useIsLargeText.ts';
import { WebLink } from '../components/base/WebLink.tsx';
import { useDevice } from '../device/DeviceProvider.tsx';

/** Everything that leaves the phone. The stores' privacy labels must agree with this list. */
const TOPICS = [
  { topic: 'photo', picture: 'camera-outline' },
  { topic: 'text', picture: 'text-outline' },
  { topic: 'position', picture: 'location-outline' },
  { topic: 'address', picture: 'globe-outline' },
  { topic: 'deviceId', picture: 'finger-print-outline' },
  { topic: 'reports', picture: 'flag-outline' },
  { topic: 'map', picture: 'map-outline' },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { privacyPolicyUrl } = useDevice();
  return (
    <Page>
      <Header title={t('privacy.title')} />
      <ScrollBody>
        <Notice hue="action" picture="shield-checkmark-outline" text={t('privacy.intro')} />
        <Section title={t('privacy.leaving')}>
          <RowGroup hasTiles>
            {TOPICS.map(({ topic, picture }) => (
              <View key={topic} accessible style={styles.topic}>
                {!isLargeText && <IconTile name={picture} hue="info" />}
                <View style={styles.words}>
                  <Text variant="row">{t(`privacy.${topic}.title`)}</Text>
                  <Text variant="note" colour="inkSoft">
                    {t(`privacy.${topic}.body`)}
                  </Text>
                </View>
              </View>
            ))}
          </RowGroup>
        </Section>
        {privacyPolicyUrl ? <WebLink label={t('privacy.policy')} url={privacyPolicyUrl} /> : null}
      </ScrollBody>
    </Page>
  );
}

const styles = StyleSheet.create({
  topic: { flexDirection: 'row', gap: 12, paddingHorizontal: 16, paddingVertical: 12 },
  words: { flex: 1, gap: 2 },
});
