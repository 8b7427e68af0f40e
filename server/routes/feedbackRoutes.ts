import { Router } from 'express';
import type { Context } from '../context.ts';
import { postFeedback } from '../controllers/feedbackController.ts';
import { jsonBody } from '../middleware/jsonBody.ts';
import { limitPerHour } from '../middleware/rateLimit.ts';

const REPORTS_PER_HOUR = 60;

export function feedbackRoutes(context: Context): Router {
  const limits = { perDevice: REPORTS_PER_HOUR, perAddress: context.settings.addressLimitPerHour };
  return Router().post(
    '/feedback',
    limitPerHour(limits, context.clock),
    jsonBody,
    postFeedback(context),
  );
}
