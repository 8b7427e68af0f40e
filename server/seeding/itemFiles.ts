import path from 'node:path';
import { materialIdSchema, substanceSchema } from '@binocle/common';
import { z } from 'zod';
import { splitList } from '../utils/lists.ts';
import { blankAsNull, readCsv } from './dataFiles.ts';
import type { Tables } from './tables.ts';

const key = z.string().regex(/^[a-z0-9_]+$/);

const kindRow = z.object({
  kind: key,
  made_of: blankAsNull.pipe(substanceSchema.nullable()),
  packaging: z.enum(['yes', '']).transform((cell) => Number(cell === 'yes')),
  material: blankAsNull.pipe(materialIdSchema.nullable()),
  mistaken_for: blankAsNull,
  states: z.string(),
  tips: z.string(),
  covers: z.string(),
});

const itemRow = z.object({
  item: key,
  kind: key,
  rank: z.coerce.number().int().min(1).max(5),
  tips: z.string(),
  states: z.string(),
});

const tipRow = z.object({ tip: key, categories: z.string() });

export function readItemFiles(folder: string): Tables {
  const kinds = readCsv(path.join(folder, 'kinds.csv'), kindRow);
  const items = readCsv(path.join(folder, 'items.csv'), itemRow);
  const tips = readCsv(path.join(folder, 'tip-categories.csv'), tipRow);
  return {
    kinds: kinds.map(({ kind, ...columns }) => ({ id: kind, ...columns })),
    bundled_items: items.map(({ item, kind, rank, states }) => ({
      item_key: item,
      kind_id: kind,
      rank,
      states,
    })),
    bundled_item_tips: items.flatMap(({ item, tips }) =>
      splitList(tips).map((tip, index) => ({ item_key: item, tip_id: tip, position: index + 1 })),
    ),
    tip_categories: tips.flatMap(({ tip, categories }) =>
      splitList(categories).map((category) => ({ tip_id: tip, category_id: category })),
    ),
  };
}
