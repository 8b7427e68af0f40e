import { Router } from 'express';
import type { Context } from '../context.ts';
import { getRuleSet } from '../controllers/ruleSetController.ts';

export function ruleSetRoutes(context: Context): Router {
  return Router().get('/rulesets/:id', getRuleSet(context));
}
