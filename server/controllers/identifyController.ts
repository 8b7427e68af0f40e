import {
  chooseItem,
  findDescriptionFault,
  identifyContextSchema,
  identifyTextSchema,
  matchText,
  TEXT_MAX_LENGTH,
  TEXT_MIN_LENGTH,
  type DescriptionFault,
} from '@binocle/common';
import type { RequestHandler } from 'express';
import type { Context } from '../context.ts';
import { createPhotoQueue } from '../photos/photoQueue.ts';
import { ApiError } from '../utils/ApiError.ts';
import { parseInput } from '../utils/parseInput.ts';
import { requireModel, requireRegion } from './guards.ts';

const FAULT_MESSAGES: Record<DescriptionFault, string> = {
  too_short: `The text needs at least ${TEXT_MIN_LENGTH} characters.`,
  too_long: `The text may have at most ${TEXT_MAX_LENGTH} characters.`,
  repetitive: 'The text only repeats characters.',
};

export function postText({ currentRulebook }: Context): RequestHandler {
  return (request, response) => {
    const { text, regionId, language } = parseInput(identifyTextSchema, request.body);
    const fault = findDescriptionFault(text);
    if (fault) throw new ApiError('invalid_text', FAULT_MESSAGES[fault]);

    const rulebook = currentRulebook();
    const ruleSet = rulebook.getRuleSet(requireRegion(rulebook, regionId), language);
    response.json(chooseItem(matchText(text, rulebook.textIndex, ruleSet), ruleSet));
  };
}

export function postPhoto(context: Context): RequestHandler {
  const identifyInTurn = createPhotoQueue(context);

  return async (request, response) => {
    const { regionId, language } = parseInput(identifyContextSchema, request.body);
    if (!request.file) throw new ApiError('photo_missing', 'Send a file in the field "photo".');

    const rulebook = context.currentRulebook();
    const ruleSet = rulebook.getRuleSet(requireRegion(rulebook, regionId), language);
    requireModel(context.identifier);
    const probabilities = await identifyInTurn(request.file.buffer, () => response.closed);
    response.json(chooseItem(probabilities, ruleSet));
  };
}
