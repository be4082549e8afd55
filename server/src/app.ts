import compression from 'compression';
import cors from 'cors';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';

import type { Dependencies } from './dependencies.ts';
import { requireSession } from './http/authentication.ts';
import { createErrorHandler, rejectUnknownRoute } from './http/errors.ts';
import { logRequests } from './http/logRequests.ts';
import { parseJsonBody, rejectUnknownContentType } from './http/parseJsonBody.ts';

const PREFLIGHT_MAX_AGE_SEC = 7200;

const disableCaching: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};

export function createApp(dependencies: Dependencies): Express {
  const { config, features, logger } = dependencies;
  const app = express();
  app.set('trust proxy', config.trustedProxyCount);
  app.set('etag', false);

  app.use(
    logRequests(logger),
    // Pages load same-origin resources only, and the upgrade would break an http PUBLIC_URL.
    helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } }),
    cors({
      origin: config.corsOrigins,
      exposedHeaders: ['Content-Disposition', 'Retry-After'],
      maxAge: PREFLIGHT_MAX_AGE_SEC,
    }),
    compression(),
    disableCaching,
    parseJsonBody,
  );

  for (const { createPublicRouter } of features) {
    if (createPublicRouter) app.use(createPublicRouter(dependencies));
  }
  app.use('/v1', requireSession(dependencies), rejectUnknownContentType);
  for (const { createPrivateRouter } of features) {
    if (createPrivateRouter) app.use(createPrivateRouter(dependencies));
  }

  app.use(rejectUnknownRoute, createErrorHandler(logger));
  return app;
}
