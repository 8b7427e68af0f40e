import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { onTestFinished } from 'vitest';
import { createEmptyDir } from '../../support/dataDir.ts';

/** A stand-in for the model hub, which stops when the test ends. */
export async function hubForTest(answer) {
  const requests = [];
  const server = createServer((request, response) => {
    requests.push({ url: request.url, range: request.headers.range });
    answer(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { url: `http://127.0.0.1:${server.address().port}`, requests };
}

export const serveRanges = (bytes) => (request, response) => {
  const [first, last] = request.headers.range.match(/\d+/g).map(Number);
  response.writeHead(206).end(bytes.subarray(first, last + 1));
};

export const sendOneByteThenNothing = (_request, response) => response.writeHead(206).write('h');

export function modelDirForTest() {
  const modelDir = createEmptyDir();
  onTestFinished(() => rmSync(modelDir, { recursive: true }));
  return modelDir;
}
