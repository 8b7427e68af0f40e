import path from 'node:path';
import type { Database } from '../database/connect.ts';
import { openDatabase } from '../database/open.ts';
import { readSettings } from '../settings.ts';
import { forgetSource } from './forgetSource.ts';
import { ImportError } from './ImportError.ts';
import { importFile } from './importFile.ts';
import { parseCommandLine, USAGE, type Options } from './options.ts';
import { withProgressBar, type Progress } from './progress.ts';
import { describeReport } from './report.ts';

type Task = (database: Database, progress: Progress) => Promise<string>;

function chooseTask([file, ...moreFiles]: string[], options: Options): Task {
  const { forget } = options;
  if (forget && !file) {
    return async (database, progress) => {
      const sites = await forgetSource(database, forget, options, progress);
      return `Withdrawn from "${forget}": ${sites}. Points that are edited or listed elsewhere stay.`;
    };
  }
  if (!file || forget || moreFiles.length > 0) {
    throw new ImportError(`Give one file, or --forget alone.\n\n${USAGE}\n`);
  }
  // npm runs a script in the project's root, and notes where it was called from.
  const fullPath = path.resolve(process.env.INIT_CWD ?? '', file);
  return async (database, progress) =>
    describeReport(await importFile(database, fullPath, options, progress));
}

async function run(args: string[]): Promise<string> {
  const { files, options } = parseCommandLine(args);
  if (options.help) return USAGE;

  const task = chooseTask(files, options);
  const { dataDir } = readSettings(process.env);
  console.log(`Using the database in ${dataDir}.\n`);
  const database = openDatabase(dataDir);
  try {
    const outcome = await withProgressBar((progress) => task(database, progress));
    return options.dryRun ? `${outcome}\n\nThis was a dry run. Nothing was changed.` : outcome;
  } finally {
    database.close();
  }
}

try {
  console.log(await run(process.argv.slice(2)));
} catch (error) {
  console.error(
    error instanceof ImportError
      ? `${error.message}\nNothing was changed.`
      : `The import stopped. ${error}\nIt is safe to run it again.`,
  );
  process.exitCode = 1;
}
