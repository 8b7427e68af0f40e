import { LANGUAGES, type Language } from '@binocle/common';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../components/base/Card.tsx';
import { Header } from '../components/base/Header.tsx';
import { Page, ScrollBody } from '../components/base/Page.tsx';
import { ChoiceRow } from '../components/base/Row.tsx';
import { useChangeSettings, useSetting } from '../hooks/useSettings.ts';
import { LANGUAGE_NAMES } from '../locales/languages.ts';
import type { ScreenProps } from '../navigation/routes.ts';

export function LanguageScreen({ navigation }: ScreenProps<'Language'>): ReactNode {
  const { t } = useTranslation();
  const chosen = useSetting('language');
  const changeSettings = useChangeSettings();

  function choose(language: Language): void {
    changeSettings({ language });
    navigation.goBack();
  }

  return (
    <Page>
      <Header title={t('settings.language')} />
      <ScrollBody>
        <RowGroup role="radiogroup">
          {LANGUAGES.map((language) => (
            <ChoiceRow
              key={language}
              accessibilityLanguage={language}
              title={LANGUAGE_NAMES[language]}
              isChosen={language === chosen}
              onPress={() => choose(language)}
            />
          ))}
        </RowGroup>
      </ScrollBody>
    </Page>
  );
}
