import { type EventFields } from '@daylark/core';
import type { Calendar } from '@microsoft/microsoft-graph-types';

import { collectItems, iteratePages, toRequestWindow } from '../calendar/paging.ts';
import { collectEvents, parseEventBody } from '../calendar/parsing.ts';
import { ProviderError } from '../calendar/providerError.ts';
import type { RequestSender } from '../calendar/requestSender.ts';
import { createInvalidBodyError, type ProviderResponse } from '../calendar/responses.ts';
import type { CalendarClient, ProviderEvent, WriteOptions } from '../calendar/types.ts';
import {
  createGraphRequest,
  getGraphError,
  isItemMissing,
  readGraphBody,
} from './graphRequests.ts';
import {
  type GraphEvent,
  parseGraphCalendars,
  parseGraphEvent,
  toGraphBody,
} from './graphResources.ts';

/** Graph allows 1000, but each event carries its whole description. */
const PAGE_SIZE = 250;

const PRIVATE_FIELDS: GraphEvent = { sensitivity: 'private', isReminderOn: false };

type PageBody<Item> = { value?: Item[]; '@odata.nextLink'?: string };

type EventWrite = WriteOptions & {
  method: 'POST' | 'PATCH';
  url: string;
  fields: Partial<EventFields>;
  etag?: string;
  transactionId?: string;
};

function readEvent(response: ProviderResponse): ProviderEvent {
  return parseEventBody(readGraphBody(response), parseGraphEvent);
}

function getExistingEventId(response: ProviderResponse): string | undefined {
  return getGraphError(response)['@event.existingEventId'];
}

/** Graph validates `start`, `end` and `isAllDay` together, so a change to one sends all three. */
function completeTimeFields(
  currentEvent: ProviderEvent,
  changedFields: Partial<EventFields>,
): Partial<EventFields> {
  if ((changedFields.start ?? changedFields.end ?? changedFields.allDay) === undefined) {
    return changedFields;
  }
  const { start, end, allDay } = currentEvent;
  return { start, end, allDay, ...changedFields };
}

export function createOutlookClient(apiUrl: string, sendRequest: RequestSender): CalendarClient {
  const getCalendarUrl = (id: string): string => `${apiUrl}/me/calendars/${encodeURIComponent(id)}`;
  const getEventUrl = (id: string): string => `${apiUrl}/me/events/${encodeURIComponent(id)}`;

  function iterateGraphPages<Item>(firstUrl: string): AsyncGenerator<Item[]> {
    return iteratePages(async (url = firstUrl) => {
      // The access token must not follow a link to another origin.
      if (!URL.canParse(url) || new URL(url).origin !== new URL(apiUrl).origin) {
        throw createInvalidBodyError('a page with a same-origin @odata.nextLink');
      }
      const body = readGraphBody<PageBody<Item>>(await sendRequest(createGraphRequest(url)));
      return { items: body?.value, nextCursor: body?.['@odata.nextLink'] };
    });
  }

  async function writeEvent(write: EventWrite): Promise<ProviderResponse> {
    const { method, url, fields, timeZone, etag, transactionId, isPrivate } = write;
    const body = {
      ...toGraphBody(fields, timeZone),
      ...(isPrivate && PRIVATE_FIELDS),
      transactionId,
    };
    const response = await sendRequest(createGraphRequest(url, { method, body, etag }));
    // Graph accepts only some IANA zone names.
    const isZoneRefused =
      response.status === 400 &&
      fields.allDay &&
      timeZone !== 'UTC' &&
      !getExistingEventId(response);
    return isZoneRefused ? writeEvent({ ...write, timeZone: 'UTC' }) : response;
  }

  return {
    async listCalendars() {
      const pages = iterateGraphPages<Calendar>(`${apiUrl}/me/calendars?$top=${PAGE_SIZE}`);
      const calendars = await collectItems(pages).catch((error: unknown) => {
        // A tenant's policy can refuse the whole account.
        const isRefused = error instanceof ProviderError && error.kind === 'rejected';
        throw isRefused ? new ProviderError('accountError', error.message) : error;
      });
      return parseGraphCalendars(calendars);
    },

    listEvents(calendarId, range) {
      const { start, end } = toRequestWindow(range);
      const query = `startDateTime=${start}&endDateTime=${end}&$top=${PAGE_SIZE}`;
      const url = `${getCalendarUrl(calendarId)}/calendarView?${query}`;
      return collectEvents(iterateGraphPages<GraphEvent>(url), parseGraphEvent);
    },

    async getEvent(_calendarId, externalId) {
      const response = await sendRequest(createGraphRequest(getEventUrl(externalId)));
      return isItemMissing(response) ? null : readEvent(response);
    },

    async createEvent(calendarId, fields, { idempotencyKey, ...options }) {
      const response = await writeEvent({
        method: 'POST',
        url: `${getCalendarUrl(calendarId)}/events`,
        fields,
        ...options,
        transactionId: idempotencyKey,
      });
      const existingId = getExistingEventId(response);
      if (!existingId) return readEvent(response);
      const url = getEventUrl(existingId);
      const patchResponse = await writeEvent({ method: 'PATCH', url, fields, ...options });
      return isItemMissing(patchResponse) ? null : readEvent(patchResponse);
    },

    async updateEvent(_calendarId, currentEvent, changedFields, options) {
      const response = await writeEvent({
        method: 'PATCH',
        url: getEventUrl(currentEvent.externalId),
        fields: completeTimeFields(currentEvent, changedFields),
        ...options,
        etag: currentEvent.etag,
      });
      return readEvent(response);
    },

    async deleteEvent(_calendarId, externalId) {
      const request = createGraphRequest(getEventUrl(externalId), { method: 'DELETE' });
      const response = await sendRequest(request);
      if (!isItemMissing(response)) readGraphBody(response);
    },
  };
}
