import { Router } from 'express';

import type { Dependencies } from '../../dependencies.ts';
import { getUserId } from '../../http/authentication.ts';
import { createExportHandler } from './createExportHandler.ts';
import { deleteAccount } from './deleteAccount.ts';
import { exportAccount } from './exportAccount.ts';
import { exportEvents } from './exportEvents.ts';

export function createAccountRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get('/v1/account/export', createExportHandler(dependencies, 'json', exportAccount));
  router.get(
    '/v1/account/events.ics',
    createExportHandler(dependencies, 'text/calendar', exportEvents),
  );

  router.delete('/v1/account', async (request, response) => {
    await deleteAccount(dependencies, getUserId(request));
    response.status(204).end();
  });

  return router;
}
