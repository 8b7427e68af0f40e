import { STATES, SUBSTANCES, type State, type Substance } from '../contracts/ruleSet.ts';
import { foldWords } from './fold.ts';
import type { Grammar } from './grammars/types.ts';

/** What a word of the grammar does in a description. */
export type Meaning =
  | { role: 'filler' | 'link' | 'conjunction' | 'destination' | 'negation' }
  | { role: 'substance'; substance: Substance }
  | { role: 'state'; state: State };

export type Meanings = {
  /** Every single word of the grammar. */
  words: string[];
  find: (phrase: string[]) => Meaning | undefined;
};

export function indexMeanings(grammar: Grammar): Meanings {
  const exact = new Map([
    ...entries(grammar.fillers, { role: 'filler' }),
    ...entries(grammar.links, { role: 'link' }),
    ...entries(grammar.conjunctions, { role: 'conjunction' }),
    ...entries(grammar.destinations, { role: 'destination' }),
    ...entries(grammar.negations, { role: 'negation' }),
  ]);
  const inflected = [
    ...SUBSTANCES.flatMap((substance) =>
      entries(grammar.substances[substance], { role: 'substance', substance }),
    ),
    ...STATES.flatMap((state) => entries(grammar.states[state], { role: 'state', state })),
  ];
  const stems = (phrase: string[]): string => phrase.map(grammar.stem).join(' ');
  const byStems = new Map(
    inflected.map(([phrase, meaning]) => [stems(phrase.split(' ')), meaning]),
  );

  return {
    words: [...exact, ...inflected]
      .map(([phrase]) => phrase)
      .filter((phrase) => !phrase.includes(' ')),
    find: (phrase) => exact.get(phrase.join(' ')) ?? byStems.get(stems(phrase)),
  };
}

function entries(list: string, meaning: Meaning): [string, Meaning][] {
  return list
    .split(',')
    .map(foldWords)
    .filter(Boolean)
    .map((phrase) => [phrase, meaning]);
}
