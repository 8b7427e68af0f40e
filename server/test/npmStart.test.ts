import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { SERVER_DIR } from '../paths.ts';
import { createSeededDataDir } from './support/dataDir.ts';
import { eventually } from './support/eventually.ts';

test('SIGTERM to npm start stops the server cleanly', async () => {
  const dataDir = createSeededDataDir();
  const emptyHub = createServer((_request, response) => response.writeHead(404).end()).listen(0);
  const settings = {
    PORT: '0',
    DATA_DIR: dataDir,
    MODEL_DIR: dataDir,
    HF_ENDPOINT: `http://127.0.0.1:${emptyHub.address().port}`,
  };
  const npm = spawn('npm', ['start', '--no-update-notifier'], {
    cwd: path.dirname(SERVER_DIR),
    env: { ...process.env, ...settings },
  });
  onTestFinished(() => {
    npm.kill();
    emptyHub.close();
    rmSync(dataDir, { recursive: true });
  });
  let output = '';
  npm.stdout.on('data', (text) => (output += text));
  await eventually(() => expect(output).toContain('listening'));

  npm.kill('SIGTERM');

  expect(await once(npm, 'exit')).toEqual([0, null]);
});
