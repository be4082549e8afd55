import { SCHEDULE_TEXT as TEXT } from '@Constants/Text/schedule';
import type { CalendarEvent, RecordSet } from '@daylark/core';

/** Why the user cannot change `event`, or null if they can. */
export function getReadOnlyText(
  event: CalendarEvent | null | undefined,
  calendars: RecordSet['calendar'],
): string | null {
  if (!event) return null;
  const calendar = calendars.get(event.calendarId);
  if (calendar && !calendar.writable) return TEXT.readOnly(calendar.name);
  return event.readOnlyReason && TEXT.readOnlyReasons[event.readOnlyReason];
}
