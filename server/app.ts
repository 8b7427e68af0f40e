import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { AppParts, Context } from './context.ts';
import { shortenLockWait } from './database/connect.ts';
import { requireDeviceId } from './middleware/deviceId.ts';
import { refuseUnknownRoute, sendErrors } from './middleware/errors.ts';
import { noStore } from './middleware/noStore.ts';
import { logRequests } from './middleware/requestLog.ts';
import { dropOffRoutes } from './routes/dropOffRoutes.ts';
import { feedbackRoutes } from './routes/feedbackRoutes.ts';
import { healthRoutes } from './routes/healthRoutes.ts';
import { identifyRoutes } from './routes/identifyRoutes.ts';
import { regionRoutes } from './routes/regionRoutes.ts';
import { ruleSetRoutes } from './routes/ruleSetRoutes.ts';
import { watchRulebook } from './rules/rulebook.ts';

export function createApp(
  parts: AppParts,
  currentRulebook = watchRulebook(parts.database),
): Express {
  shortenLockWait(parts.database);
  const context: Context = { ...parts, currentRulebook };

  const app = express();
  app.set('etag', false);
  app.set('trust proxy', parts.settings.trustedProxies);
  app.use(logRequests(parts.log), helmet(), noStore, compression());

  app.use(healthRoutes(context));
  app.use(requireDeviceId);
  app.use(regionRoutes(context));
  app.use(ruleSetRoutes(context));
  app.use(identifyRoutes(context));
  app.use(dropOffRoutes(context));
  app.use(feedbackRoutes(context));

  app.use(refuseUnknownRoute, sendErrors(parts.log));
  return app;
}
