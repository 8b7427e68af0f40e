import { ruleSetQuerySchema } from '@binocle/common';
import type { RequestHandler } from 'express';
import type { Context } from '../context.ts';
import { ApiError } from '../utils/ApiError.ts';
import { parseInput } from '../utils/parseInput.ts';

export function getRuleSet({ currentRulebook }: Context): RequestHandler<{ id: string }> {
  return (request, response) => {
    const { since = 0, language } = parseInput(ruleSetQuerySchema, request.query);
    const rulebook = currentRulebook();
    const region = rulebook.regions.get(request.params.id);
    if (!region) throw new ApiError('not_found', 'There is no rule set with that id.');

    if (rulebook.version > since) response.json(rulebook.getRuleSet(region, language));
    else response.status(304).end();
  };
}
