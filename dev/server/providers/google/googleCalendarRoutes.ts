import type { GoogleEvent } from '@daylark/server/src/adapters/google/googleResources.ts';
import { json, type Request, Router } from 'express';

import { isWritable } from '../calendarStore.ts';
import type { FakeAccount } from '../fakeAccount.ts';
import {
  type ApiDialect,
  type ApiHandler,
  createHandlerFactory,
  FakeApiError,
  isEtagStale,
  readText,
  selectFields,
} from '../fakeHttp.ts';
import type { FakeProvider } from '../fakeProvider.ts';
import { CALENDAR_PAGE_SIZE, getPageNumber, selectPage } from '../paging.ts';
import type { FakeCalendar, FakeEvent } from '../types.ts';
import {
  getGoogleEtag,
  parseEventFields,
  parseOffsetTime,
  renderCalendar,
  renderEvent,
} from './googleFormat.ts';
import { CALENDAR_LIST_SCOPE, EVENTS_SCOPE } from './googleOAuth.ts';

const DEFAULT_PAGE_SIZE = 250;
const CLIENT_ID_PATTERN = /^[a-v\d]{5,1024}$/;

const DIALECT: ApiDialect = {
  invalidTokenCode: 'authError',
  faultErrors: {
    rateLimit: [429, 'rateLimitExceeded'],
    userRateLimit: [403, 'userRateLimitExceeded'],
    quotaExceeded: [403, 'quotaExceeded'],
    syncTokenExpired: [410, 'fullSyncRequired'],
    unauthorized: [401, 'authError'],
    forbidden: [403, 'requiredAccessLevel'],
  },
  renderError: ({ status, code, message }) => ({
    error: { code: status, message, errors: [{ domain: 'global', reason: code, message }] },
  }),
  assertAllowed(_account, operation, scopes) {
    const requiredScope = operation === 'listCalendars' ? CALENDAR_LIST_SCOPE : EVENTS_SCOPE;
    if (!scopes.includes(requiredScope)) throw new FakeApiError(403, 'insufficientPermissions');
  },
};

function requireCalendar(account: FakeAccount, { method, params }: Request): FakeCalendar {
  const calendar = account.calendars.get(readText(params, 'calendarId'));
  if (!calendar) throw new FakeApiError(404, 'notFound');
  if (method !== 'GET' && !isWritable(calendar)) throw new FakeApiError(403, 'requiredAccessLevel');
  return calendar;
}

function requireEvent(account: FakeAccount, request: Request): FakeEvent {
  const calendar = requireCalendar(account, request);
  const event = account.events.get(readText(request.params, 'eventId'));
  if (event?.calendarId !== calendar.id) throw new FakeApiError(404, 'notFound');
  if (request.method !== 'GET' && event.isDeleted) throw new FakeApiError(410, 'deleted');
  if (isEtagStale(request, getGoogleEtag(event))) throw new FakeApiError(412, 'conditionNotMet');
  return event;
}

/** Replaces the occurrences of each series with one event that has the series' id. */
function collapseSeries(events: FakeEvent[]): FakeEvent[] {
  const eventsById = new Map<string, FakeEvent>();
  for (const event of events) {
    const id = event.seriesId ?? event.id;
    if (!eventsById.has(id)) eventsById.set(id, { ...event, id, seriesId: null });
  }
  return [...eventsById.values()];
}

const listCalendars: ApiHandler = (account, request) => {
  const calendars = [...account.calendars.values()].filter(
    ({ isHidden }) => !isHidden || request.query.showHidden === 'true',
  );
  const page = selectPage(calendars, request, CALENDAR_PAGE_SIZE);
  const items = page.items.map((calendar) => renderCalendar(account, calendar));
  return {
    status: 200,
    body: { kind: 'calendar#calendarList', items, nextPageToken: page.nextToken },
  };
};

/** Changes include deletions, and are not limited to the first request's bounds. */
function selectEvents(
  account: FakeAccount,
  calendarId: string,
  query: Request['query'],
): FakeEvent[] {
  if (query.syncToken) {
    if (query.timeMin || query.timeMax) throw new FakeApiError(400, 'invalid');
    const changes = account.listChangedEvents(calendarId, readText(query, 'syncToken'));
    if (!changes) throw new FakeApiError(410, 'fullSyncRequired');
    return changes;
  }
  const start = query.timeMin ? parseOffsetTime(readText(query, 'timeMin')) : -Infinity;
  const end = query.timeMax ? parseOffsetTime(readText(query, 'timeMax')) : Infinity;
  if (end <= start) throw new FakeApiError(400, 'timeRangeEmpty');
  return account.listEventsInRange(calendarId, { start, end });
}

const listEvents: ApiHandler = (account, request) => {
  const { query } = request;
  const calendar = requireCalendar(account, request);
  const occurrences = selectEvents(account, calendar.id, query);
  const events = query.singleEvents === 'true' ? occurrences : collapseSeries(occurrences);
  const pageSize = Math.min(account.pageSize, Number(query.maxResults) || DEFAULT_PAGE_SIZE);
  const page = selectPage(events, request, pageSize);
  const [, pageFields, eventFields] = /^(.*items)\((.*)\)$/.exec(readText(query, 'fields')) ?? [];
  // Google's default order is unspecified.
  const items = page.items
    .filter((event) => Boolean(query.syncToken) || !event.isCancelled)
    .reverse()
    .map((event) => selectFields(renderEvent(account, event), eventFields));
  const syncToken = account.createSyncToken(calendar.id, getPageNumber(request));
  const body = {
    kind: 'calendar#events',
    timeZone: account.timeZone,
    accessRole: calendar.role,
    items: items.length > 0 ? items : undefined,
    nextPageToken: page.nextToken,
    nextSyncToken: page.nextToken ? undefined : syncToken,
  };
  return { status: 200, body: selectFields(body, pageFields) };
};

const getEvent: ApiHandler = (account, request) => ({
  status: 200,
  body: renderEvent(account, requireEvent(account, request)),
});

const createEvent: ApiHandler = (account, request) => {
  const calendarId = requireCalendar(account, request).id;
  const body = request.body as GoogleEvent;
  const id = body.id ?? undefined;
  if (id !== undefined && !CLIENT_ID_PATTERN.test(id)) throw new FakeApiError(400, 'invalid');
  if (id !== undefined && account.events.has(id)) throw new FakeApiError(409, 'duplicate');
  const event = account.addEvent({ ...parseEventFields(body), id, calendarId });
  return { status: 200, body: renderEvent(account, event) };
};

const updateEvent: ApiHandler = (account, request) => {
  const event = requireEvent(account, request);
  if (event.response) throw new FakeApiError(403, 'forbiddenForNonOrganizer');
  const fields = parseEventFields((request.body ?? {}) as GoogleEvent, event);
  return { status: 200, body: renderEvent(account, account.updateEvent(event.id, fields)) };
};

const deleteEvent: ApiHandler = (account, request) => {
  account.deleteEvent(requireEvent(account, request).id);
  return { status: 204 };
};

export function createGoogleCalendarRouter(provider: FakeProvider): Router {
  const createHandler = createHandlerFactory(provider, DIALECT);
  const eventsPath = '/calendars/:calendarId/events';
  return Router()
    .use(json())
    .get('/users/me/calendarList', createHandler('listCalendars', listCalendars))
    .get(eventsPath, createHandler('listEvents', listEvents))
    .post(eventsPath, createHandler('createEvent', createEvent))
    .get(`${eventsPath}/:eventId`, createHandler('getEvent', getEvent))
    .patch(`${eventsPath}/:eventId`, createHandler('updateEvent', updateEvent))
    .delete(`${eventsPath}/:eventId`, createHandler('deleteEvent', deleteEvent));
}
