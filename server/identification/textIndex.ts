import { setImmediate } from 'node:timers/promises';
import {
  createCatalogue,
  createLexicon,
  LANGUAGES,
  type Language,
  type Lexicon,
  type TextIndex,
} from '@binocle/common';
import type { Vocabulary } from '../rules/vocabulary.ts';

// Indexing holds up every request, and most edits change no term, so an index outlives its version.
const latest = new Map<Language, { content: string; lexicon: Lexicon }>();

/** Indexes each language when it is first needed, as most descriptions need only one or two. */
export function createTextIndex({ items, kinds, names }: Vocabulary): TextIndex {
  const lexicons = new Map<Language, Lexicon>();

  function indexLanguage(language: Language): Lexicon {
    const namedItems = items.flatMap(({ itemKey }) => {
      const name = names[language].get(itemKey);
      return name ? [{ itemKey, ...name }] : [];
    });
    const content = JSON.stringify(namedItems);
    const earlier = latest.get(language);
    const lexicon =
      earlier?.content === content ? earlier.lexicon : createLexicon(namedItems, language);
    latest.set(language, { content, lexicon });
    lexicons.set(language, lexicon);
    return lexicon;
  }

  return {
    catalogue: createCatalogue(items, kinds),
    languages: LANGUAGES,
    lexiconOf: (language) => lexicons.get(language) ?? indexLanguage(language),
  };
}

/** Spares the first callers the wait for indexing. Requests are served between languages. */
export async function indexAhead({ languages, lexiconOf }: TextIndex): Promise<void> {
  for (const language of languages) {
    await setImmediate();
    lexiconOf(language);
  }
}
