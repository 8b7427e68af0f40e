import { on, once } from 'node:events';
import { parentPort, Worker } from 'node:worker_threads';
import PQueue from 'p-queue';
import { ApiError } from '../../../utils/ApiError.ts';

const READY = 'ready';
const STOP = 'stop';

export type Thread<Request, Reply> = {
  ask: (request: Request) => Promise<Reply>;
  /** Settles when the thread has gone, and rejects if it crashed. */
  ended: Promise<unknown>;
};

/** Runs a script that calls `answerRequests` on a worker thread, until `signal` is aborted. */
export async function startThread<Request, Reply>(
  script: URL,
  settings: unknown,
  signal: AbortSignal,
): Promise<Thread<Request, Reply>> {
  signal.throwIfAborted();
  const worker = new Worker(new URL('./start.mjs', import.meta.url), {
    workerData: { script: script.href, settings },
  });

  // It is asked to stop, because terminating a thread inside ONNX Runtime aborts the process.
  const askToStop = (): void => worker.postMessage(STOP);
  signal.addEventListener('abort', askToStop);

  const gone = new AbortController();
  const ended = once(worker, 'exit').finally(() => {
    signal.removeEventListener('abort', askToStop);
    gone.abort();
  });

  async function exchange(request: Request): Promise<Reply> {
    worker.postMessage(request);
    const [reply] = await once(worker, 'message', { signal: gone.signal }).catch(() => {
      throw new ApiError('model_unavailable', 'The photo model stopped. Try again shortly.');
    });
    return reply;
  }

  await Promise.race([once(worker, 'message'), ended]);
  const turns = new PQueue({ concurrency: 1 });
  return { ask: (request) => turns.add(() => exchange(request), { throwOnTimeout: true }), ended };
}

/** The worker's side of `startThread`. */
export async function answerRequests<Request, Reply>(
  answer: (request: Request) => Promise<Reply>,
): Promise<void> {
  if (!parentPort) throw new Error('This script must run on a worker thread.');
  parentPort.postMessage(READY);
  for await (const [request] of on(parentPort, 'message')) {
    if (request === STOP) break;
    parentPort.postMessage(await answer(request));
  }
}
