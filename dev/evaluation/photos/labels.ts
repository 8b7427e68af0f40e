import path from 'node:path';
import { z } from 'zod';
import { readCsv } from '../../../server/seeding/dataFiles.ts';
import { splitList } from '../../../server/utils/lists.ts';

const labelSchema = z.object({
  file: z.string(),
  source: z.string().default('unnamed'),
  group: z.string().default('ungrouped'),
  item: z.string().default(''),
  categories: z.string().transform(splitList),
});
export type Label = z.infer<typeof labelSchema>;

/** The rows of a folder's labels.csv, with each `file` as a full path. */
export function readLabels(folder: string): Label[] {
  return readCsv(path.join(folder, 'labels.csv'), labelSchema).map((label) => ({
    ...label,
    file: path.resolve(folder, label.file),
  }));
}

export function everyNth<Row>(rows: Row[], step: number): Row[] {
  return rows.filter((_, index) => index % step === 0);
}
