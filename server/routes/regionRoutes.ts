import { Router } from 'express';
import type { Context } from '../context.ts';
import {
  getCountries,
  getRegions,
  lookUpPostcode,
  lookUpRegion,
} from '../controllers/regionController.ts';

export function regionRoutes(context: Context): Router {
  return Router()
    .get('/countries', getCountries(context))
    .get('/regions', getRegions(context))
    .get('/regions/lookup', lookUpRegion(context))
    .get('/regions/postcode/:postcode', lookUpPostcode(context));
}
