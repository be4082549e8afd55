import { SCHEDULE_TEXT as TEXT } from '@Constants/Text/schedule';
import { type CalendarEvent, getEventRestriction, type RecordSet } from '@daylark/core';

/** Why the user cannot change `event`, or null if they can. */
export function getReadOnlyText(
  event: CalendarEvent | null | undefined,
  calendars: RecordSet['calendar'],
): string | null {
  if (!event) return null;
  const calendar = calendars.get(event.calendarId);
  const restriction = getEventRestriction(event, calendar);
  if (restriction !== 'readOnlyCalendar') return restriction && TEXT.readOnlyReasons[restriction];
  return calendar ? TEXT.readOnly(calendar.name) : TEXT.readOnlyReasons.locked;
}
