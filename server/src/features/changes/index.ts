import type { ChangePage } from '@daylark/core';
import { Router } from 'express';

import type { Feature } from '../../dependencies.ts';
import { getSession } from '../../http/authentication.ts';
import { decodeCursor, encodeCursor } from './cursor.ts';
import { readChangePage } from './readChangePage.ts';

export const changesFeature: Feature = {
  createPrivateRouter: ({ database }) =>
    Router().get('/v1/changes', async (request, response) => {
      const { userId, checkpointId } = getSession(request);
      const { cursor } = request.query;
      // Authentication has read the current checkpoint, so an empty poll needs no second query.
      const page: ChangePage =
        cursor === encodeCursor({ baseCheckpointId: checkpointId })
          ? { changes: [], cursor, hasMore: false }
          : await readChangePage(database, userId, cursor ? decodeCursor(cursor) : undefined);
      response.json(page);
    }),
};
