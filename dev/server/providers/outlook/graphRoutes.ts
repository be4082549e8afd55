import type { Interval } from '@daylark/core';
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
  selectFields,
} from '../fakeHttp.ts';
import type { FakeProvider } from '../fakeProvider.ts';
import { CALENDAR_PAGE_SIZE, getPageNumber, selectPage } from '../paging.ts';
import type { FakeCalendar, FakeEvent } from '../types.ts';
import {
  getGraphEtag,
  isShared,
  MUTABLE_ID_PREFIX,
  parseEventFields,
  renderCalendar,
  renderChange,
  renderEvent,
} from './graphFormat.ts';
import { CALENDARS_SCOPE, PROFILE_SCOPE, SHARED_SCOPE } from './microsoftOAuth.ts';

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
  scopes: string[],
  calendarId = readText(request.params, 'calendarId'),
): FakeCalendar {
  const calendar = account.calendars.get(calendarId);
  if (!calendar) throw new FakeApiError(404, 'ErrorItemNotFound');
  const canWrite = isWritable(calendar) && (!isShared(calendar) || scopes.includes(SHARED_SCOPE));
  if (request.method !== 'GET' && !canWrite) throw new FakeApiError(403, 'ErrorAccessDenied');
  return calendar;
}

function requireEvent(account: FakeAccount, request: Request, scopes: string[]): FakeEvent {
  const eventId = readText(request.params, 'eventId').replace(MUTABLE_ID_PREFIX, '');
  const event = account.events.get(eventId);
  if (!event || (event.isDeleted && !account.findsDeletedEvents))
    throw new FakeApiError(404, 'ErrorItemNotFound');
  // An event of a shared calendar is in its owner's mailbox.
  const calendar = account.calendars.get(event.calendarId);
  if (calendar && isShared(calendar) && request.params.calendarId !== calendar.id)
    throw new FakeApiError(404, 'ErrorItemNotFound');
  requireCalendar(account, request, scopes, event.calendarId);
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

function parseRange(request: Request): Interval {
  return { start: parseBound(request, 'startDateTime'), end: parseBound(request, 'endDateTime') };
}

function getRequestUrl(request: Request): URL {
  return new URL(request.originalUrl, `${request.protocol}://${request.host}`);
}

function createPageResult(request: Request, value: object[], nextToken?: string): FakeResult {
  if (!nextToken) return { status: 200, body: { value } };
  const nextUrl = getRequestUrl(request);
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

const listEvents: ApiHandler = (account, request, scopes) => {
  const events = account.listEventsInRange(
    requireCalendar(account, request, scopes).id,
    parseRange(request),
  );
  const pageSize = Math.min(account.pageSize, Number(request.query.$top) || DEFAULT_PAGE_SIZE);
  const page = selectPage(events, request, pageSize);
  const selection = readText(request.query, '$select');
  const items = page.items.map((event) =>
    selectFields(renderEvent(event, request), selection && `@odata.etag,id,${selection}`),
  );
  return createPageResult(request, items, page.nextToken);
};

const listChanges: ApiHandler = (account, request, scopes) => {
  const { id, isUntracked } = requireCalendar(account, request, scopes);
  if (isUntracked || request.query.$select || request.query.$top)
    throw new FakeApiError(400, 'ErrorInvalidUrlQuery');
  const range = parseRange(request);
  const deltaToken = readText(request.query, '$deltatoken');
  const events = deltaToken
    ? account.listChangedEvents(id, deltaToken)
    : account.listEventsInRange(id, range);
  if (!events) throw new FakeApiError(410, 'SyncStateNotFound');
  const requestedSize = Number(/odata\.maxpagesize=(\d+)/.exec(request.get('Prefer') ?? '')?.[1]);
  const page = selectPage(
    events,
    request,
    Math.min(account.pageSize, requestedSize || DEFAULT_PAGE_SIZE),
  );
  const value = page.items.flatMap((event) => renderChange(account, event, range, request));
  const nextDeltaToken = account.createSyncToken(id, getPageNumber(request));
  if (page.nextToken) return createPageResult(request, value, page.nextToken);
  const deltaUrl = getRequestUrl(request);
  deltaUrl.searchParams.delete('$skiptoken');
  deltaUrl.searchParams.set('$deltatoken', nextDeltaToken);
  return { status: 200, body: { value, '@odata.deltaLink': deltaUrl.href } };
};

const getEvent: ApiHandler = (account, request, scopes) => ({
  status: 200,
  body: renderEvent(requireEvent(account, request, scopes), request),
});

const createEvent: ApiHandler = (account, request, scopes) => {
  const calendarId = requireCalendar(account, request, scopes).id;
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

const updateEvent: ApiHandler = (account, request, scopes) => {
  const event = requireEvent(account, request, scopes);
  const fields = parseEventFields(request.body as GraphEvent, event);
  return { status: 200, body: renderEvent(account.updateEvent(event.id, fields), request) };
};

const deleteEvent: ApiHandler = (account, request, scopes) => {
  account.deleteEvent(requireEvent(account, request, scopes).id);
  return { status: 204 };
};

export function createGraphRouter(provider: FakeProvider): Router {
  const createHandler = createHandlerFactory(provider, DIALECT);
  return Router()
    .use(json())
    .get('/me', createHandler('getProfile', getProfile))
    .get('/me/calendars', createHandler('listCalendars', listCalendars))
    .get('/me/calendars/:calendarId/calendarView', createHandler('listEvents', listEvents))
    .get('/me/calendars/:calendarId/calendarView/delta', createHandler('listEvents', listChanges))
    .post('/me/calendars/:calendarId/events', createHandler('createEvent', createEvent))
    .get('/me{/calendars/:calendarId}/events/:eventId', createHandler('getEvent', getEvent))
    .patch('/me{/calendars/:calendarId}/events/:eventId', createHandler('updateEvent', updateEvent))
    .delete(
      '/me{/calendars/:calendarId}/events/:eventId',
      createHandler('deleteEvent', deleteEvent),
    );
}
