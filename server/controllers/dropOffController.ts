import { dropOffQuerySchema } from '@binocle/common';
import type { RequestHandler } from 'express';
import type { Context } from '../context.ts';
import { prepareNearestPoints } from '../models/dropOffModel.ts';
import { parseInput } from '../utils/parseInput.ts';

export function getDropOffPoints({ database }: Context): RequestHandler {
  const listNearestPoints = prepareNearestPoints(database);
  return (request, response) => {
    response.json(listNearestPoints(parseInput(dropOffQuerySchema, request.query)));
  };
}
