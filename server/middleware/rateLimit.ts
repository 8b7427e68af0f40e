import type { RequestHandler } from 'express';
import ipaddr from 'ipaddr.js';
import type { Clock } from '../utils/clock.ts';
import { createHourlyLimit } from '../utils/hourlyLimit.ts';
import { getDeviceId } from './deviceId.ts';

const IPV6_NETWORK_BYTES = 8;

type Limits = { perDevice: number; perAddress: number };

/** A request that fails costs the device nothing, but still counts against its address. */
export function limitPerHour({ perDevice, perAddress }: Limits, clock: Clock): RequestHandler {
  const takeDeviceUse = createHourlyLimit(perDevice, clock);
  const takeAddressUse = createHourlyLimit(perAddress, clock);

  return (request, response, next) => {
    const giveBack = takeDeviceUse(getDeviceId(request));
    response.on('finish', () => {
      if (response.statusCode >= 400) giveBack();
    });
    takeAddressUse(subscriberOf(request.ip));
    next();
  };
}

/** One IPv6 subscriber has a whole /64 to choose addresses from. */
function subscriberOf(address = ''): string {
  if (!ipaddr.isValid(address)) return 'unknown';
  return ipaddr.process(address).toByteArray().slice(0, IPV6_NETWORK_BYTES).join('.');
}
