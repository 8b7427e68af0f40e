import { readFileSync } from 'node:fs';
import type { CountryCode } from '@binocle/common';
import type { FeatureCollection } from 'geojson';
import { reshape, toArea, type Area, type Outline } from './mapshaper.ts';
import { sourcePath } from './sources.ts';

const CODE_BY_ALPHA_3: Record<string, CountryCode> = {
  AUT: 'AT',
  CHE: 'CH',
  DEU: 'DE',
  DNK: 'DK',
  EST: 'EE',
  FIN: 'FI',
  GBR: 'GB',
  IRL: 'IE',
  LTU: 'LT',
  LVA: 'LV',
  SWE: 'SE',
};

/** Each covered country with its territorial waters. */
export function drawCountries(): Area[] {
  const world: FeatureCollection<Outline, { A3: string }> = JSON.parse(
    readFileSync(sourcePath('borders', 'map.geo.json'), 'utf8'),
  );
  const covered = world.features.flatMap(({ properties, geometry }) => {
    const code = CODE_BY_ALPHA_3[properties.A3];
    return code ? toArea(code, geometry) : [];
  });
  // The source lists Büsingen and Campione as parts of Switzerland. Rewinding makes them holes.
  return reshape(covered, '-clean rewind');
}
