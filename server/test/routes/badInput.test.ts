import { afterAll, expect, test } from 'vitest';

import { createLogger } from '../../src/logger.ts';
import { createRouteServer } from './createRouteServer.ts';
import { applyMutation, generateMutations } from './mutations.ts';
import { createRouteAccount, sendRouteRequest } from './routeAccount.ts';
import { ROUTE_REQUESTS } from './routeRequests.ts';

const SEED = 20270511;
const VALUES_PER_FIELD = 4;

/** A success on these routes uses up the session, record or slot that the next request needs. */
const SINGLE_USE_ROUTE_PATTERN = /^DELETE|\/(accept|approve|blocks|bookings|complete|confirm)$/;

const errorLines: string[] = [];
const server = await createRouteServer({
  logger: createLogger('error', { write: (line) => errorLines.push(line) }),
});
afterAll(server.stop);

// The log also shows a value that only PostgreSQL refused, and an accepted one that fails a job.
test.each(Object.keys(ROUTE_REQUESTS).map((route, index) => [route, SEED + index * 100]))(
  '%s answers generated bad input without a 5xx or a logged error',
  async (route, seed) => {
    const template = ROUTE_REQUESTS[route];
    const failures = [];
    let account;

    for (const mutation of generateMutations(template, { seed, numRuns: VALUES_PER_FIELD })) {
      account ??= await createRouteAccount(server);
      const request = applyMutation(await account.resolvePlaceholders(template), mutation);
      const { status } = await sendRouteRequest(account.client, route, request);
      if (status >= 500 || errorLines.length > 0)
        failures.push({ mutation: JSON.stringify(mutation), status, errors: errorLines.splice(0) });
      if (status < 400 && SINGLE_USE_ROUTE_PATTERN.test(route)) account = undefined;
    }
    await server.waitForJobs();

    expect([...failures, ...errorLines.splice(0)]).toEqual([]);
  },
  180_000,
);
