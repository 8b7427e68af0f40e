import {
  haversineKm,
  type Acceptance,
  type Answer,
  type Bin,
  type CategoryId,
  type DropOffPoint,
  type MaterialId,
  type Position,
  type Region,
} from '@binocle/common';
import type { Strings } from '../locales/resources.ts';
import { acceptanceOfItem, isRecyclingCentre, materialToFind } from './dropOffMatch.ts';
import { kmOutside } from './mapGeometry.ts';

type PlaceType = keyof Strings['map']['placeType'];

/** A drop-off point as one search shows it. */
export type Place = DropOffPoint & {
  type: PlaceType;
  distanceKm: number;
  checkFirst: boolean;
  look: Pick<Bin, 'categoryId' | 'colourHex'>;
};

export type PlaceSearch = {
  centre: Position;
  categoryId: CategoryId | null;
  answer: Answer | null;
  region: Region;
  bins: Bin[];
};

const TYPES_BY_CATEGORY: Partial<Record<CategoryId, PlaceType>> = {
  recycling: 'recyclingPoint',
  glass: 'bottleBank',
  paper: 'paperBank',
  textiles: 'clothesBank',
  deposit: 'depositReturn',
};

/** Nearest first, less the points that are known not to take the answer's item. */
export function toPlaces(points: DropOffPoint[], search: PlaceSearch): Place[] {
  const wanted = search.answer && materialToFind(search.answer);
  return points
    .map((point) => ({ point, acceptance: acceptanceAt(point, search.answer) }))
    .filter(({ acceptance }) => acceptance !== 'no')
    .map(({ point, acceptance }) => ({
      ...point,
      materials: putFirst(point.materials, wanted),
      type: typeOf(point),
      distanceKm: haversineKm(search.centre, point),
      checkFirst: acceptance === 'unknown',
      look: lookOf(point, search),
    }))
    .sort((a, b) => a.distanceKm - b.distanceKm);
}

function acceptanceAt(point: DropOffPoint, answer: Answer | null): Acceptance {
  if (answer) return acceptanceOfItem(point, answer);
  return isRecyclingCentre(point) && point.materials.length === 0 ? 'unknown' : 'yes';
}

/** A row has room for only the first few materials. */
function putFirst(materials: MaterialId[], wanted: MaterialId | null): MaterialId[] {
  if (!wanted || !materials.includes(wanted)) return materials;
  return [wanted, ...materials.filter((id) => id !== wanted)];
}

function typeOf(point: DropOffPoint): PlaceType {
  if (isRecyclingCentre(point)) return 'recyclingCentre';
  if (point.categories.length > 1) return 'recyclingPoint';
  if (point.materials.length === 1 && point.materials[0] === 'batteries') return 'batteryBox';
  return TYPES_BY_CATEGORY[mainCategoryOf(point)] ?? 'collectionPoint';
}

function mainCategoryOf(point: DropOffPoint): CategoryId {
  const [first] = point.categories;
  return first && !isRecyclingCentre(point) ? first : 'dropoff_other';
}

function lookOf(point: DropOffPoint, search: PlaceSearch): Place['look'] {
  const categoryId =
    point.categories.find((id) => id === search.categoryId) ?? mainCategoryOf(point);
  // Elsewhere the same colour may mean another bin.
  const isInRegion = kmOutside(search.region, point) === 0;
  const bin = isInRegion ? findBin(categoryId, search) : undefined;
  return { categoryId, colourHex: bin?.colourHex ?? null };
}

function findBin(categoryId: CategoryId, { answer, bins }: PlaceSearch): Bin | undefined {
  if (answer?.categoryId === categoryId) return answer.bin;
  const candidates = bins.filter((bin) => bin.categoryId === categoryId);
  return candidates.find((bin) => bin.requiresDropoff) ?? candidates[0];
}
