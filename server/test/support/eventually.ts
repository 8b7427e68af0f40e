import { vi } from 'vitest';

/** Repeats the check until it passes, with patience enough for a slow machine. */
export const eventually = (check) => vi.waitFor(check, { timeout: 30_000 });
