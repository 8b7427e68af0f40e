import {
  acceptanceOf,
  MATERIAL_CATEGORIES,
  MATERIAL_IDS,
  type Acceptance,
  type Answer,
  type CategoryId,
  type DropOffPoint,
  type MaterialId,
} from '@binocle/common';

type Item = Pick<Answer, 'categoryId' | 'bin' | 'material'>;
type Takes = Pick<DropOffPoint, 'categories' | 'materials'>;

/** These have containers of their own, which take nothing else of their category. */
const COLLECTED_ALONE: MaterialId[] = [
  'batteries',
  'car_batteries',
  'bulbs',
  'medicines',
  'engine_oil',
  'cooking_oil',
  'scrap_metal',
  'tyres',
];

/** Recycling centres are found under `dropoff_other`. They may take anything, but pay no deposit. */
export function categoriesToSearch({ categoryId, bin }: Item): CategoryId[] {
  if (categoryId === 'deposit') return [categoryId];
  return [...new Set<CategoryId>([categoryId, bin.categoryId, 'dropoff_other'])];
}

/**
 * Null where the region sorts the item apart from its material: an aerosol that counts as hazardous
 * must not be sent to a can bank.
 */
export function materialToFind({ material, categoryId }: Item): MaterialId | null {
  return material && belongsTo(material, categoryId) ? material : null;
}

export function acceptanceOfItem(point: Takes, item: Item): Acceptance {
  const isOfCategory = point.categories.includes(item.categoryId);
  if (isOfCategory && hasOneMaterial(item.categoryId)) return 'yes';
  if (!isOfCategory && !categoriesToSearch(item).some((id) => takesBroadly(point, id))) return 'no';

  const material = materialToFind(item);
  if (material) return acceptanceOf(point, material);
  return isOfCategory && !takesBroadly(point, item.categoryId) ? 'no' : 'unknown';
}

export function isRecyclingCentre(point: Takes): boolean {
  return takesBroadly(point, 'dropoff_other');
}

/** A hazardous waste depot takes its category broadly, and a battery box does not. */
function takesBroadly({ categories, materials }: Takes, categoryId: CategoryId): boolean {
  if (!categories.includes(categoryId)) return false;
  const listed = materials.filter((material) => belongsTo(material, categoryId));
  return listed.length === 0 || listed.some((material) => !COLLECTED_ALONE.includes(material));
}

function hasOneMaterial(categoryId: CategoryId): boolean {
  return MATERIAL_IDS.filter((material) => belongsTo(material, categoryId)).length === 1;
}

function belongsTo(material: MaterialId, categoryId: CategoryId): boolean {
  return MATERIAL_CATEGORIES[material].includes(categoryId);
}
