import { DomainError } from '@daylark/core';
import { getTableName } from 'drizzle-orm';
import {
  type RateLimiterAbstract,
  RateLimiterPostgres,
  RateLimiterRes,
} from 'rate-limiter-flexible';

import type { Dependencies } from '../dependencies.ts';
import { hashText } from '../secrets.ts';
import { rateLimits } from './tables.ts';

export type RateLimit = { name: string; maxRequests: number; windowMin: number };

/** Counts a request for `key`, or throws past the limit. `refundRequest` reverts the count. */
export type RateLimiter = (key: string) => Promise<{ refundRequest: () => Promise<unknown> }>;

export class RateLimitError extends DomainError {
  readonly retryAfterSec: number;

  constructor(message: string, retryAfterSec: number) {
    super('rate_limited', message);
    this.retryAfterSec = retryAfterSec;
  }
}

/** Throws a RateLimitError with `message` when `key` has too few points left. */
export async function consumePoints(
  limiter: RateLimiterAbstract,
  { key, points, message }: { key: string; points: number; message: string },
): Promise<void> {
  await limiter.consume(key, points).catch((rejection: unknown) => {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    throw new RateLimitError(message, Math.ceil(rejection.msBeforeNext / 1000));
  });
}

/** The limiter queries the pool, so call it outside `runUserTransaction`. */
export function createRateLimiter(
  { config, database }: Dependencies,
  { name, maxRequests, windowMin }: RateLimit,
): RateLimiter {
  const points = maxRequests * config.rateLimitMultiplier;
  const limiter = new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points,
    duration: windowMin * 60,
  });
  const message = `The ${name} limit of ${points} requests in ${windowMin} minutes is exceeded.`;
  return async (text) => {
    const key = hashText(text);
    const refundRequest = (): Promise<unknown> => limiter.reward(key);
    await consumePoints(limiter, { key, points: 1, message }).catch(async (error: unknown) => {
      // Refused requests would otherwise use up the points that others refund.
      if (error instanceof RateLimitError) await refundRequest();
      throw error;
    });
    return { refundRequest };
  };
}
