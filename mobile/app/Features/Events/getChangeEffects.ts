import { SCHEDULE_TEXT } from '@Constants/Text/schedule';
import {
  type CalendarEvent,
  getEventRestriction,
  isLinkedCopy,
  listEventCopies,
  type RecordSet,
} from '@daylark/core';

/** `unchangedText` names the copies that stay, and is empty if there is none. */
type ChangeEffects = { notifiesAttendees: boolean; unchangedText: string };

const TEXT = SCHEDULE_TEXT.copies;

/** What a change to `event` does, counting its copies on other calendars. */
export function getChangeEffects(records: RecordSet, event: CalendarEvent): ChangeEffects {
  let notifiesAttendees = event.hasAttendees;
  const sentences: string[] = [];
  for (const copy of listEventCopies(records, event)) {
    const calendar = records.calendar.get(copy.calendarId);
    const name = calendar?.name ?? '';
    if (getEventRestriction(copy, calendar)) sentences.push(TEXT.formatUnchanged(name));
    else if (!isLinkedCopy(records, event, copy)) sentences.push(TEXT.formatUnlinked(name));
    else notifiesAttendees ||= copy.hasAttendees;
  }
  return { notifiesAttendees, unchangedText: sentences.join(' ') };
}
