import path from 'node:path';
import { foldWords } from '@binocle/common';
import { z } from 'zod';
import { readYaml } from '../../seeding/dataFiles.ts';

export type Terms = {
  /** A regular expression for each term. */
  patterns: string[];
  /** Whether the whole text is one of the terms. */
  is: (text: string) => boolean;
  /** Whether one of the terms stands in the text. */
  isIn: (text: string) => boolean;
  /** The place in the list of the term that the whole text is, or -1. */
  rankOf: (text: string) => number;
};

/** Makes "GrünGlas_1", "gruen glas 1" and "GRUN-GLAS1" the same. */
export function fold(text: string): string {
  const spaced = text.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2').replace(/(\p{L})(\d)/gu, '$1 $2');
  return foldWords(spaced).replace(/([aou])e/g, '$1');
}

/** Reads a list such as "glass, bottle bank*". */
export function parseTerms(list: string): Terms {
  const patterns = list.split(',').map(toPattern);
  const wholeTerms = patterns.map((pattern) => new RegExp(`^${pattern}$`));
  const anyWhole = new RegExp(`^(?:${patterns.join('|')})$`);
  const anyInside = new RegExp(`\\b(?:${patterns.join('|')})\\b`);
  const squeeze = (text: string): string => fold(text).replaceAll(' ', '');
  return {
    patterns,
    is: (text) => anyWhole.test(squeeze(text)),
    isIn: (text) => anyInside.test(fold(text)),
    rankOf: (text) => wholeTerms.findIndex((term) => term.test(squeeze(text))),
  };
}

function toPattern(term: string): string {
  const words = term.trim().split(/\s+/);
  return words
    .map((word) => word.split('*').map(fold).join('[a-z]*'))
    .join(' ')
    .replaceAll(' ', ' ?');
}

export const termsSchema = z.string().transform(parseTerms);

export function readWordFile<Words>(file: string, schema: z.ZodType<Words>): Words {
  return readYaml(path.join(import.meta.dirname, file), schema);
}
