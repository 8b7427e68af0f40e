import { randomUUID } from 'node:crypto';
import { readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { serve } from '../../serve.ts';
import { readSettings } from '../../settings.ts';
import { createSeededDataDir } from './dataDir.ts';
import { createFakeIdentifier } from './fakeIdentifier.ts';
import { photoForm } from './photos.ts';

/**
 * The real server on real SQL and a free port, with a fake model and a clock that can be moved.
 * It uses nothing of a test runner, so the app's tests share it.
 */
export async function startTestServer(environment = {}) {
  const dataDir = environment.DATA_DIR ?? createSeededDataDir();
  const identifier = createFakeIdentifier();
  const logLines = [];
  let now = Date.now();

  const running = await serve({
    settings: readSettings({ PORT: '0', DATA_DIR: dataDir, ...environment }),
    identifier,
    clock: () => new Date(now),
    log: (line) => logLines.push(line),
  });
  const url = `http://127.0.0.1:${running.port}`;
  const deviceId = randomUUID();

  const maintainer = new Sqlite(path.join(dataDir, 'binocle.db'));
  maintainer.pragma('foreign_keys = OFF');

  async function send(route, { headers, ...options } = {}) {
    const response = await fetch(url + route, {
      ...options,
      headers: { 'X-Device-Id': deviceId, ...headers },
    });
    const text = await response.text();
    return { status: response.status, headers: response.headers, body: text && JSON.parse(text) };
  }

  return {
    url,
    dataDir,
    identifier,
    logLines,
    /** A second connection with foreign keys off, as the sqlite3 console has. */
    maintainer,
    send,
    get: (route, headers) => send(route, { headers }),
    post: (route, body, headers) =>
      send(route, {
        method: 'POST',
        body: JSON.stringify(body),
        headers: { 'Content-Type': 'application/json', ...headers },
      }),
    postPhoto: (bytes, { regionId, ...options } = {}) =>
      send('/identify', { method: 'POST', body: photoForm(bytes, regionId), ...options }),
    storedPhotos: () => readdirSync(path.join(dataDir, 'uploads')),
    advanceClock(milliseconds) {
      now += milliseconds;
    },
    async stop() {
      maintainer.close();
      await running.stop();
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}
