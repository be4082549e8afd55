import { DomainError } from '@daylark/core';
import { sql } from 'drizzle-orm';
import { Router } from 'express';

import type { Feature } from '../../dependencies.ts';

export const healthFeature: Feature = {
  createPublicRouter: ({ database }) =>
    Router().get('/healthz', async (_request, response) => {
      await database.execute(sql`select 1`).catch(() => {
        throw new DomainError('service_unavailable', 'The database is unavailable.');
      });
      response.json({ status: 'ok' });
    }),
};
