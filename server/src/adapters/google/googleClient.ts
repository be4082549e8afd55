import type { calendar_v3 } from '@googleapis/calendar';

import { collectItems, iteratePages, type Pages, toRequestWindow } from '../calendar/paging.ts';
import { collectChanges, collectEvents, parseEventBody } from '../calendar/parsing.ts';
import { createResponseError, type ProviderResponse } from '../calendar/responses.ts';
import type { CalendarClient, ProviderCalendar, ProviderEvent } from '../calendar/types.ts';
import { getErrorReason, type GoogleSender, readGoogleBody } from './googleRequests.ts';
import {
  GOOGLE_EVENT_FIELDS,
  GOOGLE_EVENT_FORMAT,
  type GoogleEvent,
  isCancelled,
  parseGoogleCalendars,
  parseGoogleEvent,
  toGoogleBody,
  toGoogleEventId,
} from './googleResources.ts';

const CALENDAR_PAGE_SIZE = 250;

/** A request with a sync token must repeat the first request's parameters, less its bounds. */
const EVENT_LIST_PARAMETERS = {
  singleEvents: true,
  maxResults: 2500,
  fields: `kind,nextPageToken,nextSyncToken,items(${GOOGLE_EVENT_FIELDS})`,
};

const PRIVATE_FIELDS: GoogleEvent = {
  visibility: 'private',
  reminders: { useDefault: false, overrides: [] },
};

type PageBody<Item> = {
  kind?: string;
  items?: Item[];
  nextPageToken?: string;
  nextSyncToken?: string;
};

function iterateGooglePages<Item>(
  fetchPage: (pageToken: string | undefined) => Promise<ProviderResponse>,
): Pages<Item> {
  return iteratePages(async (pageToken) => {
    const body = readGoogleBody<PageBody<Item>>(await fetchPage(pageToken));
    // `kind` tells an empty page that omits `items` from a body that is no page at all.
    return {
      items: body?.items ?? (body?.kind ? [] : undefined),
      nextCursor: body?.nextPageToken,
      syncToken: body?.nextSyncToken,
    };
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
        api.calendarList.list(
          { maxResults: CALENDAR_PAGE_SIZE, showHidden: true, pageToken },
          options,
        ),
      ),
    );
    return parseGoogleCalendars(await collectItems(pages));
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

  function iterateEventPages(query: calendar_v3.Params$Resource$Events$List): Pages<GoogleEvent> {
    return iterateGooglePages((pageToken) =>
      sendRequest((api, options) =>
        api.events.list({ ...EVENT_LIST_PARAMETERS, ...query, pageToken }, options),
      ),
    );
  }

  const trackEvents: CalendarClient['trackEvents'] = (calendarId, range) => {
    const { start: timeMin, end: timeMax } = toRequestWindow(range);
    return collectEvents(iterateEventPages({ calendarId, timeMin, timeMax }), GOOGLE_EVENT_FORMAT);
  };

  return {
    listCalendars,
    getEvent,
    listEvents: trackEvents,
    trackEvents,

    listChanges: (calendarId, syncToken) =>
      collectChanges(iterateEventPages({ calendarId, syncToken }), GOOGLE_EVENT_FORMAT),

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
