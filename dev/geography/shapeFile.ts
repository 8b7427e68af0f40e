import polyline from '@googlemaps/polyline-codec';
import type { Feature, Polygon } from 'geojson';
import { SHAPE_DECIMALS, type Shape } from '../../server/geography/shapeIndex.ts';
import { boxAround } from './box.ts';
import { reshape, saveLayer, type Area } from './mapshaper.ts';
import { writeCompressed } from './output.ts';

const CELL_DEGREES = 0.5;
const GRID = { west: -15, south: 45, east: 32, north: 71 };

/** Cuts areas along a grid and saves them as the server's shape index reads them. */
export function writeShapes(file: string, areas: Area[]): void {
  const polygons = reshape<Area<Polygon>>(
    areas,
    `-i ${saveLayer('grid', drawGrid())}
     -union target=input,grid
     -filter 'Boolean(id)'
     -explode`,
  );
  writeCompressed(file, JSON.stringify(polygons.map(toShape)));
}

function drawGrid(): Feature<Polygon>[] {
  const cells: Feature<Polygon>[] = [];
  for (let west = GRID.west; west < GRID.east; west += CELL_DEGREES) {
    for (let south = GRID.south; south < GRID.north; south += CELL_DEGREES) {
      const [east, north] = [west + CELL_DEGREES, south + CELL_DEGREES];
      const ring = [
        [west, south],
        [east, south],
        [east, north],
        [west, north],
        [west, south],
      ];
      cells.push({
        type: 'Feature',
        properties: {},
        geometry: { type: 'Polygon', coordinates: [ring] },
      });
    }
  }
  return cells;
}

function toShape({ properties, geometry }: Area<Polygon>): Shape {
  return {
    id: properties.id,
    box: boxAround(geometry.coordinates.flat(), SHAPE_DECIMALS),
    rings: geometry.coordinates.map((ring) => polyline.encode(ring, SHAPE_DECIMALS)),
  };
}
