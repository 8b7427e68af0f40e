import {
  CATEGORY_IDS,
  DROPOFF_CATEGORY_IDS,
  MATERIAL_CATEGORIES,
  MATERIAL_IDS,
  type DropOffPoint,
  type MaterialId,
  type Position,
} from '@binocle/common';

/** The one type that every reader gives. */
export type Site = Omit<DropOffPoint, 'id' | 'source'>;

export type Takes = Pick<Site, 'categories' | 'materials'>;

export const TAKES_NOTHING: Takes = { categories: [], materials: [] };

// About 10 cm. A spreadsheet drops later digits, which would otherwise count as a change.
const POSITION_STEPS_PER_DEGREE = 1e6;

export function roundPosition({ lat, lng }: Position): Position {
  const round = (degrees: number): number =>
    Math.round(degrees * POSITION_STEPS_PER_DEGREE) / POSITION_STEPS_PER_DEGREE;
  return { lat: round(lat), lng: round(lng) };
}

export function takesAll(parts: Takes[]): Takes {
  const categories = parts.flatMap((part) => part.categories);
  const materials = parts.flatMap((part) => part.materials);
  return {
    categories: CATEGORY_IDS.filter((id) => categories.includes(id)),
    materials: MATERIAL_IDS.filter((id) => materials.includes(id)),
  };
}

export function takesMaterials(materials: MaterialId[]): Takes {
  return takesAll([{ materials, categories: materials.flatMap((id) => MATERIAL_CATEGORIES[id]) }]);
}

/** A recycling centre that lists no materials is worth asking about anything but deposits. */
export function asCentre(takes: Takes): Takes {
  const categories = DROPOFF_CATEGORY_IDS.filter((id) =>
    takes.materials.length > 0 ? id === 'dropoff_other' : id !== 'deposit',
  );
  return takesAll([takes, { categories, materials: [] }]);
}

export const takesSomething = ({ categories }: Takes): boolean => categories.length > 0;

export const shareCategory = (a: Takes, b: Takes): boolean =>
  a.categories.some((id) => b.categories.includes(id));

export const isCentre = ({ categories }: Takes): boolean => categories.includes('dropoff_other');

/** One site from several. The first gives the position, and its name and hours are preferred. */
export function combineSites(first: Site, others: Site[]): Site {
  if (others.length === 0) return first;
  const sites = [first, ...others];
  const { categories, materials } = takesAll(sites);

  // The battery box at its gate must not make a centre look as if it took nothing else.
  const centres = sites.filter(isCentre);
  const isUnlistedCentre = centres.length > 0 && takesAll(centres).materials.length === 0;

  const credits = new Set(sites.flatMap(({ credit }) => credit ?? []));
  return {
    name: sites.find(({ name }) => name)?.name ?? '',
    lat: first.lat,
    lng: first.lng,
    categories,
    materials: isUnlistedCentre ? [] : materials,
    // Nor must its hours pass for the centre's.
    openingHours:
      (centres.length > 0 ? centres : sites).find((site) => site.openingHours)?.openingHours ??
      null,
    credit: [...credits].sort().join('; ') || null,
  };
}
