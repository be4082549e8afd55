import { type EventFields, isDateOnly, type ReadOnlyReason } from '@daylark/core';
import type { calendar_v3 } from '@googleapis/calendar';

import {
  type EventFormat,
  isExternalId,
  parseAllDayTimes,
  parseCalendarName,
  parseColor,
  parseEventText,
  parseInstantTimes,
} from '../calendar/parsing.ts';
import { isJsonObject } from '../calendar/responses.ts';
import type { ProviderCalendar, ProviderEvent } from '../calendar/types.ts';

export type GoogleEvent = calendar_v3.Schema$Event;

const DEFAULT_COLOR = '#4285F4';
const WRITER_ROLES = new Set<unknown>(['owner', 'writer', 'writerWithoutPrivateAccess']);
const FREE_EVENT_TYPES = new Set<unknown>(['workingLocation', 'birthday']);
const LOCKED_EVENT_TYPES = new Set<unknown>([...FREE_EVENT_TYPES, 'fromGmail']);
/** Holiday, birthday and subscribed calendars, and other people's primary ones, lack this suffix. */
const SECONDARY_CALENDAR_SUFFIX = '@group.calendar.google.com';
const CLIENT_ID_PATTERN = /^([\da-f]{8})([\da-f]{4})([\da-f]{4})([\da-f]{4})([\da-f]{12})$/;

export function toGoogleEventId(idempotencyKey: string): string {
  return idempotencyKey.replaceAll('-', '').toLowerCase();
}

export function parseGoogleCalendars(
  entries: calendar_v3.Schema$CalendarListEntry[],
): ProviderCalendar[] {
  const accountAddress = entries.find(({ primary }) => primary)?.id?.toLowerCase();
  return entries.flatMap((entry) => {
    if (!isExternalId(entry.id) || entry.deleted) return [];
    const isPrimary = entry.primary === true;
    // The `owner` role means manager, and several people can hold it.
    const isOwnSecondary =
      entry.accessRole === 'owner' &&
      entry.id.endsWith(SECONDARY_CALENDAR_SUFFIX) &&
      (!entry.dataOwner || entry.dataOwner.toLowerCase() === accountAddress);
    const visible = isPrimary || !entry.hidden;
    return {
      externalId: entry.id,
      name: parseCalendarName(entry.summaryOverride || entry.summary),
      color: parseColor(entry.backgroundColor) ?? DEFAULT_COLOR,
      writable: WRITER_ROLES.has(entry.accessRole),
      isPrimary,
      visible,
      affectsAvailability: isPrimary || (isOwnSecondary && visible),
    };
  });
}

export function isCancelled(event: GoogleEvent | null | undefined): boolean {
  return event?.status === 'cancelled';
}

function getReadOnlyReason(event: GoogleEvent): ReadOnlyReason | null {
  const hasHiddenDetails = event.visibility === 'private' && !event.organizer && !event.summary;
  if (event.locked || hasHiddenDetails || LOCKED_EVENT_TYPES.has(event.eventType)) return 'locked';
  return event.organizer && !event.organizer.self && !event.guestsCanModify ? 'notOrganizer' : null;
}

export function parseGoogleEvent(event: GoogleEvent): ProviderEvent | null {
  const { id, start, end } = event;
  const times = start?.date
    ? parseAllDayTimes(start.date, end?.date)
    : parseInstantTimes(start?.dateTime, end?.dateTime);
  if (!times || !isExternalId(id)) return null;
  const attendees = Array.isArray(event.attendees) ? event.attendees.filter(isJsonObject) : [];
  const isDeclined = attendees.some(
    (attendee) => attendee.self && attendee.responseStatus === 'declined',
  );
  const isFree = event.transparency === 'transparent' || FREE_EVENT_TYPES.has(event.eventType);
  return {
    externalId: id,
    etag: event.etag ?? '*',
    idempotencyKey: CLIENT_ID_PATTERN.exec(id)?.slice(1).join('-') ?? null,
    ...times,
    ...parseEventText(event.summary, event.location),
    busy: !isFree && !isDeclined,
    isRecurring: Boolean(event.recurringEventId),
    hasAttendees: attendees.some((attendee) => !attendee.self),
    readOnlyReason: getReadOnlyReason(event),
  };
}

/** The fields that `GOOGLE_EVENT_FORMAT` reads. */
export const GOOGLE_EVENT_FIELDS =
  'id,etag,status,summary,location,start,end,transparency,visibility,eventType,locked,recurringEventId,organizer,attendees,guestsCanModify';

export const GOOGLE_EVENT_FORMAT: EventFormat<GoogleEvent> = {
  parseEvent: parseGoogleEvent,
  isRemoved: isCancelled,
  isInSeries: ({ recurringEventId }) => Boolean(recurringEventId),
};

/** A patch merges objects, so null removes the form that the event had before. */
function toGoogleTime(value: string): calendar_v3.Schema$EventDateTime {
  return isDateOnly(value) ? { date: value, dateTime: null } : { date: null, dateTime: value };
}

/** Includes only the keys that `fields` has. */
export function toGoogleBody(fields: Partial<EventFields>): GoogleEvent {
  const { title, location, busy, start, end } = fields;
  return {
    ...(title !== undefined && { summary: title }),
    ...(location !== undefined && { location: location ?? '' }),
    ...(busy !== undefined && { transparency: busy ? 'opaque' : 'transparent' }),
    ...(start !== undefined && { start: toGoogleTime(start) }),
    ...(end !== undefined && { end: toGoogleTime(end) }),
  };
}
