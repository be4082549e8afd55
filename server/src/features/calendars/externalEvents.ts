import {
  addDays,
  type CalendarEvent,
  INPUT_LIMITS,
  isLocalDate,
  toInstant,
  truncateText,
} from '@daylark/core';

import { type EventFields, hasEventFields } from './eventFields.ts';

const UNTITLED_EVENT_TITLE = 'Busy';

/** PostgreSQL stores neither NUL nor a lone surrogate. */
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/gu;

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

/** Returns trimmed, storable text of at most `maxLength` code points, or null for blank text. */
export function normalizeText(text: string | null, maxLength: number): string | null {
  const cleanText = text?.replace(UNSTORABLE_CHARACTERS, '').trim();
  return cleanText ? truncateText(cleanText, maxLength) : null;
}

function normalizeTimes(event: ExternalEvent): Pick<EventFields, 'start' | 'end'> | null {
  if (event.allDay) {
    const { start, end } = event;
    if (!isLocalDate(start) || !isLocalDate(end) || end < start) return null;
    return { start, end: end === start ? addDays(start, 1) : end };
  }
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
    title: normalizeText(event.title, INPUT_LIMITS.titleLength) ?? UNTITLED_EVENT_TITLE,
    start: times.start,
    end: times.end,
    allDay: event.allDay,
    location: normalizeText(event.location, INPUT_LIMITS.locationLength),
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
