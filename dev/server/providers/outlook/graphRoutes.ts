import type { GraphEvent } from '@daylark/server/src/adapters/outlook/graphResources.ts';
import { json, type Request, Router } from 'express';

import { isWritable } from '../calendarStore.ts';
import type { FakeAccount } from '../fakeAccount.ts';
import {
  type ApiDialect,
  type ApiHandler,
  createHandlerFactory,
  FakeApiError,
  type FakeResult,
  isEtagStale,
  readText,
} from '../fakeHttp.ts';
import type { FakeProvider } from '../fakeProvider.ts';
import { CALENDAR_PAGE_SIZE, selectPage } from '../paging.ts';
import type { FakeCalendar, FakeEvent } from '../types.ts';
import {
  getGraphEtag,
  MUTABLE_ID_PREFIX,
  parseEventFields,
  renderCalendar,
  renderEvent,
} from './graphFormat.ts';
import { CALENDARS_SCOPE, PROFILE_SCOPE } from './microsoftOAuth.ts';

const DEFAULT_PAGE_SIZE = 10;
const MAX_CONCURRENT_REQUESTS = 4;

const DIALECT: ApiDialect = {
  invalidTokenCode: 'InvalidAuthenticationToken',
  faultErrors: {
    rateLimit: [429, 'TooManyRequests'],
    userRateLimit: [429, 'ApplicationThrottled'],
    quotaExceeded: [429, 'TooManyRequests'],
    syncTokenExpired: [410, 'SyncStateNotFound'],
    unauthorized: [401, 'InvalidAuthenticationToken'],
    forbidden: [403, 'ErrorAccessDenied'],
  },
  renderError: ({ code, message, details }) => ({ error: { code, message, ...details } }),
  assertAllowed(account, operation, scopes) {
    const isProfileRequest = operation === 'getProfile';
    if (!scopes.includes(isProfileRequest ? PROFILE_SCOPE : CALENDARS_SCOPE)) {
      throw new FakeApiError(403, 'ErrorAccessDenied');
    }
    if (isProfileRequest) return;
    if (!account.hasMailbox) throw new FakeApiError(404, 'MailboxNotEnabledForRESTAPI');
    if (account.openRequestCount > MAX_CONCURRENT_REQUESTS) {
      throw new FakeApiError(429, 'ApplicationThrottled');
    }
  },
};

function requireCalendar(
  account: FakeAccount,
  request: Request,
  calendarId = readText(request.params, 'calendarId'),
): FakeCalendar {
  const calendar = account.calendars.get(calendarId);
  if (!calendar) throw new FakeApiError(404, 'ErrorItemNotFound');
  if (request.method !== 'GET' && !isWritable(calendar))
    throw new FakeApiError(403, 'ErrorAccessDenied');
  return calendar;
}

function requireEvent(account: FakeAccount, request: Request): FakeEvent {
  const eventId = readText(request.params, 'eventId').replace(MUTABLE_ID_PREFIX, '');
  const event = account.events.get(eventId);
  if (!event || event.isDeleted) throw new FakeApiError(404, 'ErrorItemNotFound');
  requireCalendar(account, request, event.calendarId);
  if (isEtagStale(request, getGraphEtag(event)))
    throw new FakeApiError(412, 'ErrorIrresolvableConflict');
  return event;
}

/** A bound without an offset is UTC. */
function parseBound(request: Request, name: string): number {
  const text = readText(request.query, name);
  const time = Date.parse(/(Z|[+-]\d\d:\d\d)$/.test(text) ? text : `${text}Z`);
  if (Number.isNaN(time)) throw new FakeApiError(400, 'ErrorInvalidParameter');
  return time;
}

function createPageResult(request: Request, value: object[], nextToken?: string): FakeResult {
  if (!nextToken) return { status: 200, body: { value } };
  const nextUrl = new URL(request.originalUrl, `${request.protocol}://${request.host}`);
  nextUrl.searchParams.set('$skiptoken', nextToken);
  return { status: 200, body: { value, '@odata.nextLink': nextUrl.href } };
}

/** `mail` is null for many personal accounts. */
const getProfile: ApiHandler = ({ id, email }) => ({
  status: 200,
  body: { id, mail: null, userPrincipalName: email },
});

const listCalendars: ApiHandler = (account, request) => {
  const page = selectPage([...account.calendars.values()], request, CALENDAR_PAGE_SIZE);
  const items = page.items.map((calendar) => renderCalendar(account, calendar));
  return createPageResult(request, items, page.nextToken);
};

const listEvents: ApiHandler = (account, request) => {
  const events = account.listEventsInRange(requireCalendar(account, request).id, {
    start: parseBound(request, 'startDateTime'),
    end: parseBound(request, 'endDateTime'),
  });
  const pageSize = Math.min(account.pageSize, Number(request.query.$top) || DEFAULT_PAGE_SIZE);
  const page = selectPage(events, request, pageSize);
  const items = page.items.map((event) => renderEvent(event, request));
  return createPageResult(request, items, page.nextToken);
};

const getEvent: ApiHandler = (account, request) => ({
  status: 200,
  body: renderEvent(requireEvent(account, request), request),
});

const createEvent: ApiHandler = (account, request) => {
  const calendarId = requireCalendar(account, request).id;
  const body = request.body as GraphEvent;
  const fields = parseEventFields(body);
  const transaction = body.transactionId
    ? { id: body.transactionId, body: JSON.stringify(body) }
    : null;
  const existingEvent =
    transaction &&
    [...account.events.values()].find((event) => event.transaction?.id === transaction.id);
  if (
    existingEvent &&
    (existingEvent.isDeleted || existingEvent.transaction?.body !== transaction.body)
  ) {
    throw new FakeApiError(400, 'ErrorDuplicateTransactionId', {
      '@event.existingEventId': existingEvent.id,
    });
  }
  const event = existingEvent ?? account.addEvent({ ...fields, calendarId, transaction });
  return { status: 201, body: renderEvent(event, request) };
};

const updateEvent: ApiHandler = (account, request) => {
  const event = requireEvent(account, request);
  const fields = parseEventFields(request.body as GraphEvent, event);
  return { status: 200, body: renderEvent(account.updateEvent(event.id, fields), request) };
};

const deleteEvent: ApiHandler = (account, request) => {
  account.deleteEvent(requireEvent(account, request).id);
  return { status: 204 };
};

export function createGraphRouter(provider: FakeProvider): Router {
  const createHandler = createHandlerFactory(provider, DIALECT);
  return Router()
    .use(json())
    .get('/me', createHandler('getProfile', getProfile))
    .get('/me/calendars', createHandler('listCalendars', listCalendars))
    .get('/me/calendars/:calendarId/calendarView', createHandler('listEvents', listEvents))
    .post('/me/calendars/:calendarId/events', createHandler('createEvent', createEvent))
    .get('/me/events/:eventId', createHandler('getEvent', getEvent))
    .patch('/me/events/:eventId', createHandler('updateEvent', updateEvent))
    .delete('/me/events/:eventId', createHandler('deleteEvent', deleteEvent));
}
