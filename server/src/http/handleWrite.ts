import {
  createObjectSchema,
  DomainError,
  EDITED_AT_HEADER,
  instantSchema,
  parseInput,
} from '@daylark/core';
import { and, eq } from 'drizzle-orm';
import type { Request, RequestHandler } from 'express';

import { runUserTransaction, type UserTransaction } from '../db/runUserTransaction.ts';
import type { Dependencies } from '../dependencies.ts';
import { hashText } from '../secrets.ts';
import { getUserId } from './authentication.ts';
import { countStoredResponse } from './limitUserRequests.ts';
import { idempotencyKeys, type WriteResult } from './tables.ts';

const KEY_HEADER = 'Idempotency-Key';
const MAX_KEY_LENGTH = 255;

export type WriteHandler = (tx: UserTransaction, request: Request) => Promise<WriteResult>;

const headerSchema = createObjectSchema({ [EDITED_AT_HEADER]: instantSchema });

/** A future instant counts as `now`. */
function readEditedAt(request: Request, now: number): number {
  const header = request.get(EDITED_AT_HEADER);
  if (header === undefined) return now;
  const headers = parseInput(headerSchema, { [EDITED_AT_HEADER]: header });
  return Math.min(Date.parse(headers[EDITED_AT_HEADER] ?? header), now);
}

async function runWriteOnce(
  tx: UserTransaction,
  request: Request,
  write: WriteHandler,
): Promise<WriteResult> {
  tx.editedAt = readEditedAt(request, tx.now);
  const key = request.get(KEY_HEADER);
  if (!key) return write(tx, request);
  if (key.length > MAX_KEY_LENGTH) {
    const message = `${KEY_HEADER}: must be at most ${MAX_KEY_LENGTH} characters.`;
    throw new DomainError('invalid_input', message, KEY_HEADER);
  }

  const userId = tx.user.id;
  const requestHash = hashText(JSON.stringify([request.method, request.originalUrl, request.body]));
  const [stored] = await tx.db
    .select()
    .from(idempotencyKeys)
    .where(and(eq(idempotencyKeys.userId, userId), eq(idempotencyKeys.key, key)));
  if (stored?.requestHash === requestHash) return stored.result;
  if (stored) {
    const message = `${KEY_HEADER}: already used for a different request.`;
    throw new DomainError('idempotency_key_reused', message, KEY_HEADER);
  }

  const result = await write(tx, request);
  // A refusal is not stored, so that the same request can succeed once its cause is removed.
  if (result.status < 400) {
    await tx.db.insert(idempotencyKeys).values({ userId, key, requestHash, result });
    await countStoredResponse(request, result.body);
  }
  return result;
}

/**
 * Runs `write` in the user's transaction, once for each Idempotency-Key. A thrown error rolls the
 * transaction back; a returned result commits it, whatever its status.
 */
export function handleWrite(dependencies: Dependencies, write: WriteHandler): RequestHandler {
  return async (request, response) => {
    const { status, body } = await runUserTransaction(dependencies, getUserId(request), (tx) =>
      runWriteOnce(tx, request, write),
    );
    response.status(status).json(body);
  };
}
