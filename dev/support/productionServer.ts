import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { SERVER_DIR } from '../../server/paths.ts';

export type ProductionServer = {
  url: string;
  pid: number;
  dataDir: string;
  /** Calls the API as a new device each time, so that no run meets the hourly limit. */
  call: (route: string, options?: RequestInit) => Promise<Response>;
  postJson: (route: string, body: unknown) => Promise<Response>;
  stop: () => Promise<void>;
};

/** Runs the server as `npm start` does, on a free port and, unless one is given, a new data folder. */
export async function startProductionServer(
  settings: Record<string, string> = {},
): Promise<ProductionServer> {
  const dataDir = settings.DATA_DIR ?? mkdtempSync(path.join(tmpdir(), 'binocle-'));
  const child = spawn(process.execPath, ['--import', 'tsx', 'main.ts'], {
    cwd: SERVER_DIR,
    env: {
      ...process.env,
      MALLOC_ARENA_MAX: '2',
      PORT: '0',
      DATA_DIR: dataDir,
      ADDRESS_LIMIT_PER_HOUR: '1000000',
      ...settings,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');

  const port = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const announced = /listening on port (\d+)/.exec(line)?.[1];
      if (announced) resolve(announced);
    });
    exited.then(() => reject(new Error('The server stopped before it listened.')), reject);
  });
  const url = `http://127.0.0.1:${port}`;
  const call: ProductionServer['call'] = (route, options) =>
    fetch(url + route, {
      ...options,
      headers: { 'X-Device-Id': randomUUID(), ...options?.headers },
    });

  return {
    url,
    pid: Number(child.pid),
    dataDir,
    call,
    postJson: (route, body) =>
      call(route, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(body),
      }),
    async stop() {
      child.kill();
      await exited;
      if (!settings.DATA_DIR) rmSync(dataDir, { recursive: true });
    },
  };
}
