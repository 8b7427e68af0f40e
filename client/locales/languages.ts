import type { Language } from '@binocle/common';
import type { Locale } from 'date-fns';
import { da } from 'date-fns/locale/da';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { et } from 'date-fns/locale/et';
import { fi } from 'date-fns/locale/fi';
import { lt } from 'date-fns/locale/lt';
import { lv } from 'date-fns/locale/lv';
import { sv } from 'date-fns/locale/sv';

/** Each in its own language, so that anyone can find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  lt: 'Lietuvių',
  de: 'Deutsch',
  fi: 'Suomi',
  sv: 'Svenska',
  da: 'Dansk',
  et: 'Eesti',
  lv: 'Latviešu',
};

export const DATE_LOCALES: Record<Language, Locale> = { en: enGB, lt, de, fi, sv, da, et, lv };
