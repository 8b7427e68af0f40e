import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { createGunzip } from 'node:zlib';
import { rollups } from 'd3-array';
import { findRegionIdsNear } from '../../server/geography/locate.ts';
import { rankCouncils } from './postcodeTable.ts';
import { sourcePath } from './sources.ts';

type Village = { postal_code: string; country_code: string; latitude: number; longitude: number };

// A council gets a vote for each circle round a village that it touches, so nearer ones rank higher.
const CIRCLES_KM = [0, 1, 5];

/** The councils that each BT outcode could be in, judged by where GeoNames puts its villages. */
export async function rankNorthernIrishCouncils(): Promise<Record<string, string[]>> {
  const villages = await readVillages();
  return Object.fromEntries(rollups(villages, rankByVotes, (village) => village.postal_code));
}

function rankByVotes(villages: Village[]): string[] {
  const votes = villages.flatMap(({ latitude, longitude }) =>
    CIRCLES_KM.flatMap((radiusKm) =>
      findRegionIdsNear({ lat: latitude, lng: longitude }, radiusKm),
    ),
  );
  return rankCouncils(
    votes.filter((id) => id.startsWith('GB-N')).map((regionId) => ({ regionId })),
  );
}

async function readVillages(): Promise<Village[]> {
  const world = createReadStream(sourcePath('outcodes', 'geonames_data.jsonl.gz'));
  const villages: Village[] = [];
  for await (const line of createInterface(world.pipe(createGunzip()))) {
    const village: Village = JSON.parse(line);
    if (village.country_code === 'GB' && village.postal_code.startsWith('BT'))
      villages.push(village);
  }
  return villages;
}
