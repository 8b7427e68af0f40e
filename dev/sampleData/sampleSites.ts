import type { MaterialId, Position } from '@binocle/common';
import { asCentre, roundPosition, takesMaterials, type Site } from '../../server/importers/site.ts';
import { spiralAround } from './spiral.ts';

type Sample = {
  name: string;
  materials: MaterialId[];
  hours?: string;
  isCentre?: boolean;
  distancesKm: number[];
};

const CREDIT = 'Sample data: this place does not exist';

// Garden waste is found only beyond 10 km, so that "Widen to 25 km" can be tried.
const SAMPLES: Sample[] = [
  { name: 'Sample bottle bank', materials: ['glass'], distancesKm: [0.2, 0.5, 0.7, 1.4, 3, 6] },
  {
    name: 'Sample recycling point',
    materials: ['glass', 'paper', 'cardboard', 'drink_cartons', 'plastic', 'cans'],
    hours: '24/7',
    distancesKm: [0.3, 0.6, 1.1, 4],
  },
  { name: 'Sample clothes bank', materials: ['clothes', 'shoes'], distancesKm: [0.4, 2] },
  {
    name: 'Sample return machine',
    materials: ['deposit'],
    hours: 'Mo-Su 08:00-22:00',
    distancesKm: [0.35, 1.7],
  },
  { name: 'Sample battery box', materials: ['batteries'], distancesKm: [0.45, 2.4] },
  {
    name: 'Sample pharmacy',
    materials: ['medicines'],
    hours: 'Mo-Sa 09:00-19:00',
    distancesKm: [0.8],
  },
  {
    name: 'Sample electrical shop',
    materials: ['batteries', 'bulbs', 'small_appliances'],
    hours: 'Mo-Sa 10:00-20:00',
    distancesKm: [1.2],
  },
  { name: 'Sample shared bins', materials: ['food', 'general'], distancesKm: [0.9] },
  { name: 'Sample recycling centre', materials: [], isCentre: true, distancesKm: [5] },
  {
    name: 'Sample waste yard',
    materials: [
      'batteries',
      'car_batteries',
      'bulbs',
      'paint',
      'chemicals',
      'engine_oil',
      'cooking_oil',
      'small_appliances',
      'large_appliances',
      'scrap_metal',
      'wood',
      'rubble',
      'bulky',
      'tyres',
    ],
    hours: 'Tu-Fr 09:00-18:00; Sa 09:00-15:00',
    isCentre: true,
    distancesKm: [3.5],
  },
  { name: 'Sample composting site', materials: ['garden'], distancesKm: [14] },
];

const LAYOUT = SAMPLES.flatMap(({ name, materials, hours, isCentre, distancesKm }) => {
  const takes = isCentre ? asCentre(takesMaterials(materials)) : takesMaterials(materials);
  return distancesKm.map((km, index) => ({
    km,
    details: {
      name: distancesKm.length > 1 ? `${name} ${index + 1}` : name,
      ...takes,
      openingHours: hours ?? null,
      credit: CREDIT,
    },
  }));
});

export function sampleSitesAround(centre: Position): Site[] {
  return LAYOUT.map(({ km, details }, index) => ({
    ...details,
    ...roundPosition(spiralAround(centre, index, km)),
  }));
}
