import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Feature, MultiPolygon, Polygon, Position } from 'geojson';
import { CACHE_DIR, runIn } from './sources.ts';

// Run through npx, because it is large and only a refresh of the data needs it.
const MAPSHAPER = 'mapshaper@0.8.14';

export type Outline = Polygon | MultiPolygon;
export type Area<Geometry extends Outline = Outline> = Feature<Geometry, { id: string }>;

export function toArea(id: string, geometry: Outline): Area {
  return { type: 'Feature', properties: { id }, geometry };
}

export function polygonsOf(outline: Outline): Position[][][] {
  return outline.type === 'Polygon' ? [outline.coordinates] : outline.coordinates;
}

/** Passes areas through a script of mapshaper commands. */
export function reshape<Result extends Feature = Area>(areas: Area[], commands: string): Result[] {
  const script = path.join(CACHE_DIR, 'commands.txt');
  const output = path.join(CACHE_DIR, 'output.json');
  writeFileSync(
    script,
    `mapshaper -i ${saveLayer('input', areas)} ${commands} -o "${output}" format=geojson`,
  );
  runIn(CACHE_DIR, ['npx', '--yes', MAPSHAPER, '-run', script]);
  return JSON.parse(readFileSync(output, 'utf8')).features;
}

/** Saves areas for a command such as -clip, and returns the quoted path to give it. */
export function saveLayer(name: string, features: Feature[]): string {
  const file = path.join(CACHE_DIR, `${name}.json`);
  writeFileSync(file, JSON.stringify({ type: 'FeatureCollection', features }));
  return `"${file}"`;
}
