import { randomUUID } from 'node:crypto';
import { open, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import type { RequestHandler } from 'express';

import type { Queryable } from '../../db/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createFairQueue } from '../../fairQueue.ts';
import { getUserId } from '../../http/authentication.ts';
import { createRateLimiter } from '../../http/rateLimiter.ts';

const EXPORT_RATE_LIMIT = { name: 'export', maxRequests: 20, windowMin: 60 };

type Exporter = (db: Queryable, userId: string, now: number) => AsyncIterable<string>;

const { enqueueTask } = createFairQueue({ maxRunningCount: 2, maxRunningCountPerKey: 1 });

/**
 * Streams one snapshot into a temporary file, and the file to the client. A slow download thus
 * holds neither memory nor a database connection.
 */
export function createExportHandler(
  dependencies: Dependencies,
  contentType: string,
  generateParts: Exporter,
): RequestHandler {
  const { clock, database } = dependencies;
  const limitExports = createRateLimiter(dependencies, EXPORT_RATE_LIMIT);
  return async (request, response) => {
    const userId = getUserId(request);
    await limitExports(userId);
    const path = join(tmpdir(), `daylark-export-${randomUUID()}`);
    const file = await open(path, 'wx+', 0o600);
    try {
      // The open handle keeps the data, and a crash leaves no file behind.
      await rm(path);
      await enqueueTask(userId, () =>
        database.transaction((db) => writeFile(file, generateParts(db, userId, clock.now())), {
          isolationLevel: 'repeatable read',
          accessMode: 'read only',
        }),
      );
      await pipeline(file.createReadStream({ start: 0 }), response.type(contentType));
    } finally {
      await file.close();
    }
  };
}
