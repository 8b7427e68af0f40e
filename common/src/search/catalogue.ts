import type { ItemRule, Kind, StateItems } from '../contracts/ruleSet.ts';

export type CatalogueItem = { itemKey: string; rank: number; kind: Kind; states: StateItems };

/** What the matcher knows of items besides their words, by item key. */
export type Catalogue = ReadonlyMap<string, CatalogueItem>;

export function createCatalogue(
  items: Pick<ItemRule, 'itemKey' | 'kindId' | 'rank' | 'states'>[],
  kinds: Kind[],
): Catalogue {
  const kindsById = new Map(kinds.map((kind) => [kind.id, kind]));
  const catalogue = new Map<string, CatalogueItem>();
  for (const { itemKey, kindId, rank, states } of items) {
    const kind = kindsById.get(kindId);
    if (kind)
      catalogue.set(itemKey, { itemKey, rank, kind, states: { ...kind.states, ...states } });
  }
  return catalogue;
}
