import path from 'node:path';
import { parseArgs } from 'node:util';
import { languageSchema } from '@binocle/common';
import { z } from 'zod';
import { CACHE_DIR } from '../support/paths.ts';

const listOf = <Item extends z.ZodType<string, string>>(item: Item): z.ZodType<z.output<Item>[]> =>
  z.preprocess((text) => String(text).split(','), z.array(item));

const optionsSchema = z.object({
  scene: listOf(z.string()),
  theme: listOf(z.enum(['light', 'dark'])),
  width: listOf(z.enum(['320', '390'])),
  language: listOf(languageSchema),
  'large-text': z.boolean(),
  out: z.string(),
});

export type Options = z.infer<typeof optionsSchema>;

export function readOptions(args: string[]): Options {
  const { values } = parseArgs({
    args,
    options: {
      scene: { type: 'string', default: '' },
      theme: { type: 'string', default: 'light,dark' },
      width: { type: 'string', default: '390' },
      language: { type: 'string', default: 'en' },
      'large-text': { type: 'boolean', default: false },
      out: { type: 'string', default: path.join(CACHE_DIR, 'screenshots', `run-${Date.now()}`) },
    },
  });
  const { data, error } = optionsSchema.safeParse(values);
  if (error) throw new Error(z.prettifyError(error));
  return data;
}
