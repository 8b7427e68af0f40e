import { createHash } from 'node:crypto';
import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGES, languageSchema } from '@binocle/common';
import { z } from 'zod';
import { readCsv } from '../../../server/seeding/dataFiles.ts';
import { splitList } from '../../../server/utils/lists.ts';

const rowSchema = z.object({
  region_id: z.string(),
  language: languageSchema,
  term: z.string(),
  categories: z.string().transform(splitList),
});

export type LabelledTerm = z.infer<typeof rowSchema>;

/** Reads one file, or a folder's files that are named for a language. */
export function readLabelledTerms(target: string): LabelledTerm[] {
  if (statSync(target).isFile()) return readCsv(target, rowSchema);
  return readdirSync(target)
    .filter((file) => LANGUAGES.some((language) => file === `${language}.csv`))
    .flatMap((file) => readCsv(path.join(target, file), rowSchema));
}

/** A third of all terms, chosen by spelling, so that a term in two lists falls on one side. */
export function isSetAside({ term }: LabelledTerm): boolean {
  return createHash('sha256').update(term.toLowerCase()).digest().readUInt32BE() % 3 === 0;
}
