import { ModelError } from '../ModelError.ts';
import type { Part } from './hubFile.ts';

export const STALL_MS = 60_000;
const PARTIAL_CONTENT = 206;

/** Streams one part of a remote file. */
export async function* fetchPart(
  url: string,
  { start, bytes }: Part,
  signal: AbortSignal,
): AsyncGenerator<Uint8Array> {
  const end = start + bytes;
  const stall = new AbortController();
  const stallTimer = setTimeout(() => stall.abort(), STALL_MS);

  try {
    const response = await fetch(url, {
      headers: { Range: `bytes=${start}-${end - 1}` },
      signal: AbortSignal.any([signal, stall.signal]),
    });
    if (!response.ok || !response.body) {
      throw new ModelError(`The model hub answered with status ${response.status}.`);
    }

    // A mirror may ignore the range and send the file from its beginning.
    let position = response.status === PARTIAL_CONTENT ? start : 0;
    for await (const chunk of response.body) {
      stallTimer.refresh();
      yield chunk.subarray(Math.max(0, start - position), end - position);
      position += chunk.length;
      if (position >= end) return;
    }
  } catch (cause) {
    if (cause instanceof ModelError) throw cause;
    const reason = stall.signal.aborted
      ? `The model hub sent nothing for ${STALL_MS / 1000} seconds.`
      : 'The connection to the model hub failed.';
    throw new ModelError(reason, { cause });
  } finally {
    clearTimeout(stallTimer);
  }
}
