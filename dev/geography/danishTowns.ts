import { haversineKm } from '@binocle/common';
import CheapRuler from 'cheap-ruler';
import { range } from 'd3-array';
import { toArea, type Area, type Outline } from './mapshaper.ts';
import type { Town } from './towns.ts';

const TOWN_RADIUS_KM = 1;
const BEARINGS = [...range(0, 360, 30), 0];

// These islets have a code of their own but belong to no municipality.
const CHRISTIANSO = 'DK-0411';

/**
 * Denmark's lines are often a kilometre out, enough to put a town in the next municipality. A disc
 * round each town gives its centre back to the municipality that GeoNames names.
 */
export function drawDanishTowns(towns: Town[]): Area[] {
  const danish = towns.flatMap((town) => {
    const id = town.statedRegionId;
    return id?.startsWith('DK') && id !== CHRISTIANSO ? { ...town, id } : [];
  });
  return danish.map((town) => {
    const rivals = danish.filter(({ id }) => id !== town.id);
    const halfwayKm = Math.min(...rivals.map((rival) => haversineKm(town, rival) / 2));
    return toArea(town.id, drawDisc(town, Math.min(TOWN_RADIUS_KM, halfwayKm)));
  });
}

function drawDisc({ lat, lng }: Town, radiusKm: number): Outline {
  const ruler = new CheapRuler(lat, 'kilometers');
  const ring = BEARINGS.map((bearing) => ruler.destination([lng, lat], radiusKm, bearing));
  return { type: 'Polygon', coordinates: [ring] };
}
