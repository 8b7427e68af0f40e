import { readdirSync } from 'node:fs';
import path from 'node:path';
import { languageSchema } from '@binocle/common';
import { z } from 'zod';
import { readCsv, readYaml } from './dataFiles.ts';
import type { Row, Tables } from './tables.ts';

type Sentences = { [key: string]: string | Sentences };

const sentencesSchema: z.ZodType<Sentences> = z.record(
  z.string(),
  z.union([z.string().min(1), z.lazy(() => sentencesSchema)]),
);

const nameRow = z.object({
  item: z.string(),
  name: z.string().min(1),
  terms: z.string(),
  broad_terms: z.string(),
});

/** Reads a folder that has a folder for each language. */
export function readTextFiles(folder: string): Tables {
  const files = readdirSync(folder, { recursive: true, encoding: 'utf8' });
  const readEach = (extension: string, read: (file: string) => Row[]): Row[] =>
    files
      .filter((file) => file.endsWith(extension))
      .flatMap((file) => {
        const language = languageSchema.parse(path.dirname(file));
        return read(path.join(folder, file)).map((row) => ({ ...row, language }));
      });

  return {
    bundled_item_names: readEach('.csv', (file) =>
      readCsv(file, nameRow).map(({ item, ...columns }) => ({ item_key: item, ...columns })),
    ),
    bundled_sentences: readEach('.yaml', (file) => flatten(readYaml(file, sentencesSchema))),
  };
}

/** Nested keys become one dotted id. */
function flatten(sentences: Sentences, prefix = ''): Row[] {
  return Object.entries(sentences).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [{ id: prefix + key, text: value }]
      : flatten(value, `${prefix}${key}.`),
  );
}
