import {
  dropOffPointSchema,
  type CategoryId,
  type DropOffPoint,
  type Position,
} from '@binocle/common';
import type { Api } from '../api/createApi.ts';
import { roundPosition } from '../utils/roundPosition.ts';

/** With no categories, every point is found. */
type Search = { centre: Position; radiusKm: number; categoryIds: CategoryId[] };

export type DropOffService = {
  findPoints: (search: Search, signal: AbortSignal) => Promise<DropOffPoint[]>;
};

export function createDropOffService(api: Api): DropOffService {
  return {
    async findPoints({ centre, radiusKm, categoryIds }, signal) {
      async function fetchPoints(category?: CategoryId): Promise<DropOffPoint[]> {
        const params = { ...roundPosition(centre), radius: radiusKm, category };
        const { data } = await api.get('/dropoff', { params, signal });
        return dropOffPointSchema.array().parse(data);
      }

      if (categoryIds.length === 0) return fetchPoints();
      const points = (await Promise.all(categoryIds.map(fetchPoints))).flat();
      return [...new Map(points.map((point) => [point.id, point])).values()];
    },
  };
}
