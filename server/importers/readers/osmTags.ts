import type { MaterialId, Position } from '@binocle/common';
import type { Entry } from '../reading.ts';
import { asCentre, roundPosition, takesMaterials, takesSomething, type Takes } from '../site.ts';

export type Tags = Record<string, string | undefined>;

export type OsmPlace = { label: string; tags: Tags; position: Position | undefined };

export const OSM_CREDIT = '© OpenStreetMap contributors';

/** The keys that state each material, without their "recycling:". */
const MATERIAL_KEYS: Record<Exclude<MaterialId, 'deposit'>, string[]> = {
  glass: ['glass_bottles', 'glass', 'glass_jars'],
  paper: ['paper', 'newspaper', 'magazines', 'books'],
  cardboard: ['cardboard', 'cartons', 'paper_packaging'],
  drink_cartons: ['beverage_cartons', 'tetrapak'],
  plastic: [
    'plastic',
    'plastic_bottles',
    'plastic_packaging',
    'plastic_bags',
    'PET',
    'pet',
    'pet_drink_bottles',
  ],
  cans: ['cans', 'aluminium', 'metal_packaging', 'metal', 'foil'],
  clothes: ['clothes', 'textiles', 'household_textiles'],
  shoes: ['shoes'],
  food: ['food_waste', 'organic', 'bio'],
  garden: ['green_waste', 'garden_waste', 'compost', 'christmas_trees'],
  general: ['waste', 'trash'],
  hazardous_waste: ['hazardous_waste'],
  batteries: ['batteries'],
  car_batteries: ['car_batteries'],
  bulbs: ['fluorescent_tubes', 'low_energy_bulbs', 'light_bulbs'],
  medicines: ['drugs'],
  paint: ['paint'],
  chemicals: ['chemicals'],
  engine_oil: ['engine_oil', 'waste_oil'],
  cooking_oil: ['cooking_oil'],
  electricals: ['electrical_appliances', 'electrical_items', 'electronics'],
  small_appliances: [
    'small_appliances',
    'small_electrical_appliances',
    'computers',
    'mobile_phones',
  ],
  large_appliances: ['white_goods', 'fridge_and_freezer', 'tv_monitor'],
  scrap_metal: ['scrap_metal'],
  wood: ['wood'],
  rubble: ['rubble', 'hardcore'],
  bulky: ['bulky_waste', 'furniture'],
  tyres: ['tyres'],
};

const MATERIAL_TAGS = Object.entries(MATERIAL_KEYS).flatMap(([material, keys]) =>
  keys.map((key) => ({ key: `recycling:${key}`, material: material as MaterialId })),
);

/** Every tag that is read here, so that a reader need not keep the others. */
export const USED_TAGS = [
  ...['amenity', 'vending', 'recycling_type', 'access', 'name', 'opening_hours'],
  ...MATERIAL_TAGS.map(({ key }) => key),
];

const valuesOf = (tag = ''): string[] => tag.toLowerCase().split(/\s*;\s*/);

const isReturnMachine = (tags: Tags): boolean =>
  tags.amenity === 'vending_machine' && valuesOf(tags.vending).includes('bottle_return');

export const isDropOff = (tags: Tags): boolean =>
  tags.amenity === 'recycling' || isReturnMachine(tags);

/** `assumed` is what a container is taken to accept when its tags do not say. */
export function toOsmEntry({ label, tags, position }: OsmPlace, assumed: Takes): Entry {
  if (!position) return { label, reason: 'unplaced' };
  if (/^(private|no)$/i.test(tags.access ?? '')) return { label, reason: 'private' };

  const takes = [readTakes(tags), assumed].find(takesSomething);
  if (!takes) return { label, reason: 'silent' };

  const site = {
    name: tags.name ?? '',
    ...roundPosition(position),
    ...takes,
    openingHours: tags.opening_hours || null,
    credit: OSM_CREDIT,
  };
  return { label, site };
}

function readTakes(tags: Tags): Takes {
  // A return machine's tags name the bottles and cans that it refunds, and it takes no others.
  if (isReturnMachine(tags)) return takesMaterials(['deposit']);
  const stated = MATERIAL_TAGS.filter(({ key }) => tags[key]?.toLowerCase() === 'yes');
  const takes = takesMaterials(stated.map(({ material }) => material));
  return valuesOf(tags.recycling_type).includes('centre') ? asCentre(takes) : takes;
}
