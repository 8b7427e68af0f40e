import {
  createCatalogue,
  createLexicon,
  LANGUAGES,
  type Language,
  type TextIndex,
} from '@binocle/common';
import type { Vocabulary } from '../rules/vocabulary.ts';

type Lexicon = ReturnType<typeof createLexicon>;

// Indexing holds up every request, and most edits change no term.
const latestLexicons = new Map<Language, { content: string; lexicon: Lexicon }>();

/** Indexes the terms of all 8 languages for the matcher. */
export function createTextIndex(vocabulary: Vocabulary): TextIndex {
  return {
    catalogue: createCatalogue(vocabulary.items, vocabulary.kinds),
    lexicons: LANGUAGES.map((language) => getLexicon(vocabulary, language)),
  };
}

function getLexicon({ items, names }: Vocabulary, language: Language): Lexicon {
  const namedItems = items.flatMap(({ itemKey }) => {
    const name = names[language].get(itemKey);
    return name ? [{ itemKey, ...name }] : [];
  });
  const content = JSON.stringify(namedItems);
  const latest = latestLexicons.get(language);
  if (latest?.content === content) return latest.lexicon;

  const lexicon = onFirstUse(language, () => createLexicon(namedItems, language));
  latestLexicons.set(language, { content, lexicon });
  return lexicon;
}

/** Most descriptions need one or two languages, and a start needs none. */
function onFirstUse(language: Language, create: () => Lexicon): Lexicon {
  let created: Lexicon | undefined;
  const lexicon = (): Lexicon => (created ??= create());
  return {
    language,
    get grammar() {
      return lexicon().grammar;
    },
    findMeaning: (phrase) => lexicon().findMeaning(phrase),
    findTerms: (words) => lexicon().findTerms(words),
    knows: (word) => lexicon().knows(word),
    startingLike: (stem) => lexicon().startingLike(stem),
    endingLike: (stem) => lexicon().endingLike(stem),
  };
}
