import { feedbackSchema } from '@binocle/common';
import type { RequestHandler } from 'express';
import type { Context } from '../context.ts';
import { whenUnlocked } from '../database/whenUnlocked.ts';
import { getDeviceId } from '../middleware/deviceId.ts';
import { insertReport } from '../models/feedbackModel.ts';
import { parseInput } from '../utils/parseInput.ts';
import { requireRegion } from './guards.ts';

// The view open_reports prints these to the maintainer's terminal.
const reportSchema = feedbackSchema.refine(
  ({ scanItemKey, shownBinId, suggestedBinId }) =>
    !/\p{Cc}/u.test([scanItemKey, shownBinId, suggestedBinId].join()),
  'An item key or a bin id may not hold control characters.',
);

export function postFeedback({ database, currentRulebook, clock }: Context): RequestHandler {
  return async (request, response) => {
    const feedback = parseInput(reportSchema, request.body);
    requireRegion(currentRulebook(), feedback.regionId);

    const report = { ...feedback, deviceId: getDeviceId(request), createdAt: clock() };
    await whenUnlocked(() => insertReport(database, report));
    response.status(201).json({ id: feedback.id });
  };
}
