import type { Language } from '@binocle/common';
import da from './da/app.json';
import de from './de/app.json';
import en from './en/app.json';
import fi from './fi/app.json';
import lt from './lt/app.json';
import sv from './sv/app.json';

export type Strings = typeof en;

/** To add a language, import its file and name it here. */
export const STRINGS: Partial<Record<Language, Strings>> = { da, de, en, fi, lt, sv };
