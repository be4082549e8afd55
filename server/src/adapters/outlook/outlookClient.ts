import { type EventFields, type Interval } from '@daylark/core';
import type { Calendar } from '@microsoft/microsoft-graph-types';

import { collectItems, iteratePages, type Pages, toRequestWindow } from '../calendar/paging.ts';
import { collectChanges, collectEvents, parseEventBody } from '../calendar/parsing.ts';
import { isProviderError, ProviderError } from '../calendar/providerError.ts';
import type { RequestSender } from '../calendar/requestSender.ts';
import {
  createInvalidBodyError,
  isSuccessful,
  type ProviderResponse,
} from '../calendar/responses.ts';
import type {
  CalendarClient,
  ProviderCalendar,
  ProviderEvent,
  ProviderEventList,
  WriteOptions,
} from '../calendar/types.ts';
import {
  createGraphRequest,
  getGraphError,
  isItemMissing,
  readGraphBody,
} from './graphRequests.ts';
import {
  GRAPH_EVENT_FIELDS,
  GRAPH_EVENT_FORMAT,
  type GraphEvent,
  parseGraphCalendars,
  parseGraphEvent,
  toGraphBody,
} from './graphResources.ts';

const PAGE_SIZE = 500;

/** A delta query allows no `$select`, so each event carries its whole description. */
const DELTA_PAGE_SIZE = 200;

const PRIVATE_FIELDS: GraphEvent = { sensitivity: 'private', isReminderOn: false };

type PageBody<Item> = { value?: Item[]; '@odata.nextLink'?: string; '@odata.deltaLink'?: string };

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

function toRangeQuery(range: Interval): string {
  const { start, end } = toRequestWindow(range);
  return `startDateTime=${start}&endDateTime=${end}`;
}

function hasInstants(event: ProviderEvent, { start, end }: Partial<EventFields>): boolean {
  return (
    !start ||
    !end ||
    (Date.parse(event.start) === Date.parse(start) && Date.parse(event.end) === Date.parse(end))
  );
}

export function createOutlookClient(
  apiUrl: string,
  sendRequest: RequestSender,
  hasSharedScope: boolean,
): CalendarClient {
  const getCalendarUrl = (id: string): string => `${apiUrl}/me/calendars/${encodeURIComponent(id)}`;

  function iterateGraphPages<Item>(firstUrl: string, pageSize?: number): Pages<Item> {
    return iteratePages(async (url = firstUrl) => {
      // The access token must not follow a link to another origin.
      if (!URL.canParse(url) || new URL(url).origin !== new URL(apiUrl).origin) {
        throw createInvalidBodyError('a page with a same-origin @odata.nextLink');
      }
      const body = readGraphBody<PageBody<Item>>(
        await sendRequest(createGraphRequest(url, { pageSize })),
      );
      return {
        items: body?.value,
        nextCursor: body?.['@odata.nextLink'],
        syncToken: body?.['@odata.deltaLink'],
      };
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
    if (timeZone === 'UTC' || fields.start === undefined) return response;
    // Graph accepts only some IANA zone names.
    if (response.status === 400 && !getExistingEventId(response)) {
      return writeEvent({ ...write, timeZone: 'UTC' });
    }
    if (fields.allDay || !isSuccessful(response)) return response;
    // A wall time is ambiguous in a repeated hour, and Graph's zone rules can differ from ours.
    const event = readEvent(response);
    if (hasInstants(event, fields)) return response;
    return writeEvent({
      method: 'PATCH',
      url: method === 'POST' ? `${url}/${encodeURIComponent(event.externalId)}` : url,
      fields,
      timeZone: 'UTC',
      etag: event.etag,
    });
  }

  /** The mailbox finds an event that changed calendars; one in a shared calendar needs that calendar. */
  async function requestEvent(
    calendarId: string,
    externalId: string,
    sendTo: (url: string) => Promise<ProviderResponse>,
  ): Promise<ProviderResponse> {
    const path = `/events/${encodeURIComponent(externalId)}`;
    const response = await sendTo(`${apiUrl}/me${path}`);
    return isItemMissing(response) ? sendTo(getCalendarUrl(calendarId) + path) : response;
  }

  async function listCalendars(): Promise<ProviderCalendar[]> {
    const pages = iterateGraphPages<Calendar>(`${apiUrl}/me/calendars?$top=${PAGE_SIZE}`);
    const calendars = await collectItems(pages).catch((error: unknown) => {
      // A tenant's policy can refuse the whole account.
      const isRefused = error instanceof ProviderError && error.kind === 'rejected';
      throw isRefused ? new ProviderError('accountError', error.message) : error;
    });
    return parseGraphCalendars(calendars, hasSharedScope);
  }

  function listEvents(calendarId: string, range: Interval): Promise<ProviderEventList> {
    const query = `${toRangeQuery(range)}&$top=${PAGE_SIZE}&$select=${GRAPH_EVENT_FIELDS}`;
    const url = `${getCalendarUrl(calendarId)}/calendarView?${query}`;
    return collectEvents(iterateGraphPages<GraphEvent>(url), GRAPH_EVENT_FORMAT);
  }

  const listChanges: CalendarClient['listChanges'] = (_calendarId, deltaLink) =>
    collectChanges(iterateGraphPages<GraphEvent>(deltaLink, DELTA_PAGE_SIZE), GRAPH_EVENT_FORMAT);

  return {
    listCalendars,
    listEvents,
    listChanges,

    /** The delta query comes first, so that a change between the two is reported again, not lost. */
    async trackEvents(calendarId, range) {
      const url = `${getCalendarUrl(calendarId)}/calendarView/delta?${toRangeQuery(range)}`;
      // Graph tracks no group calendar, and not every shared one.
      const changes = await listChanges(calendarId, url).catch((error: unknown) => {
        if (isProviderError(error, 'unavailable')) return null;
        throw error;
      });
      if (changes && !changes.hasSeriesChange) return changes;
      return { ...(await listEvents(calendarId, range)), syncToken: changes?.syncToken ?? null };
    },

    async getEvent(calendarId, externalId) {
      const response = await requestEvent(calendarId, externalId, (url) =>
        sendRequest(createGraphRequest(url)),
      );
      // A 404 also means lost access to the calendar, which is not a deletion.
      const isDeleted =
        isItemMissing(response) &&
        (await listCalendars()).some((calendar) => calendar.externalId === calendarId);
      return isDeleted ? null : readEvent(response);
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
      const patchResponse = await requestEvent(calendarId, existingId, (url) =>
        writeEvent({ method: 'PATCH', url, fields, ...options }),
      );
      return isItemMissing(patchResponse) ? null : readEvent(patchResponse);
    },

    async updateEvent(calendarId, currentEvent, changedFields, options) {
      const { externalId, etag } = currentEvent;
      const fields = completeTimeFields(currentEvent, changedFields);
      const response = await requestEvent(calendarId, externalId, (url) =>
        writeEvent({ method: 'PATCH', url, fields, ...options, etag }),
      );
      return readEvent(response);
    },

    async deleteEvent(calendarId, externalId) {
      const response = await requestEvent(calendarId, externalId, (url) =>
        sendRequest(createGraphRequest(url, { method: 'DELETE' })),
      );
      if (!isItemMissing(response)) readGraphBody(response);
    },
  };
}
