import compression from 'compression';
import cors from 'cors';
import express, { type Express, type RequestHandler, Router } from 'express';
import helmet from 'helmet';

import type { Dependencies } from './dependencies.ts';
import { rejectOutdatedApp } from './http/appVersion.ts';
import { requireSession } from './http/authentication.ts';
import { createErrorHandler, rejectUnknownRoute } from './http/errors.ts';
import { limitConcurrentRequests, limitWriteRate } from './http/limitUserRequests.ts';
import { logRequests } from './http/logRequests.ts';
import { parseJsonBody, rejectUnknownContentType } from './http/parseJsonBody.ts';

const PREFLIGHT_MAX_AGE_SEC = 7200;
const PRIVATE_API_PATH = /^\/v1\/(?!auth\/|public\/)/i;

const disableCaching: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};

/** Each router without a matching route costs a request one turn of the event loop. */
const skipForPrivatePath: RequestHandler = (request, _response, next) => {
  next(PRIVATE_API_PATH.test(request.path) ? 'router' : undefined);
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
  );

  const publicRouter = Router().use(skipForPrivatePath, parseJsonBody);
  for (const { createPublicRouter } of features) {
    if (createPublicRouter) publicRouter.use(createPublicRouter(dependencies));
  }
  app.use(publicRouter);
  app.use(
    '/v1',
    requireSession(dependencies),
    rejectOutdatedApp,
    rejectUnknownContentType,
    limitConcurrentRequests(dependencies),
    parseJsonBody,
    limitWriteRate(dependencies),
  );
  for (const { createPrivateRouter } of features) {
    if (createPrivateRouter) app.use(createPrivateRouter(dependencies));
  }

  app.use(rejectUnknownRoute, createErrorHandler(logger));
  return app;
}
