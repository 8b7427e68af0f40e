import { expect, onTestFinished, test } from 'vitest';
import { startThread } from '../../identification/photo/thread/thread.ts';

const WORKER = new URL('./support/doublingWorker.ts', import.meta.url);

async function threadForTest(settings = {}) {
  const stopping = new AbortController();
  onTestFinished(() => stopping.abort());
  const { ask, ended } = await startThread(WORKER, settings, stopping.signal);
  return { ask, outcome: ended.then(() => 'ended', String), stop: () => stopping.abort() };
}

test('requests made at once each get their own reply', async () => {
  const { ask } = await threadForTest();
  expect(await Promise.all([ask(1), ask(2), ask(3)])).toEqual([2, 4, 6]);
});

test('a worker that cannot load says why', async () => {
  await expect(threadForTest({ failsToLoad: true })).rejects.toThrow('It cannot load.');
});

test.each(['throw', 'exit'])(
  'a worker that dies by %s leaves no request waiting',
  async (death) => {
    const { ask } = await threadForTest();
    const refused = { status: 'rejected', reason: { code: 'model_unavailable' } };
    expect(await Promise.allSettled([ask(death), ask(1)])).toMatchObject([refused, refused]);
  },
);

test('a crash is reported with its cause', async () => {
  const { ask, outcome } = await threadForTest();
  await Promise.allSettled([ask('throw')]);
  expect(await outcome).toContain('It crashed.');
});

test('a worker that is stopped ends without a failure', async () => {
  const { stop, outcome } = await threadForTest();
  stop();
  expect(await outcome).toBe('ended');
});
