import { LANGUAGES, type CategoryId, type Kind, type Language } from '@binocle/common';
import type { Database } from '../database/connect.ts';
import {
  listItemNames,
  listItems,
  listKinds,
  listSentences,
  listTipCategories,
  type Item,
  type ItemName,
} from '../models/itemModel.ts';

/** Everything about items and their wording that is the same in every region. */
export type Vocabulary = {
  kinds: Kind[];
  items: Item[];
  tipCategories: Map<string, CategoryId[]>;
  names: Record<Language, Map<string, ItemName>>;
  sentences: Record<Language, Map<string, string>>;
};

export function loadVocabulary(database: Database): Vocabulary {
  const names = byLanguage((language) => listItemNames(database, language));
  return {
    kinds: listKinds(database),
    // An item added in the console is served once it has an English name.
    items: listItems(database).filter(({ itemKey }) => names.en.has(itemKey)),
    tipCategories: listTipCategories(database),
    names,
    sentences: byLanguage((language) => listSentences(database, language)),
  };
}

function byLanguage<Value>(load: (language: Language) => Value): Record<Language, Value> {
  return Object.fromEntries(LANGUAGES.map((language) => [language, load(language)])) as Record<
    Language,
    Value
  >;
}

/** Text that the maintainer has not translated yet is given in English. */
export function translate<Text>(
  texts: Record<Language, Map<string, Text>>,
  language: Language,
  id: string,
): Text | undefined {
  return texts[language].get(id) ?? texts.en.get(id);
}
