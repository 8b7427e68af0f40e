import { dropOffQuerySchema } from '@binocle/common';
import type { RequestHandler } from 'express';
import type { Context } from '../context.ts';
import { listNearestPoints } from '../models/dropOffModel.ts';
import { parseInput } from '../utils/parseInput.ts';

export function getDropOffPoints({ database }: Context): RequestHandler {
  return (request, response) => {
    response.json(listNearestPoints(database, parseInput(dropOffQuerySchema, request.query)));
  };
}
