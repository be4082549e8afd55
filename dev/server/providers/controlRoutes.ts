import {
  booleanSchema,
  colorSchema,
  createEnumSchema,
  createIntegerSchema,
  createObjectSchema,
  createStringSchema,
  dateOrInstantSchema,
  DomainError,
  emailSchema,
  isDateOnly,
  parseInput,
  timeZoneSchema,
} from '@daylark/core';
import type { Database } from '@daylark/server/src/db/database.ts';
import { type Request, Router } from 'express';

import type { FakeAccount } from './fakeAccount.ts';
import { readText } from './fakeHttp.ts';
import type { CalendarFakes } from './fakeProvider.ts';
import {
  type AccountSummary,
  CALENDAR_ROLES,
  FAULT_TYPES,
  INVITATION_RESPONSES,
  OPERATIONS,
  SEED_NAMES,
  SHOW_AS_VALUES,
} from './types.ts';
import { listExternalAccountIds } from './userLookups.ts';

const ACCOUNT_PATH = '/dev/providers/:provider/accounts/:email';
const UPCOMING_EVENT_COUNT = 4;

const pathSchema = createObjectSchema({
  provider: createEnumSchema(['google', 'outlook'] as const).required(),
  email: emailSchema,
});

const accountSchema = createObjectSchema({
  seed: createEnumSchema(SEED_NAMES),
  timeZone: timeZoneSchema,
});

const faultSchema = createObjectSchema({
  type: createEnumSchema(FAULT_TYPES).required(),
  operation: createEnumSchema(OPERATIONS),
  pageNumber: createIntegerSchema({ min: 1, max: 10_000 }),
  count: createIntegerSchema({ min: 1, max: 10_000 }),
  retryAfterSec: createIntegerSchema({ min: 0, max: 86_400 }),
});

const calendarSchema = createObjectSchema({
  name: createStringSchema().required(),
  role: createEnumSchema(CALENDAR_ROLES),
  color: colorSchema,
});

const eventSchema = createObjectSchema({
  calendarId: createStringSchema(),
  title: createStringSchema(),
  start: dateOrInstantSchema.required(),
  end: dateOrInstantSchema.required(),
  location: createStringSchema().nullable(),
  showAs: createEnumSchema(SHOW_AS_VALUES),
  response: createEnumSchema(INVITATION_RESPONSES),
  hasAttendees: booleanSchema,
  isCancelled: booleanSchema,
  isMalformed: booleanSchema,
  seriesId: createStringSchema(),
});

/** The routes through which the dev panel and browser tests act at a fake provider. */
export function createProviderControlRouter(database: Database, fakes: CalendarFakes): Router {
  const router = Router();

  function getAccount(request: Request): FakeAccount {
    const { provider, email } = parseInput(pathSchema, { ...request.params });
    return fakes[provider].getAccount(email);
  }

  function getEventId(request: Request): string {
    const eventId = readText(request.params, 'eventId');
    if (getAccount(request).events.has(eventId)) return eventId;
    throw new DomainError('not_found', `Event ${eventId} does not exist.`);
  }

  function summarizeAccount(account: FakeAccount): AccountSummary {
    const { provider, email, hasGrant, faults } = account;
    const now = fakes[provider].clock.now();
    const upcomingEvents = account
      .listEvents()
      .filter(
        (event) => !event.isCancelled && !isDateOnly(event.end) && Date.parse(event.end) > now,
      )
      .sort((first, second) => Date.parse(first.start) - Date.parse(second.start))
      .slice(0, UPCOMING_EVENT_COUNT);
    return {
      provider,
      email,
      hasGrant,
      faultTypes: faults.map(({ type }) => type),
      upcomingEvents,
    };
  }

  router.get('/dev/providers/accounts', async ({ query }, response) => {
    const connectedIds =
      'userId' in query ? await listExternalAccountIds(database, readText(query, 'userId')) : null;
    const accounts = Object.values(fakes).flatMap((fake) => fake.listAccounts());
    response.json(
      accounts.filter(({ id }) => connectedIds?.includes(id) ?? true).map(summarizeAccount),
    );
  });

  router.put(ACCOUNT_PATH, (request, response) => {
    const { provider, email } = parseInput(pathSchema, { ...request.params });
    const options = parseInput(accountSchema, request.body);
    response.json(summarizeAccount(fakes[provider].createAccount({ ...options, email })));
  });

  router.post(`${ACCOUNT_PATH}/revocations`, (request, response) => {
    getAccount(request).revokeGrant();
    response.json({});
  });

  router.post(`${ACCOUNT_PATH}/faults`, (request, response) => {
    getAccount(request).addFault(parseInput(faultSchema, request.body));
    response.json({});
  });

  router.delete(`${ACCOUNT_PATH}/faults`, (request, response) => {
    getAccount(request).clearFaults();
    response.json({});
  });

  router.post(`${ACCOUNT_PATH}/calendars`, (request, response) => {
    response.json(getAccount(request).addCalendar(parseInput(calendarSchema, request.body)));
  });

  router.get(`${ACCOUNT_PATH}/events`, (request, response) => {
    response.json(getAccount(request).listEvents());
  });

  router.post(`${ACCOUNT_PATH}/events`, (request, response) => {
    response.json(getAccount(request).addEvent(parseInput(eventSchema, request.body)));
  });

  router.patch(`${ACCOUNT_PATH}/events/:eventId`, (request, response) => {
    const fields = parseInput(eventSchema.partial(), request.body);
    response.json(getAccount(request).updateEvent(getEventId(request), fields));
  });

  router.delete(`${ACCOUNT_PATH}/events/:eventId`, (request, response) => {
    response.json(getAccount(request).deleteEvent(getEventId(request)));
  });

  return router;
}
