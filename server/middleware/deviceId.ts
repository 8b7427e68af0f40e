import type { Request, RequestHandler } from 'express';
import { z } from 'zod';
import { ApiError } from '../utils/ApiError.ts';

const deviceIdSchema = z.guid().toLowerCase();

export function getDeviceId(request: Request): string {
  const { data } = deviceIdSchema.safeParse(request.get('X-Device-Id'));
  if (!data) throw new ApiError('invalid_device_id', 'Send a UUID in the X-Device-Id header.');
  return data;
}

export const requireDeviceId: RequestHandler = (request, _response, next) => {
  getDeviceId(request);
  next();
};
