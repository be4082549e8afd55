import { type EventFields, idSchema, isDateOnly, toInstant } from '@daylark/core';
import type {
  Calendar,
  CalendarColor,
  DateTimeTimeZone,
  Event,
} from '@microsoft/microsoft-graph-types';

import {
  type EventTimes,
  isExternalId,
  parseAllDayTimes,
  parseCalendarName,
  parseColor,
  parseEventText,
  parseInstantTimes,
} from '../calendar/parsing.ts';
import type { ProviderCalendar, ProviderEvent } from '../calendar/types.ts';

export type GraphEvent = Event & { '@odata.etag'?: string };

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

export function parseGraphCalendars(calendars: Calendar[]): ProviderCalendar[] {
  const getOwner = (calendar?: Calendar): string | undefined =>
    calendar?.owner?.address?.toLowerCase();
  // A personal account's calendars can be owned by an internal alias, not the sign-in address.
  const accountOwner = getOwner(calendars.find((calendar) => calendar.isDefaultCalendar));
  return calendars.flatMap((calendar) => {
    if (!isExternalId(calendar.id)) return [];
    const writable = calendar.canEdit === true;
    const isPrimary = calendar.isDefaultCalendar === true;
    const name = parseCalendarName(calendar.name);
    return {
      externalId: calendar.id,
      // Beside other providers' calendars, the default name identifies nothing.
      name: isPrimary && name === 'Calendar' ? 'Outlook' : name,
      color: parseColor(calendar.hexColor) ?? NAMED_COLORS.get(calendar.color) ?? DEFAULT_COLOR,
      writable,
      isPrimary,
      // The account owns its holiday and birthday calendars too, but cannot edit them.
      affectsAvailability: isPrimary || (writable && getOwner(calendar) === accountOwner),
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

function toGraphTime(value: string, allDayTimeZone: string): DateTimeTimeZone {
  return isDateOnly(value)
    ? { dateTime: `${value}T00:00:00`, timeZone: allDayTimeZone }
    : { dateTime: toInstant(Date.parse(value)).replace('Z', ''), timeZone: 'UTC' };
}

/** Includes only the keys that `fields` has. */
export function toGraphBody(fields: Partial<EventFields>, allDayTimeZone: string): GraphEvent {
  const { title, location, busy, start, end, allDay } = fields;
  return {
    ...(title !== undefined && { subject: title }),
    ...(location !== undefined && { location: { displayName: location ?? '' } }),
    ...(busy !== undefined && { showAs: busy ? 'busy' : 'free' }),
    ...(start !== undefined && { start: toGraphTime(start, allDayTimeZone) }),
    ...(end !== undefined && { end: toGraphTime(end, allDayTimeZone) }),
    ...(allDay !== undefined && { isAllDay: allDay }),
  };
}
