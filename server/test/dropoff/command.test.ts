import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { parseCommandLine } from '../../importers/options.ts';
import { SERVER_DIR } from '../../paths.ts';
import { bankList, bankRows } from './support/files.ts';
import { importerForTest } from './support/importer.ts';

/** Runs the command as npm does when it is called from the data folder. */
function runCommand(dataDir, ...args) {
  return spawnSync(process.execPath, ['--import', 'tsx', 'importers/command.ts', ...args], {
    cwd: SERVER_DIR,
    env: { ...process.env, DATA_DIR: dataDir, INIT_CWD: dataDir },
    encoding: 'utf8',
  });
}

test('the command fills the database in DATA_DIR and says what it added and skipped', () => {
  const { dataDir, save, points } = importerForTest();
  save('banks.csv', bankList([...bankRows(2), 'Lost,,,Glass']));
  const { stdout } = runCommand(dataDir, 'banks.csv');
  expect(stdout).toMatch(/Skipped +1: no coordinates.*\(row 4\).*Added +2/s);
  expect(points()).toHaveLength(2);
});

test('the command names the data folder, in case DATA_DIR was forgotten', () => {
  const { dataDir, save } = importerForTest();
  save('banks.csv', bankList(bankRows(1)));
  expect(runCommand(dataDir, 'banks.csv').stdout).toContain(dataDir);
});

test('the command fails with the cause if it cannot use the file', () => {
  const { status, stderr } = runCommand(importerForTest().dataDir, 'missing.csv');
  expect(status).toBe(1);
  expect(stderr).toMatch(/There is no file .*missing\.csv\.\nNothing was changed\./);
});

test.each([
  [['--category', 'bottles'], /--category: .*"glass"/],
  [['--lat', 'Y'], /together with --lng/],
  [['--where', 'type'], /COLUMN=VALUE/],
  [['--dryrun'], /Unknown option '--dryrun'/],
])('the options %j are refused', (args, message) => {
  expect(() => parseCommandLine(args)).toThrow(message);
});
