import { CATEGORY_IDS } from '@binocle/common';
import { expect, test } from 'vitest';
import { prepareNearestPoints } from '../../server/models/dropOffModel.ts';
import { listRegions } from '../../server/models/regionModel.ts';
import { importerForTest } from '../../server/test/dropoff/support/importer.ts';
import { seedSamplePoints } from '../sampleData/seedSamplePoints.ts';

async function seededMap() {
  const map = importerForTest();
  await seedSamplePoints(map.dataDir);
  return map;
}

test("every category is found within 25 km of every region's centre", async () => {
  const { database } = await seededMap();
  const lacking = listRegions(database).filter(({ centroidLat: lat, centroidLng: lng }) => {
    const points = prepareNearestPoints(database)({ lat, lng, radius: 25 });
    return new Set(points.flatMap(({ categories }) => categories)).size < CATEGORY_IDS.length;
  });
  expect(lacking).toEqual([]);
});

test('every sample point says that it is one', async () => {
  const { points } = await seededMap();
  expect(new Set(points().map(({ name }) => name.split(' ')[0]))).toEqual(new Set(['Sample']));
});

test('seeding again adds nothing', async () => {
  const { dataDir, points } = await seededMap();
  const before = points().length;
  await seedSamplePoints(dataDir);
  expect(points()).toHaveLength(before);
});
