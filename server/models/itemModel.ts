import {
  stateItemsSchema,
  type CategoryId,
  type Kind,
  type Language,
  type StateItems,
} from '@binocle/common';
import type { Database } from '../database/connect.ts';
import { splitList, splitPairs } from '../utils/lists.ts';

export type Item = {
  itemKey: string;
  kindId: string;
  rank: number;
  states: StateItems | undefined;
  /** The item's own tips. */
  tipIds: string[];
  kindTipIds: string[];
};

export type ItemName = { name: string; terms: string[]; broadTerms: string[] };

type ItemRow = Pick<Item, 'itemKey' | 'kindId' | 'rank'> &
  Record<'states' | 'tips' | 'kindTips', string>;
type KindRow = Omit<Kind, 'packaging' | 'states'> & { packaging: number; states: string };
type NameRow = Record<'itemKey' | 'name' | 'terms' | 'broadTerms', string>;

const readStates = (list: string): StateItems => stateItemsSchema.parse(splitPairs(list));

export function listKinds(database: Database): Kind[] {
  return database
    .prepare<[], KindRow>(
      `SELECT id, made_of AS madeOf, packaging, material, mistaken_for AS mistakenFor, states
       FROM kinds ORDER BY id`,
    )
    .all()
    .map((row) => ({ ...row, packaging: row.packaging === 1, states: readStates(row.states) }));
}

/** In order of kind, which keeps shared sentences close together for compression. */
export function listItems(database: Database): Item[] {
  return database
    .prepare<[], ItemRow>(
      `SELECT item_key AS itemKey, kind_id AS kindId, rank, items.states, kinds.tips AS kindTips,
         coalesce(group_concat(tip_id, '|' ORDER BY position), '') AS tips
       FROM items JOIN kinds ON kinds.id = kind_id LEFT JOIN item_tips USING (item_key)
       GROUP BY item_key ORDER BY kind_id, rank, item_key`,
    )
    .all()
    .map(({ states, tips, kindTips, ...item }) => ({
      ...item,
      states: states ? readStates(states) : undefined,
      tipIds: splitList(tips),
      kindTipIds: splitList(kindTips),
    }));
}

export function listTipCategories(database: Database): Map<string, CategoryId[]> {
  const rows = database
    .prepare<[], [string, string]>(
      "SELECT tip_id, group_concat(category_id, '|') FROM tip_categories GROUP BY tip_id",
    )
    .raw()
    .all();
  return new Map(rows.map(([tipId, categories]) => [tipId, splitList(categories) as CategoryId[]]));
}

export function listItemNames(database: Database, language: Language): Map<string, ItemName> {
  const rows = database
    .prepare<[Language], NameRow>(
      `SELECT item_key AS itemKey, name, terms, broad_terms AS broadTerms
       FROM item_names WHERE language = ?`,
    )
    .all(language);
  return new Map(
    rows.map(({ itemKey, name, terms, broadTerms }) => [
      itemKey,
      { name, terms: splitList(terms), broadTerms: splitList(broadTerms) },
    ]),
  );
}

export function listSentences(database: Database, language: Language): Map<string, string> {
  const sentences = database.prepare<[Language], [string, string]>(
    'SELECT id, text FROM sentences WHERE language = ?',
  );
  return new Map(sentences.raw().all(language));
}
