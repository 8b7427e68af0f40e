import { networkInterfaces } from 'node:os';

/** This computer's address as a phone on the same network sees it. */
export function findLanAddress(): string {
  const outward = Object.values(networkInterfaces())
    .flat()
    .find((network) => network?.family === 'IPv4' && !network.internal);
  return outward?.address ?? '127.0.0.1';
}
