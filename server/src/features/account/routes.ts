import { Router } from 'express';

import type { Dependencies } from '../../dependencies.ts';
import { getUserId } from '../../http/authentication.ts';
import { createRateLimiter } from '../../http/rateLimiter.ts';
import { deleteAccount } from './deleteAccount.ts';
import { exportAccount } from './exportAccount.ts';
import { exportEvents } from './exportEvents.ts';

const EXPORT_RATE_LIMIT = { name: 'export', maxRequests: 20, windowMin: 60 };

export function createAccountRouter(dependencies: Dependencies): Router {
  const router = Router();
  const limitExports = createRateLimiter(dependencies, EXPORT_RATE_LIMIT);

  router.get('/v1/account/export', async (request, response) => {
    const userId = getUserId(request);
    await limitExports(userId);
    response.json(await exportAccount(dependencies, userId));
  });

  router.get('/v1/account/events.ics', async (request, response) => {
    const userId = getUserId(request);
    await limitExports(userId);
    const calendarText = await exportEvents(dependencies, userId);
    response.type('text/calendar').send(calendarText);
  });

  router.delete('/v1/account', async (request, response) => {
    await deleteAccount(dependencies, getUserId(request));
    response.status(204).end();
  });

  return router;
}
