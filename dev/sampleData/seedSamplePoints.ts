import { openDatabase } from '../../server/database/open.ts';
import { mergeSites } from '../../server/importers/mergeSites.ts';
import { planImport } from '../../server/importers/store/plan.ts';
import { writeChanges } from '../../server/importers/store/write.ts';
import { listRegions } from '../../server/models/regionModel.ts';
import { sampleSitesAround } from './sampleSites.ts';

const ORIGIN = { name: 'samples', file: import.meta.filename, isNamed: true };

/** Puts invented drop-off points around every region's centre. Only for a development database. */
export async function seedSamplePoints(dataDir: string): Promise<void> {
  const database = openDatabase(dataDir);
  try {
    const sites = listRegions(database).flatMap((region) =>
      sampleSitesAround({ lat: region.centroidLat, lng: region.centroidLng }),
    );
    const { source, added, changed, missingIds } = planImport(database, ORIGIN, mergeSites(sites));
    await writeChanges(
      database,
      { source, saved: [...added, ...changed], removedIds: missingIds },
      () => {},
    );
  } finally {
    database.close();
  }
}
