import type { Language } from '@binocle/common';
import da from './da/app.json';
import daGuide from './da/guide.json';
import daMap from './da/map.json';
import de from './de/app.json';
import deGuide from './de/guide.json';
import deMap from './de/map.json';
import en from './en/app.json';
import enGuide from './en/guide.json';
import enMap from './en/map.json';
import et from './et/app.json';
import etGuide from './et/guide.json';
import etMap from './et/map.json';
import fi from './fi/app.json';
import fiGuide from './fi/guide.json';
import fiMap from './fi/map.json';
import lt from './lt/app.json';
import ltGuide from './lt/guide.json';
import ltMap from './lt/map.json';
import lv from './lv/app.json';
import lvGuide from './lv/guide.json';
import lvMap from './lv/map.json';
import sv from './sv/app.json';
import svGuide from './sv/guide.json';
import svMap from './sv/map.json';

export type Strings = typeof en & typeof enGuide & typeof enMap;

/** To add a language, import its files and join them here. */
export const STRINGS: Record<Language, Strings> = {
  da: { ...da, ...daGuide, ...daMap },
  de: { ...de, ...deGuide, ...deMap },
  en: { ...en, ...enGuide, ...enMap },
  et: { ...et, ...etGuide, ...etMap },
  fi: { ...fi, ...fiGuide, ...fiMap },
  lt: { ...lt, ...ltGuide, ...ltMap },
  lv: { ...lv, ...lvGuide, ...lvMap },
  sv: { ...sv, ...svGuide, ...svMap },
};
