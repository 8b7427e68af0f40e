import type { MaterialId } from '../contracts/dropoff.ts';
import { STATES, type State, type Substance } from '../contracts/ruleSet.ts';
import type { Catalogue, CatalogueItem } from './catalogue.ts';

/** A kettle or a sofa goes to the same place whatever it is made of. */
const HARMFUL_MATERIALS: (MaterialId | null)[] = [
  'batteries',
  'car_batteries',
  'bulbs',
  'medicines',
  'paint',
  'chemicals',
  'engine_oil',
  'small_appliances',
  'large_appliances',
];
const LARGE_MATERIALS: (MaterialId | null)[] = ['bulky', 'wood'];

export const isHarmful = ({ kind }: CatalogueItem): boolean =>
  HARMFUL_MATERIALS.includes(kind.material);

/**
 * Narrows a word's items to those of the named substances. Where none fits, the last resort for
 * that substance stands in: a "glass ketchup bottle" is glass packaging.
 */
export function applySubstances(
  items: CatalogueItem[],
  substances: Substance[],
  catalogue: Catalogue,
): CatalogueItem[] {
  const [substance] = substances;
  if (!substance) return items;

  const fits = ({ kind }: CatalogueItem): boolean =>
    kind.madeOf !== null && substances.includes(kind.madeOf);
  if (items.some(fits)) return items.filter((item) => fits(item) || isHarmful(item));
  return items.map(
    (item) => (substanceDecides(item) && findLastResort(item, substance, catalogue)) || item,
  );
}

function substanceDecides(item: CatalogueItem): boolean {
  const { madeOf, material } = item.kind;
  return (
    !isHarmful(item) &&
    (madeOf !== null || material === null || material === 'food' || material === 'garden')
  );
}

function findLastResort(
  { kind }: CatalogueItem,
  substance: Substance,
  catalogue: Catalogue,
): CatalogueItem | undefined {
  const packaging = kind.packaging ? catalogue.get(`${substance}_packaging`) : undefined;
  const lastResort = packaging ?? catalogue.get(`other_${substance}`);
  return lastResort && LARGE_MATERIALS.includes(kind.material)
    ? applyStates(lastResort, ['large'], catalogue)
    : lastResort;
}

/** STATES lists the risky ones first, so "empty, with batteries" heeds the batteries. */
export function applyStates(
  item: CatalogueItem,
  states: State[],
  catalogue: Catalogue,
): CatalogueItem {
  const variants = isHarmful(item) ? item.states : { powered: 'other_electrical', ...item.states };
  const [itemKey] = STATES.filter((state) => states.includes(state)).flatMap(
    (state) => variants[state] ?? [],
  );
  return (itemKey && catalogue.get(itemKey)) || item;
}
