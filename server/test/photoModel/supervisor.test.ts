import { once } from 'node:events';
import { expect, onTestFinished, test, vi } from 'vitest';
import { ModelError } from '../../identification/photo/ModelError.ts';
import { superviseModel } from '../../identification/photo/supervisor.ts';

const SEEN = new Map([['glass_jar', 1]]);

const untilStopped = (signal) => once(signal, 'abort');
const loads = async (signal) => ({ identify: async () => SEEN, ended: untilStopped(signal) });
const failsWith = (error) => () => Promise.reject(error);
const crashes = async () => ({ ended: Promise.reject(new Error('It crashed.')) });

/** Makes each attempt in turn with no delay, then waits to be stopped. */
function supervise(...attempts) {
  const logLines = [];
  const waitsMs = [];
  const identifier = superviseModel(
    (signal, report) => attempts.shift()(signal, report),
    (line) => logLines.push(line),
    async (milliseconds, signal) => {
      waitsMs.push(milliseconds);
      if (attempts.length === 0) await untilStopped(signal);
    },
  );
  onTestFinished(identifier.stop);
  return { identifier, logLines, waitsMs };
}

test('photos are unavailable while the model loads', async () => {
  const { identifier } = supervise(loads);
  await expect(identifier.identify({})).rejects.toMatchObject({
    code: 'model_unavailable',
    message: 'The photo model is loading.',
  });
});

test('what the loader reports is the reason', () => {
  const { identifier } = supervise((signal, report) => {
    report('Downloading.');
    return loads(signal);
  });
  expect(identifier.unavailableReason()).toBe('Downloading.');
});

test('a loaded model identifies photos', async () => {
  const { identifier } = supervise(loads);
  await expect.poll(identifier.unavailableReason).toBeNull();
  expect(await identifier.identify({})).toBe(SEEN);
});

test('a failed download is the reason', async () => {
  const { identifier } = supervise(failsWith(new ModelError('The hub refused.')));
  await expect
    .poll(identifier.unavailableReason)
    .toBe('The hub refused. The server will try again.');
});

test('a path in a failure reaches the log but no caller', async () => {
  const { identifier, logLines } = supervise(failsWith(new Error('EACCES: /srv/models')));
  await vi.waitFor(() => expect(logLines.join()).toContain('/srv/models'));
  expect(identifier.unavailableReason()).not.toContain('/srv/models');
});

test('each failure doubles the wait before the next try', async () => {
  const fails = failsWith(new Error('No luck.'));
  const { waitsMs } = supervise(fails, fails, fails);
  await expect.poll(() => waitsMs).toEqual([5000, 10_000, 20_000]);
});

test('a model that crashed is loaded again', async () => {
  const { identifier } = supervise(crashes, loads);
  await expect.poll(() => identifier.identify({})).toBe(SEEN);
});
