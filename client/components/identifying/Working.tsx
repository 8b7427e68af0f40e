import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useRegion } from '../../hooks/useSettings.ts';
import type { Question } from '../../services/historyService.ts';
import { Button } from '../base/Button.tsx';
import { Spinner } from '../base/Spinner.tsx';
import { Halo, StatusPage } from '../base/StatusPage.tsx';
import { Text } from '../base/Text.tsx';

export function Working({ question }: { question: Question }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const region = useRegion();

  const emblem = (
    <View style={styles.emblem}>
      <Halo hue="action">
        {question.type === 'photo' ? (
          <Image
            alt={t('identifying.yourPhoto')}
            source={{ uri: question.uri }}
            cachePolicy="none"
            style={styles.photo}
          />
        ) : (
          <Text
            variant="label"
            colour="action"
            numberOfLines={3}
            adjustsFontSizeToFit
            style={styles.words}
          >
            {t('identifying.quoted', { text: question.text })}
          </Text>
        )}
      </Halo>
      <Spinner size="large" />
    </View>
  );

  return (
    <StatusPage
      emblem={emblem}
      title={t('identifying.title')}
      text={t('identifying.status', { region: region.name })}
    >
      <Button variant="second" label={t('common.cancel')} onPress={navigation.goBack} />
    </StatusPage>
  );
}

const styles = StyleSheet.create({
  emblem: { gap: 24 },
  photo: { width: 120, height: 120, borderRadius: 60 },
  words: { width: 120, textAlign: 'center' },
});
