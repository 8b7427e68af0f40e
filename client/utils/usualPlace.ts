import type { Answer, CategoryId } from '@binocle/common';
import type { Strings } from '../locales/resources.ts';
import { materialToFind } from './dropOffMatch.ts';

type UsualPlace = keyof Strings['map']['usually'];

const BY_CATEGORY: Record<CategoryId, UsualPlace> = {
  recycling: 'containers',
  glass: 'containers',
  paper: 'containers',
  hazardous: 'hazardous',
  textiles: 'textiles',
  electrical: 'electrical',
  deposit: 'deposit',
  garden: 'centre',
  dropoff_other: 'centre',
  food: 'unknown',
  general: 'unknown',
};

/** Where such things go in most places, for when the map knows of no point. */
export function usualPlaceFor(categoryId: CategoryId | null, answer: Answer | null): UsualPlace {
  const material = answer && materialToFind(answer);
  if (material === 'batteries' || material === 'medicines') return material;
  // Asbestos and fireworks have no material, and must not simply be carried to a depot.
  if (answer?.categoryId === 'hazardous' && !answer.material) return 'askFirst';
  const broughtAs = answer?.bin.categoryId ?? categoryId;
  return broughtAs ? BY_CATEGORY[broughtAs] : 'unknown';
}
