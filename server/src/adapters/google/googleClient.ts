import type { calendar_v3 } from '@googleapis/calendar';

import { collectItems, iteratePages, toRequestWindow } from '../calendar/paging.ts';
import { collectEvents, parseEventBody } from '../calendar/parsing.ts';
import { createResponseError, type ProviderResponse } from '../calendar/responses.ts';
import type { CalendarClient, ProviderCalendar, ProviderEvent } from '../calendar/types.ts';
import { getErrorReason, type GoogleSender, readGoogleBody } from './googleRequests.ts';
import {
  type GoogleEvent,
  isCancelled,
  parseGoogleCalendar,
  parseGoogleEvent,
  toGoogleBody,
  toGoogleEventId,
} from './googleResources.ts';

const CALENDAR_PAGE_SIZE = 250;
const EVENT_PAGE_SIZE = 2500;

const PRIVATE_FIELDS: GoogleEvent = {
  visibility: 'private',
  reminders: { useDefault: false, overrides: [] },
};

type PageBody<Item> = { kind?: string; items?: Item[]; nextPageToken?: string };

function iterateGooglePages<Item>(
  fetchPage: (pageToken: string | undefined) => Promise<ProviderResponse>,
): AsyncGenerator<Item[]> {
  return iteratePages(async (pageToken) => {
    const body = readGoogleBody<PageBody<Item>>(await fetchPage(pageToken));
    // `kind` tells an empty page that omits `items` from a body that is no page at all.
    return { items: body?.items ?? (body?.kind ? [] : undefined), nextCursor: body?.nextPageToken };
  });
}

function readEvent(response: ProviderResponse): ProviderEvent {
  return parseEventBody(readGoogleBody(response), parseGoogleEvent);
}

function isDeletedResponse(response: ProviderResponse): boolean {
  return getErrorReason(response) === 'deleted' || isCancelled(response.body as GoogleEvent);
}

export function createGoogleClient(sendRequest: GoogleSender): CalendarClient {
  async function listCalendars(): Promise<ProviderCalendar[]> {
    const pages = iterateGooglePages<calendar_v3.Schema$CalendarListEntry>((pageToken) =>
      sendRequest((api, options) =>
        api.calendarList.list({ maxResults: CALENDAR_PAGE_SIZE, pageToken }, options),
      ),
    );
    return (await collectItems(pages)).flatMap((entry) => parseGoogleCalendar(entry) ?? []);
  }

  async function hasCalendar(calendarId: string): Promise<boolean> {
    return (await listCalendars()).some(({ externalId }) => externalId === calendarId);
  }

  async function getEvent(calendarId: string, eventId: string): Promise<ProviderEvent | null> {
    const response = await sendRequest((api, options) =>
      api.events.get({ calendarId, eventId }, options),
    );
    if (isDeletedResponse(response)) return null;
    // A 404 also means lost access to the calendar, which is not a deletion.
    if (response.status === 404 && (await hasCalendar(calendarId))) return null;
    return readEvent(response);
  }

  return {
    listCalendars,
    getEvent,

    listEvents(calendarId, range) {
      const { start: timeMin, end: timeMax } = toRequestWindow(range);
      const query = { calendarId, timeMin, timeMax, singleEvents: true };
      const pages = iterateGooglePages<GoogleEvent>((pageToken) =>
        sendRequest((api, options) =>
          api.events.list({ ...query, maxResults: EVENT_PAGE_SIZE, pageToken }, options),
        ),
      );
      return collectEvents(pages, parseGoogleEvent, isCancelled);
    },

    async createEvent(calendarId, fields, { idempotencyKey, isPrivate }) {
      const requestBody = {
        ...toGoogleBody(fields),
        ...(isPrivate && PRIVATE_FIELDS),
        id: toGoogleEventId(idempotencyKey),
      };
      const response = await sendRequest((api, options) =>
        api.events.insert({ calendarId, requestBody }, options),
      );
      return getErrorReason(response) === 'duplicate'
        ? getEvent(calendarId, requestBody.id)
        : readEvent(response);
    },

    async updateEvent(
      calendarId,
      { externalId, etag, hasAttendees },
      changedFields,
      { isPrivate },
    ) {
      const parameters = {
        calendarId,
        eventId: externalId,
        sendUpdates: hasAttendees ? 'all' : undefined,
        requestBody: { ...toGoogleBody(changedFields), ...(isPrivate && PRIVATE_FIELDS) },
      };
      const response = await sendRequest((api, { headers, signal }) =>
        api.events.patch(parameters, { headers: { ...headers, 'If-Match': etag }, signal }),
      );
      if (isDeletedResponse(response)) throw createResponseError(response, 'deleted', 'notFound');
      return readEvent(response);
    },

    async deleteEvent(calendarId, eventId) {
      const response = await sendRequest((api, options) =>
        api.events.delete({ calendarId, eventId, sendUpdates: 'all' }, options),
      );
      if (response.status !== 404 && !isDeletedResponse(response)) readGoogleBody(response);
    },
  };
}
