import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useSetting } from '../../hooks/useSettings.ts';
import { LANGUAGE_NAMES } from '../../locales/languages.ts';
import { IconTile } from '../base/Icons.tsx';
import { Row } from '../base/Row.tsx';

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Row
      leading={<IconTile name="language-outline" hue="info" />}
      title={t('settings.language')}
      caption={LANGUAGE_NAMES[useSetting('language')]}
      onPress={() => navigation.navigate('Language')}
    />
  );
}
