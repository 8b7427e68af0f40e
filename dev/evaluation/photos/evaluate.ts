import { rm } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { CACHE_DIR } from '../../support/paths.ts';
import { startPhotoServer } from '../../support/photoServer.ts';
import { everyNth, readLabels } from './labels.ts';
import { writeMissSheets } from './missSheets.ts';
import { collectResults, type Result } from './results.ts';
import { calibrationTable, confusionTable, summarise, tabulate } from './tables.ts';

/** Phrases and constants were chosen by looking at these. Leave the others' misses unopened. */
const TUNING_SOURCES = ['ewaste10', 'household30', 'imagenet_val', 'realwaste', 'trashbox'];
const SHEETS_DIR = path.join(CACHE_DIR, 'photo-misses');

const OPTIONS = { source: { type: 'string' }, every: { type: 'string', default: '1' } } as const;

/** `--source a,b` keeps only those sources, and `--every 10` every tenth photo. */
export async function evaluate(target: string, options: string[]): Promise<void> {
  const { source, every } = parseArgs({ args: options, options: OPTIONS }).values;
  const ofSources = readLabels(target).filter(
    (label) => !source || source.split(',').includes(label.source),
  );
  const labels = everyNth(ofSources, Number(every));
  if (labels.length === 0) throw new Error('No labelled photo matches these options.');

  console.log(`Identifying ${labels.length} photos through HTTP.`);
  const server = await startPhotoServer();
  const results = await collectResults(server, labels).finally(server.stop);
  printTables(results);

  await rm(SHEETS_DIR, { recursive: true, force: true });
  for (const name of new Set(labels.map((label) => label.source))) {
    const ofSource = results.filter(({ label }) => label.source === name);
    await writeMissSheets(ofSource, path.join(SHEETS_DIR, encodeURIComponent(name)));
  }
  console.log(`Contact sheets of the misses are in ${SHEETS_DIR}.`);
}

function printTables(results: Result[]): void {
  const useOf = ({ label }: Result): string =>
    TUNING_SOURCES.includes(label.source) ? 'tuning sources' : 'report-only sources';
  const tables = {
    Overall: { all: summarise(results), ...tabulate(results, useOf, summarise) },
    'By source': tabulate(results, ({ label }) => label.source, summarise),
    'By group': tabulate(results, ({ label }) => label.group, summarise),
    'Confusion, with a row for each label': confusionTable(results),
    Calibration: calibrationTable(results),
  };
  for (const [title, table] of Object.entries(tables)) {
    console.log(`\n${title}`);
    console.table(table);
  }
}
