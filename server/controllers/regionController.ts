import { regionsQuerySchema } from '@binocle/common';
import type { RequestHandler } from 'express';
import type { Context } from '../context.ts';
import { listCountries } from '../models/regionModel.ts';
import { parseInput } from '../utils/parseInput.ts';

export function getCountries({ database }: Context): RequestHandler {
  return (_request, response) => {
    response.json(listCountries(database));
  };
}

export function getRegions({ currentRulebook }: Context): RequestHandler {
  return (request, response) => {
    const { country } = parseInput(regionsQuerySchema, request.query);
    const regions = [...currentRulebook().regions.values()];
    response.json(regions.filter(({ countryCode }) => countryCode === country));
  };
}
