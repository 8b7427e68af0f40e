import type { CategoryId } from './contracts/category.ts';
import type { DropOffPoint, MaterialId } from './contracts/dropoff.ts';

/** The categories under which a point is found. There are two where countries differ. */
export const MATERIAL_CATEGORIES: Record<MaterialId, readonly CategoryId[]> = {
  glass: ['glass'],
  paper: ['paper'],
  cardboard: ['paper'],
  drink_cartons: ['recycling'],
  plastic: ['recycling'],
  cans: ['recycling'],
  deposit: ['deposit'],
  clothes: ['textiles'],
  shoes: ['textiles'],
  food: ['food'],
  garden: ['garden'],
  general: ['general'],
  hazardous_waste: ['hazardous'],
  batteries: ['hazardous'],
  car_batteries: ['hazardous'],
  bulbs: ['hazardous', 'electrical'],
  medicines: ['hazardous'],
  paint: ['hazardous'],
  chemicals: ['hazardous'],
  engine_oil: ['hazardous'],
  cooking_oil: ['dropoff_other'],
  electricals: ['electrical'],
  small_appliances: ['electrical'],
  large_appliances: ['electrical'],
  scrap_metal: ['dropoff_other'],
  wood: ['dropoff_other'],
  rubble: ['dropoff_other'],
  bulky: ['dropoff_other'],
  tyres: ['dropoff_other'],
};

/** What a listed material often stands for too: many a paper bank takes cardboard. */
const MAY_INCLUDE: Partial<Record<MaterialId, readonly MaterialId[]>> = {
  paper: ['cardboard', 'drink_cartons'],
  cardboard: ['paper', 'drink_cartons'],
  plastic: ['drink_cartons'],
  cans: ['scrap_metal'],
  clothes: ['shoes'],
  hazardous_waste: [
    'batteries',
    'car_batteries',
    'bulbs',
    'medicines',
    'paint',
    'chemicals',
    'engine_oil',
  ],
  chemicals: ['paint', 'engine_oil'],
  electricals: ['small_appliances', 'large_appliances', 'bulbs'],
  large_appliances: ['small_appliances'],
};

export type Acceptance = 'yes' | 'no' | 'unknown';

/**
 * Whether a point takes a material. It is known not to only where it lists others of the same
 * category, because a site may list the materials of one container and not of the next.
 */
export function acceptanceOf(
  { materials }: Pick<DropOffPoint, 'materials'>,
  material: MaterialId,
): Acceptance {
  if (materials.includes(material)) return 'yes';
  if (materials.some((listed) => MAY_INCLUDE[listed]?.includes(material))) return 'unknown';
  const listedCategories = materials.flatMap((listed) => MATERIAL_CATEGORIES[listed]);
  const isListedInFull = MATERIAL_CATEGORIES[material].some((id) => listedCategories.includes(id));
  return isListedInFull ? 'no' : 'unknown';
}
