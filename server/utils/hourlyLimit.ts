import { LRUCache } from 'lru-cache';
import { ApiError } from './ApiError.ts';
import { HOUR_MS, type Clock } from './clock.ts';

const MAX_TRACKED_KEYS = 200_000;

/** Takes one use for `key` or throws `rate_limited`. Returns a function that gives the use back. */
export type HourlyLimit = (key: string) => () => void;

/**
 * Allows `limit` uses in any 60 minutes, not in each clock hour. The counts live in memory, so that
 * no network address reaches the disk.
 */
export function createHourlyLimit(limit: number, clock: Clock): HourlyLimit {
  const usesByKey = new LRUCache<string, number[]>({
    max: MAX_TRACKED_KEYS,
    ttl: HOUR_MS,
    ttlAutopurge: true,
  });

  return (key) => {
    const now = clock().getTime();
    const uses = (usesByKey.get(key) ?? []).filter((time) => time > now - HOUR_MS);
    if (uses.length >= limit) {
      const waitSeconds = Math.ceil(((uses[0] ?? now) + HOUR_MS - now) / 1000);
      throw new ApiError('rate_limited', 'Too many requests. Try again later.', waitSeconds);
    }
    usesByKey.set(key, [...uses, now]);

    return () => {
      const current = usesByKey.get(key) ?? [];
      if (current.includes(now)) current.splice(current.indexOf(now), 1);
    };
  };
}
