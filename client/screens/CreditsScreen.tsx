import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../components/base/Card.tsx';
import { Header } from '../components/base/Header.tsx';
import { Page, ScrollBody } from '../components/base/Page.tsx';
import { Text } from '../components/base/Text.tsx';
import { WebLink } from '../components/base/WebLink.tsx';
import { CREDITS } from '../constants/credits.ts';

export function CreditsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page>
      <Header title={t('credits.title')} />
      <ScrollBody>
        <Text colour="inkSoft">{t('credits.intro')}</Text>
        <RowGroup>
          {CREDITS.map(({ use, notice, licence, url }) => (
            <View key={notice} style={styles.credit}>
              <Text role="heading" variant="row">
                {t(`credits.use.${use}`)}
              </Text>
              <WebLink caption={notice} label={licence} url={url} />
            </View>
          ))}
        </RowGroup>
      </ScrollBody>
    </Page>
  );
}

const styles = StyleSheet.create({
  credit: { gap: 2, paddingHorizontal: 16, paddingVertical: 12 },
});
