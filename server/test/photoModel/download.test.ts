import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { ensureDownloaded } from '../../identification/photo/weights/download.ts';
import { STALL_MS } from '../../identification/photo/weights/fetchPart.ts';
import { totalBytes } from '../../identification/photo/weights/hubFile.ts';
import {
  findPublishedFile,
  VISION_WEIGHTS,
} from '../../identification/photo/weights/visionWeights.ts';
import {
  hubForTest,
  modelDirForTest,
  sendOneByteThenNothing,
  serveRanges,
} from './support/loopbackHub.ts';

const PUBLISHED = Buffer.from('header, text weights, vision');

const part = (text) => ({
  start: PUBLISHED.indexOf(text),
  bytes: text.length,
  sha256: createHash('sha256').update(text).digest('hex'),
});
const FILE = {
  name: 'model.safetensors',
  savedAs: 'saved',
  parts: [part('header'), part('vision')],
};

async function arrange(answer = serveRanges(PUBLISHED)) {
  const hub = await hubForTest(answer);
  const modelDir = modelDirForTest();
  const stopping = new AbortController();
  const progress = { start: vi.fn(), update: vi.fn(), stop: vi.fn() };
  const download = () =>
    ensureDownloaded(FILE, { modelDir, hubUrl: hub.url, progress, signal: stopping.signal });
  return { hub, modelDir, stopping, progress, download };
}

afterEach(() => vi.useRealTimers());

test('the parts are saved one after the other', async () => {
  const { download } = await arrange();
  expect(readFileSync(await download(), 'utf8')).toBe('headervision');
});

test('only the needed ranges of a pinned revision are asked for', async () => {
  const { download, hub } = await arrange();
  await download();
  const url = expect.stringMatching(/\/resolve\/[0-9a-f]{40}\/model.safetensors$/);
  expect(hub.requests).toEqual([
    { url, range: 'bytes=0-5' },
    { url, range: 'bytes=22-27' },
  ]);
});

test('the first start downloads under 400 MB', () => {
  expect(totalBytes(VISION_WEIGHTS.parts)).toBeLessThan(400e6);
});

test('a mirror that ignores ranges gives the same file', async () => {
  const { download } = await arrange((_request, response) => response.end(PUBLISHED));
  expect(readFileSync(await download(), 'utf8')).toBe('headervision');
});

test('progress is reported as a percentage of all parts', async () => {
  const { download, progress } = await arrange();
  await download();
  expect(progress.update.mock.calls).toEqual([[50], [100]]);
});

test('a saved copy needs no hub', async () => {
  const { download, hub, modelDir } = await arrange();
  writeFileSync(path.join(modelDir, 'saved'), 'headervision');
  await download();
  expect(hub.requests).toEqual([]);
});

test.each(['headervis', 'headerVISION', 'headervision and more'])(
  'a saved copy damaged to "%s" is downloaded again',
  async (damaged) => {
    const { download, modelDir } = await arrange();
    writeFileSync(path.join(modelDir, 'saved'), damaged);
    expect(readFileSync(await download(), 'utf8')).toBe('headervision');
  },
);

test('what a killed process left unfinished is cleared away', async () => {
  const { download, modelDir } = await arrange();
  writeFileSync(path.join(modelDir, 'saved.unfinished-1'), 'head');
  await download();
  expect(readdirSync(modelDir)).toEqual(['saved']);
});

describe('a failed download says why and leaves nothing behind', () => {
  const refuse = (_request, response) => response.writeHead(403).end();
  const breakOff = (_request, response) =>
    response.writeHead(206).write('h', () => response.destroy());

  test.each([
    ['a refusal', refuse, 'status 403'],
    ['a broken connection', breakOff, 'connection to the model hub failed'],
    ['other bytes', serveRanges(Buffer.alloc(PUBLISHED.length)), 'does not match its checksum'],
  ])('%s', async (_, answer, reason) => {
    const { download, modelDir } = await arrange(answer);
    await expect(download()).rejects.toThrow(reason);
    expect(readdirSync(modelDir)).toEqual([]);
  });

  test('a stall', async () => {
    const { download, modelDir, progress } = await arrange(sendOneByteThenNothing);
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    progress.update.mockImplementation(() => vi.advanceTimersByTime(STALL_MS));
    await expect(download()).rejects.toThrow('sent nothing for 60 seconds');
    expect(readdirSync(modelDir)).toEqual([]);
  });
});

test('a download that is stopped leaves nothing behind', async () => {
  const { download, modelDir, progress, stopping } = await arrange(sendOneByteThenNothing);
  progress.update.mockImplementation(() => stopping.abort());
  await expect(download()).rejects.toThrow();
  expect(readdirSync(modelDir)).toEqual([]);
});

describe("a model.safetensors in the model's folder", () => {
  test("is used when it is the publisher's", async () => {
    const file = path.join(modelDirForTest(), 'model.safetensors');
    writeFileSync(file, PUBLISHED);
    expect(await findPublishedFile(FILE, path.dirname(file))).toBe(file);
  });

  test('is refused, and kept, when it is another model', async () => {
    const file = path.join(modelDirForTest(), 'model.safetensors');
    writeFileSync(file, 'another model');
    await expect(findPublishedFile(FILE, path.dirname(file))).rejects.toThrow(
      'Replace or remove it',
    );
    expect(readFileSync(file, 'utf8')).toBe('another model');
  });
});
