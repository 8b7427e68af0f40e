import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { connect } from '../../../database/connect.ts';
import { importFile } from '../../../importers/importFile.ts';
import { parseCommandLine } from '../../../importers/options.ts';
import { createSeededDataDir } from '../../support/dataDir.ts';

/** The importer on a database of its own, or on a running server's. */
export function importerForTest(dataDir = createSeededDataDir()) {
  const database = connect(path.join(dataDir, 'binocle.db'));
  onTestFinished(() => {
    database.close();
    rmSync(dataDir, { recursive: true, force: true });
  });

  function save(name, content) {
    const file = path.join(dataDir, name);
    const isJson = typeof content === 'object' && !Buffer.isBuffer(content);
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(file, isJson ? JSON.stringify(content) : content);
    return file;
  }

  return {
    database,
    dataDir,
    save,
    run: (name, content, ...args) =>
      importFile(database, save(name, content), parseCommandLine(args).options),
    points: () => database.prepare('SELECT * FROM dropoff_points ORDER BY lat, lng').all(),
  };
}

/** The report of importing one file into an empty map. */
export const importOnce = (name, content, ...args) => importerForTest().run(name, content, ...args);

export const sitesOf = async (name, content, ...args) =>
  (await importOnce(name, content, ...args)).sites;
