import { SCHEDULE_TEXT } from '@Constants/Text/schedule';
import {
  type CalendarEvent,
  getEventRestriction,
  listEventCopies,
  type RecordSet,
} from '@daylark/core';

/** `unchangedText` names the read-only copies, and is empty if there is none. */
type ChangeEffects = { notifiesAttendees: boolean; unchangedText: string };

/** What a change to `event` does, counting its copies on other calendars. */
export function getChangeEffects(records: RecordSet, event: CalendarEvent): ChangeEffects {
  let notifiesAttendees = event.hasAttendees;
  const sentences: string[] = [];
  for (const copy of listEventCopies(records, event)) {
    const calendar = records.calendar.get(copy.calendarId);
    if (!getEventRestriction(copy, calendar)) notifiesAttendees ||= copy.hasAttendees;
    else sentences.push(SCHEDULE_TEXT.copies.formatUnchanged(calendar?.name ?? ''));
  }
  return { notifiesAttendees, unchangedText: sentences.join(' ') };
}
