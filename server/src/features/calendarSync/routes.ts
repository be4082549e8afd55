import {
  createEnumSchema,
  createObjectSchema,
  createTextSchema,
  DAY_MS,
  DomainError,
  idSchema,
  instantSchema,
  parseInput,
  toInterval,
} from '@daylark/core';
import { type Request, Router } from 'express';

import { runUserTransaction } from '../../db/runUserTransaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getUserId } from '../../http/authentication.ts';
import { getIdParam } from '../../http/params.ts';
import { createRateLimiter } from '../../http/rateLimiter.ts';
import { bindAppLink } from '../auth/bindAppLink.ts';
import { getAccount } from '../calendars/accounts.ts';
import { countUndeliveredEvents } from '../calendars/writeQueue.ts';
import { CALLBACK_PATH, receiveCallback, startAuthorization } from './authorizations.ts';
import { connectAccount } from './connectAccount.ts';
import { disconnectAccount } from './grants.ts';
import { listBusyEvents } from './listBusyEvents.ts';
import { recordUse } from './pollTimes.ts';
import { refreshStaleAccounts, waitForPolls } from './syncSchedule.ts';
import { OAUTH_PROVIDERS } from './tables.ts';

const AUTHORIZATION_LIMIT = { name: 'calendarAuthorizations', maxRequests: 20, windowMin: 15 };
const SYNC_LIMIT = { name: 'calendarSyncs', maxRequests: 30, windowMin: 5 };
const LISTING_LIMIT = { name: 'busyListings', maxRequests: 300, windowMin: 5 };

/** How long a request waits for its polls, which continue afterwards. */
const POLL_TIMEOUT_MS = 6000;
const MAX_CODE_LENGTH = 100;
const MAX_LISTING_DAYS = 400;

const authorizationSchema = createObjectSchema({
  provider: createEnumSchema(OAUTH_PROVIDERS).required('Choose a provider.'),
  accountId: idSchema.nullable(),
});

const connectionSchema = createObjectSchema({
  code: createTextSchema(MAX_CODE_LENGTH).required('This can’t be empty.'),
});

const rangeSchema = createObjectSchema({
  start: instantSchema.required(),
  end: instantSchema.required(),
});

const syncSchema = createObjectSchema({ accountId: idSchema });

function getQueryText({ query }: Request, name: string): string | undefined {
  const value = query[name];
  return typeof value === 'string' ? value : undefined;
}

export function createCallbackRouter(dependencies: Dependencies): Router {
  return Router().get(CALLBACK_PATH, async (request, response) => {
    const result = await receiveCallback(dependencies, {
      state: getQueryText(request, 'state'),
      code: getQueryText(request, 'code'),
      error: getQueryText(request, 'error'),
    });
    const query = new URLSearchParams(result).toString();
    const { config } = dependencies;
    const path = `calendar-connected?${query}`;
    response.redirect(303, bindAppLink(config, request, path) ?? config.appUrl + path);
  });
}

export function createCalendarSyncRouter(dependencies: Dependencies): Router {
  const router = Router();
  const limitAuthorizations = createRateLimiter(dependencies, AUTHORIZATION_LIMIT);
  const limitSyncs = createRateLimiter(dependencies, SYNC_LIMIT);
  const limitListings = createRateLimiter(dependencies, LISTING_LIMIT);

  router.get('/v1/calendar-providers', (_request, response) => {
    response.json({
      providers: OAUTH_PROVIDERS.filter((name) => dependencies.calendarProviders[name]),
    });
  });

  router.post('/v1/calendar-authorizations', async (request, response) => {
    const userId = getUserId(request);
    const input = parseInput(authorizationSchema, request.body);
    await limitAuthorizations(userId);
    response.status(201).json({ url: await startAuthorization(dependencies, userId, input) });
  });

  router.post('/v1/calendar-accounts', async (request, response) => {
    const userId = getUserId(request);
    const { code } = parseInput(connectionSchema, request.body);
    const accountId = await connectAccount(dependencies, userId, code);
    await waitForPolls(dependencies, [accountId], POLL_TIMEOUT_MS);
    const account = await runUserTransaction(dependencies, userId, (tx) =>
      getAccount(tx, accountId),
    );
    response.status(201).json(account);
  });

  router.get('/v1/calendar-accounts/:id/undelivered-events', async (request, response) => {
    const count = await runUserTransaction(dependencies, getUserId(request), async (tx) => {
      const account = await getAccount(tx, getIdParam(request));
      return countUndeliveredEvents(tx, account.id);
    });
    response.json({ count });
  });

  router.get('/v1/calendar-accounts/:id/busy-events', async (request, response) => {
    const userId = getUserId(request);
    const accountId = getIdParam(request);
    const range = toInterval(parseInput(rangeSchema, request.query));
    if (range.end <= range.start || range.end - range.start > MAX_LISTING_DAYS * DAY_MS) {
      const message = `end: expected an instant within ${MAX_LISTING_DAYS} days after start.`;
      throw new DomainError('invalid_input', message, 'end');
    }
    await limitListings(userId);
    response.json({ events: await listBusyEvents(dependencies, { userId, accountId, range }) });
  });

  router.delete('/v1/calendar-accounts/:id', async (request, response) => {
    await disconnectAccount(dependencies, getUserId(request), getIdParam(request));
    response.status(204).end();
  });

  router.post('/v1/calendar-syncs', async (request, response) => {
    const userId = getUserId(request);
    const { accountId } = parseInput(syncSchema, request.body ?? {});
    await limitSyncs(userId);
    await recordUse(dependencies.database, userId, dependencies.clock.now());
    const options = { accountId, maxAgeMs: 0, timeoutMs: POLL_TIMEOUT_MS };
    response.json({ isFinished: await refreshStaleAccounts(dependencies, userId, options) });
  });

  return router;
}
