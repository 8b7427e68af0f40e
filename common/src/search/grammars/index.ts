import type { Language } from '../../contracts/language.ts';
import { da } from './da.ts';
import { de } from './de.ts';
import { en } from './en.ts';
import { et } from './et.ts';
import { fi } from './fi.ts';
import { lt } from './lt.ts';
import { lv } from './lv.ts';
import { sv } from './sv.ts';
import type { Grammar } from './types.ts';

export const GRAMMARS: Record<Language, Grammar> = { da, de, en, et, fi, lt, lv, sv };
