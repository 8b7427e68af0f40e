/**
 * Aborts the work when `signal` does, or when its time is up. A request's own timeout counts only
 * idle time on iOS, and looks like a lost connection on Android.
 */
export function withDeadline<Result>(
  limitMs: number,
  signal: AbortSignal,
  work: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), limitMs);
  return work(AbortSignal.any([signal, deadline.signal])).finally(() => clearTimeout(timer));
}
