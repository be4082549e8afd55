import type { Request, RequestHandler } from 'express';
import { RateLimiterMemory } from 'rate-limiter-flexible';

import type { Dependencies } from '../dependencies.ts';
import { createFairQueue } from '../fairQueue.ts';
import { getUserId } from './authentication.ts';
import { consumePoints, RateLimitError } from './rateLimiter.ts';

const MAX_RUNNING_COUNT = 4;
const MAX_WAITING_COUNT = 200;

const WRITE_WINDOW_MIN = 10;
const MAX_WRITE_COUNT = 5000;
const MAX_WRITE_BYTES = 30_000_000;

/** Queues a user's excess requests before their bodies are read and their handlers run. */
export function limitConcurrentRequests({ config }: Dependencies): RequestHandler {
  const maxWaitingCount = MAX_WAITING_COUNT * config.rateLimitMultiplier;
  const { enqueueTask } = createFairQueue({
    maxRunningCountPerKey: MAX_RUNNING_COUNT,
    maxWaitingCountPerKey: maxWaitingCount,
    createOverloadError: () =>
      new RateLimitError(`The limit of ${maxWaitingCount} waiting requests is reached.`, 1),
  });
  return (request, response, next) => {
    if (response.closed) return;
    const closed = new Promise<void>((resolve) => response.once('close', resolve));
    enqueueTask(getUserId(request), () => {
      if (!response.closed) next();
      return closed;
    }).catch(next);
  };
}

/** Uploads of audio and documents have limits of their own. */
function getJsonByteCount(request: Request): number {
  return request.is('json') ? Buffer.byteLength(JSON.stringify(request.body)) : 0;
}

const byteLimitersByRequest = new WeakMap<Request, RateLimiterMemory>();

/** A small request can store a large response under its Idempotency-Key, so that counts too. */
export async function countStoredResponse(request: Request, body: unknown): Promise<void> {
  const byteCount = Buffer.byteLength(JSON.stringify(body ?? null));
  await byteLimitersByRequest.get(request)?.penalty(getUserId(request), byteCount);
}

/** Counts in this process's memory, because a shared counter would add a query to every write. */
export function limitWriteRate({ config }: Dependencies): RequestHandler {
  const createLimiter = (maxPoints: number): RateLimiterMemory =>
    new RateLimiterMemory({
      points: maxPoints * config.rateLimitMultiplier,
      duration: WRITE_WINDOW_MIN * 60,
    });
  const countLimiter = createLimiter(MAX_WRITE_COUNT);
  const byteLimiter = createLimiter(MAX_WRITE_BYTES);
  const message = `The limit of ${countLimiter.points} writes or ${byteLimiter.points} bytes in ${WRITE_WINDOW_MIN} minutes is exceeded.`;
  return async (request, _response, next) => {
    if (request.method !== 'GET') {
      const key = getUserId(request);
      await consumePoints(countLimiter, { key, points: 1, message });
      await consumePoints(byteLimiter, { key, points: getJsonByteCount(request), message });
      byteLimitersByRequest.set(request, byteLimiter);
    }
    next();
  };
}
