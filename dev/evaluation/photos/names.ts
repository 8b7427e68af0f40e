import path from 'node:path';
import type { ItemRule } from '@binocle/common';
import { z } from 'zod';
import { readYaml } from '../../../server/seeding/dataFiles.ts';

const OTHER_NAMES = readYaml(
  path.join(import.meta.dirname, 'names.yaml'),
  z.record(z.string(), z.array(z.string())),
);

const singular = (name: string): string => name.toLowerCase().replace(/s$/, '');

/** A name is right when the label is the item's name or search term, or names.yaml lists the item. */
export function namesTheItem(
  label: string,
  rule: Pick<ItemRule, 'itemKey' | 'name' | 'terms'>,
): boolean {
  const isListed = OTHER_NAMES[label]?.includes(rule.itemKey) ?? false;
  return isListed || [rule.name, ...rule.terms].map(singular).includes(singular(label));
}
