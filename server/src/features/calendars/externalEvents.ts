import { type CalendarEvent, type EventFields, hasEventFields, toInstant } from '@daylark/core';

import { parseAllDayTimes, parseEventText } from '../../adapters/calendar/parsing.ts';

/** Instants outside four-digit years do not sort as strings. */
const SORTABLE_TIMES = { min: Date.UTC(1000, 0, 1), max: Date.UTC(9999, 11, 31) };

/** The fields of an event record that its external calendar decides. */
export type SyncedFields = EventFields &
  Pick<CalendarEvent, 'isRecurring' | 'hasAttendees' | 'readOnlyReason'> & { externalId: string };

/** An event as Google, Outlook or a phone reports it, before normalization. */
export type ExternalEvent = Omit<SyncedFields, 'title'> & {
  title: string | null;
  /** The id of the write that created the event, where the calendar keeps it. */
  idempotencyKey?: string | null;
};

function normalizeTimes(event: ExternalEvent): Pick<EventFields, 'start' | 'end'> | null {
  if (event.allDay) return parseAllDayTimes(event.start, event.end);
  const start = Date.parse(event.start);
  const end = Math.min(Date.parse(event.end), SORTABLE_TIMES.max);
  const isValid = start >= SORTABLE_TIMES.min && end >= start;
  return isValid ? { start: toInstant(start), end: toInstant(end) } : null;
}

/** Returns null when the event's times are unusable. */
export function normalizeEvent(event: ExternalEvent): SyncedFields | null {
  const times = normalizeTimes(event);
  if (!times) return null;
  return {
    externalId: event.externalId,
    ...parseEventText(event.title, event.location),
    start: times.start,
    end: times.end,
    allDay: event.allDay,
    busy: event.busy,
    isRecurring: event.isRecurring,
    hasAttendees: event.hasAttendees,
    readOnlyReason: event.readOnlyReason,
  };
}

export function hasSyncedFields(event: CalendarEvent, fields: SyncedFields): boolean {
  return (
    hasEventFields(event, fields) &&
    event.isRecurring === fields.isRecurring &&
    event.hasAttendees === fields.hasAttendees &&
    event.readOnlyReason === fields.readOnlyReason
  );
}
