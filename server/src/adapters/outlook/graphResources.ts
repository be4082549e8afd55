import {
  type EventFields,
  getUtcOffsetMin,
  idSchema,
  isDateOnly,
  MINUTE_MS,
  toInstant,
} from '@daylark/core';
import type {
  Calendar,
  CalendarColor,
  DateTimeTimeZone,
  Event,
} from '@microsoft/microsoft-graph-types';

import {
  type EventFormat,
  type EventTimes,
  isExternalId,
  parseAllDayTimes,
  parseCalendarName,
  parseColor,
  parseEventText,
  parseInstantTimes,
} from '../calendar/parsing.ts';
import type { ProviderCalendar, ProviderEvent } from '../calendar/types.ts';

export type GraphEvent = Event & { '@odata.etag'?: string; '@removed'?: object };

/** For a calendar with no chosen colour. Outlook's own blue is too close to Google's. */
const DEFAULT_COLOR = '#B07CE8';
const NAMED_COLORS = new Map<CalendarColor | null | undefined, string>([
  ['lightBlue', '#4F9FE8'],
  ['lightGreen', '#5FBE7D'],
  ['lightOrange', '#F7924A'],
  ['lightGray', '#A0AEB2'],
  ['lightYellow', '#F2CC4B'],
  ['lightTeal', '#33BAB1'],
  ['lightPink', '#EE7FBF'],
  ['lightBrown', '#BB8F6F'],
  ['lightRed', '#E8666D'],
]);
const FREE_STATUSES = new Set<unknown>(['free', 'workingElsewhere']);

export function parseGraphCalendars(
  calendars: Calendar[],
  hasSharedScope: boolean,
): ProviderCalendar[] {
  const getOwner = (calendar?: Calendar): string | undefined =>
    calendar?.owner?.address?.toLowerCase();
  // A personal account's calendars can be owned by an internal alias, not the sign-in address.
  const accountOwner = getOwner(calendars.find((calendar) => calendar.isDefaultCalendar));
  return calendars.flatMap((calendar) => {
    if (!isExternalId(calendar.id)) return [];
    const isPrimary = calendar.isDefaultCalendar === true;
    const isOwned = isPrimary || getOwner(calendar) === accountOwner;
    const writable = calendar.canEdit === true && (isOwned || hasSharedScope);
    const name = parseCalendarName(calendar.name);
    return {
      externalId: calendar.id,
      // Beside other providers' calendars, the default name identifies nothing.
      name: isPrimary && name === 'Calendar' ? 'Outlook' : name,
      color: parseColor(calendar.hexColor) ?? NAMED_COLORS.get(calendar.color) ?? DEFAULT_COLOR,
      writable,
      isPrimary,
      // The account owns its holiday and birthday calendars too, but cannot edit them.
      affectsAvailability: isPrimary || (writable && isOwned),
    };
  });
}

/** `dateTime` has no offset. It is UTC, except that an all-day midnight belongs to no zone. */
function parseGraphTimes({ start, end, isAllDay }: GraphEvent): EventTimes | null {
  if (typeof start?.dateTime !== 'string' || typeof end?.dateTime !== 'string') return null;
  return isAllDay
    ? parseAllDayTimes(start.dateTime.split('T')[0], end.dateTime.split('T')[0])
    : parseInstantTimes(`${start.dateTime}Z`, `${end.dateTime}Z`);
}

export function parseGraphEvent(event: GraphEvent): ProviderEvent | null {
  const times = parseGraphTimes(event);
  if (!times || !isExternalId(event.id)) return null;
  const isDeclined = event.responseStatus?.response === 'declined';
  const { transactionId } = event;
  return {
    externalId: event.id,
    etag: event['@odata.etag'] ?? '*',
    // Other clients set `transactionId` to arbitrary text.
    idempotencyKey: transactionId && idSchema.isValidSync(transactionId) ? transactionId : null,
    ...times,
    ...parseEventText(event.subject, event.location?.displayName),
    busy: !event.isCancelled && !isDeclined && !FREE_STATUSES.has(event.showAs),
    isRecurring: event.type === 'occurrence' || event.type === 'exception',
    hasAttendees: Boolean(event.attendees?.length),
    readOnlyReason: event.isOrganizer === false ? 'notOrganizer' : null,
  };
}

/** The fields that `GRAPH_EVENT_FORMAT` reads, apart from the id and etag that Graph always sends. */
export const GRAPH_EVENT_FIELDS =
  'subject,location,start,end,isAllDay,showAs,isCancelled,responseStatus,type,attendees,isOrganizer,transactionId';

export const GRAPH_EVENT_FORMAT: EventFormat<GraphEvent> = {
  parseEvent: parseGraphEvent,
  isRemoved: (event) => '@removed' in event,
  isInSeries: ({ type }) => type !== 'singleInstance',
};

function toGraphTime(value: string, timeZone: string): DateTimeTimeZone {
  if (isDateOnly(value)) return { dateTime: `${value}T00:00:00`, timeZone };
  const time = Date.parse(value);
  const localTime = time + getUtcOffsetMin(time, timeZone) * MINUTE_MS;
  return { dateTime: toInstant(localTime).replace('Z', ''), timeZone };
}

/** Includes only the keys that `fields` has. */
export function toGraphBody(fields: Partial<EventFields>, timeZone: string): GraphEvent {
  const { title, location, busy, start, end, allDay } = fields;
  return {
    ...(title !== undefined && { subject: title }),
    ...(location !== undefined && { location: { displayName: location ?? '' } }),
    ...(busy !== undefined && { showAs: busy ? 'busy' : 'free' }),
    ...(start !== undefined && { start: toGraphTime(start, timeZone) }),
    ...(end !== undefined && { end: toGraphTime(end, timeZone) }),
    ...(allDay !== undefined && { isAllDay: allDay }),
  };
}
