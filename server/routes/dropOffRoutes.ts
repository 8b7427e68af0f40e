import { Router } from 'express';
import type { Context } from '../context.ts';
import { getDropOffPoints } from '../controllers/dropOffController.ts';

export function dropOffRoutes(context: Context): Router {
  return Router().get('/dropoff', getDropOffPoints(context));
}
