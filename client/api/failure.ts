import { errorReplySchema } from '@binocle/common';
import { isAxiosError } from 'axios';

export type FailureKind =
  'offline' | 'timeout' | 'rate_limited' | 'rejected' | 'server' | 'bad_data';

// A request is cancelled by its deadline, or by a screen that has gone and shows nothing.
const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT', 'ERR_CANCELED'];

export class Failure extends Error {
  readonly kind: FailureKind;
  /** The server's error code, where it sent one. */
  readonly code: string | undefined;

  constructor(kind: FailureKind, code?: string) {
    super(code ?? kind);
    this.kind = kind;
    this.code = code;
  }
}

export function toFailure(error: unknown): Failure {
  if (error instanceof Failure) return error;
  if (!isAxiosError(error)) return new Failure('bad_data');
  if (!error.response || error.code === 'ERR_NETWORK') {
    return new Failure(TIMEOUT_CODES.includes(error.code ?? '') ? 'timeout' : 'offline');
  }

  const { status, data } = error.response;
  const code = errorReplySchema.safeParse(data).data?.error.code;
  if (status === 429) return new Failure('rate_limited', code);
  return new Failure(status < 500 ? 'rejected' : 'server', code);
}
