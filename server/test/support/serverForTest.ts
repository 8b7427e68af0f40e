import { onTestFinished } from 'vitest';
import { startTestServer } from './testServer.ts';

/** A test server that stops when the current test ends. */
export async function serverForTest(environment) {
  const server = await startTestServer(environment);
  onTestFinished(server.stop);
  return server;
}
