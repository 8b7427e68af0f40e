import type { Network } from '../../client/device/types.ts';

export const network: Network = {
  isConnected: async () => navigator.onLine,
  subscribe(listener) {
    const subscription = new AbortController();
    window.addEventListener('online', () => listener(true), { signal: subscription.signal });
    window.addEventListener('offline', () => listener(false), { signal: subscription.signal });
    return () => subscription.abort();
  },
};
