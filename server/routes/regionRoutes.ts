import { Router } from 'express';
import type { Context } from '../context.ts';
import { getCountries, getRegions } from '../controllers/regionController.ts';

export function regionRoutes(context: Context): Router {
  return Router().get('/countries', getCountries(context)).get('/regions', getRegions(context));
}
