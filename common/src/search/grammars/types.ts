import type { State, Substance } from '../../contracts/ruleSet.ts';

/**
 * The words of one language that are not items. Each list is separated by commas, and an entry may
 * be a phrase of up to three words. Case and accents do not count.
 */
export type Grammar = {
  /** Cuts inflection off a folded word, so that its forms meet. */
  stem: (word: string) => string;
  /** Whether nouns are joined into one word, as in "Schuhkarton". */
  joinsNouns: boolean;
  /** Say nothing about the item: question words, articles, colours. Matched as written. */
  fillers: string;
  /** What follows only adds detail: "box FOR shoes". Matched as written. */
  links: string;
  /** Links that can share their last noun: "milk AND juice cartons". Matched as written. */
  conjunctions: string;
  /** What follows names a bin, not the item: "does foil GO IN the paper bin". Matched as written. */
  destinations: string;
  /** Reverse the next word. Matched as written. */
  negations: string;
  /** Matched by stem, also as the first part of a compound. */
  substances: Record<Substance, string>;
  /** Matched by stem, also as the first part of a compound. */
  states: Record<State, string>;
};
