import { DomainError } from '@daylark/core';
import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { Dependencies } from '../dependencies.ts';
import { hashText } from '../secrets.ts';
import { rateLimits } from './tables.ts';

export type RateLimit = { name: string; maxRequests: number; windowMin: number };

/** Counts a request for `key` (an IP address, e-mail address or user id), or throws past the limit. */
export type RateLimiter = (key: string | undefined) => Promise<void>;

export class RateLimitError extends DomainError {
  readonly retryAfterSec: number;

  constructor(message: string, retryAfterSec: number) {
    super('rate_limited', message);
    this.retryAfterSec = retryAfterSec;
  }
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
  return async (key = '') => {
    await limiter.consume(hashText(key)).catch((rejection: unknown) => {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      throw new RateLimitError(
        `The ${name} limit of ${points} requests in ${windowMin} minutes is exceeded.`,
        Math.ceil(rejection.msBeforeNext / 1000),
      );
    });
  };
}
