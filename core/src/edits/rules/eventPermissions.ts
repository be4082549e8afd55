import type { Calendar, CalendarEvent } from '../../schemas/index.ts';

export type EventRestriction = NonNullable<CalendarEvent['readOnlyReason']> | 'readOnlyCalendar';

/** Why `event`, which is on `calendar`, cannot be edited or deleted; null when it can. */
export function getEventRestriction(
  event: CalendarEvent,
  calendar: Calendar | undefined,
): EventRestriction | null {
  return calendar?.writable ? event.readOnlyReason : 'readOnlyCalendar';
}

/** A copy would lose the attendees, description and recurrence, which only the provider stores. */
export function canChangeCalendar(event: CalendarEvent): boolean {
  return event.source !== 'provider' && !event.hasAttendees && !event.isRecurring;
}
