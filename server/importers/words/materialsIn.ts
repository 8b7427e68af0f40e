import { materialIdSchema, type MaterialId } from '@binocle/common';
import { z } from 'zod';
import { splitList } from '../../utils/lists.ts';
import { fold, readWordFile, termsSchema } from './terms.ts';
import { VALUES } from './vocabulary.ts';

const { materials, others, prefixes, suffixes } = readWordFile(
  'materials.yaml',
  z.object({
    materials: z.record(z.string(), termsSchema),
    others: termsSchema,
    prefixes: termsSchema,
    suffixes: termsSchema,
  }),
);

const TERMS = Object.entries({ ...materials, '': others })
  .flatMap(([key, { patterns }]) => {
    const materialIds = z.array(materialIdSchema).parse(splitList(key));
    return patterns.map((pattern) => ({ pattern, whole: new RegExp(`^${pattern}$`), materialIds }));
  })
  .sort((a, b) => b.pattern.length - a.pattern.length);

const MENTION = new RegExp(
  `\\b(?<prefix>${prefixes.patterns.join('|')})??` +
    `(?<term>${TERMS.map(({ pattern }) => pattern).join('|')})` +
    `(?<suffix>[sn ]?(?:${suffixes.patterns.join('|')}))*\\b`,
  'g',
);

// Other materials are also the names of streets: Wood Bank, Garden Bank.
const TRUSTED_IN_NAMES: readonly MaterialId[] = ['glass', 'paper', 'clothes', 'shoes'];

/** The materials that a list or a sentence says are taken. "Glass, no cans or foil" gives glass. */
export function materialsIn(text: string): MaterialId[] {
  return text.split(/[;.()\n]/).flatMap((sentence) => {
    const parts = sentence.split(',');
    const negated = parts.findIndex((part) => VALUES.negation.isIn(part));
    const affirmed = negated < 0 ? parts : parts.slice(0, negated);
    return affirmed
      .flatMap((part) => part.split(/[/|]/))
      .flatMap(findMentions)
      .flatMap(meaningOf);
  });
}

/** The materials that a site's name states, as "Glass bank" does and "Glass Street" does not. */
export function materialsInName(name: string): MaterialId[] {
  return findMentions(name)
    .filter(({ groups }) => groups?.prefix || groups?.suffix || groups?.term?.includes(' '))
    .flatMap(meaningOf)
    .filter((id) => TRUSTED_IN_NAMES.includes(id) && materialsIn(name).includes(id));
}

function findMentions(text: string): RegExpExecArray[] {
  return [...fold(text).matchAll(MENTION)];
}

function meaningOf({ groups }: RegExpExecArray): MaterialId[] {
  return TERMS.find(({ whole }) => whole.test(groups?.term ?? ''))?.materialIds ?? [];
}
