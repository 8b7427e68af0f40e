import { Router } from 'express';
import type { Context } from '../context.ts';
import { getHealth } from '../controllers/healthController.ts';

export function healthRoutes(context: Context): Router {
  return Router().get('/health', getHealth(context));
}
