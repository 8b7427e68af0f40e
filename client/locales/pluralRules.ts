// Hermes has no plural rules, and without them i18next silently picks the wrong form.
import 'intl-pluralrules';

const NO_GROUPING = { useGrouping: false };

/** Left alone, the polyfill writes 1179 as "1,179" and then finds no plural form for that text. */
class UngroupedPluralRules extends Intl.PluralRules {
  constructor(locales?: string | string[], options?: Intl.PluralRulesOptions) {
    super(locales, { ...options, ...NO_GROUPING });
  }
}

Object.assign(Intl, { PluralRules: UngroupedPluralRules });
