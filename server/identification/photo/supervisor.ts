import { setTimeout as sleep } from 'node:timers/promises';
import type { Log } from '../../utils/log.ts';
import type { PhotoIdentifier } from '../photoIdentifier.ts';
import { ApiError } from '../../utils/ApiError.ts';
import { ModelError } from './ModelError.ts';

const FIRST_RETRY_MS = 5000;
const LONGEST_RETRY_MS = 15 * 60 * 1000;

export type LoadedModel = {
  identify: PhotoIdentifier['identify'];
  /** Settles when the model has gone, and rejects if it crashed. */
  ended: Promise<unknown>;
};

/** Loads a model that runs until `signal` is aborted. It may `report` what it is busy with. */
export type LoadModel = (
  signal: AbortSignal,
  report: (status: string) => void,
) => Promise<LoadedModel>;

type Wait = (milliseconds: number, signal: AbortSignal) => Promise<unknown>;

// Being woken early by the signal is no failure.
const waitForReal: Wait = (milliseconds, signal) =>
  sleep(milliseconds, undefined, { signal }).catch(() => undefined);

/** Loads the model in the background, and again, ever more slowly, whenever it fails. */
export function superviseModel(
  load: LoadModel,
  log: Log,
  wait = waitForReal,
): PhotoIdentifier & { stop: () => Promise<void> } {
  const stopping = new AbortController();
  const { signal } = stopping;
  let model: LoadedModel | null = null;
  let reason = 'The photo model is loading.';

  async function keepLoaded(): Promise<void> {
    let retryMs = FIRST_RETRY_MS;
    while (!signal.aborted) {
      try {
        model = await load(signal, (status) => (reason = status));
        if (!signal.aborted) log('The photo model is ready.');
        retryMs = FIRST_RETRY_MS;
        await model.ended;
        throw new ModelError('The photo model stopped.');
      } catch (error) {
        model = null;
        if (signal.aborted) return;
        reason = `${publicReason(error)} The server will try again.`;
        log(`Photos are unavailable. ${withCauses(error)} Next try in ${retryMs / 1000} s.`);
      }
      await wait(retryMs, signal);
      retryMs = Math.min(2 * retryMs, LONGEST_RETRY_MS);
    }
  }
  const finished = keepLoaded();

  return {
    unavailableReason: () => (model ? null : reason),
    async identify(photo) {
      if (!model) throw new ApiError('model_unavailable', reason);
      return model.identify(photo);
    },
    stop() {
      stopping.abort();
      return finished;
    },
  };
}

function publicReason(error: unknown): string {
  return error instanceof ModelError
    ? error.message
    : "The photo model failed: see the server's log.";
}

function withCauses(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message} (${withCauses(error.cause)})` : error.message;
}
