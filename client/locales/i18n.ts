import './pluralRules.ts';
import type { Language } from '@binocle/common';
import { createInstance, type i18n as I18n } from 'i18next';
import { STRINGS, type Strings } from './resources.ts';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Strings };
  }
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: Object.fromEntries(
      Object.entries(STRINGS).map(([code, translation]) => [code, { translation }]),
    ),
    initAsync: false,
    // React Native shows text as it is, so there is nothing to escape.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
