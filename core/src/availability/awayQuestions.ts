import { getUser, type RecordSet } from '../records/recordSet.ts';
import { type CalendarEvent, isDeletedAtProvider } from '../schemas/entities/calendar.ts';
import { intervalsOverlap } from '../time/intervals.ts';
import type { Interval } from '../time/types.ts';
import { getEventInterval } from './occurrences.ts';
import { selectNearRange } from './rangeIndex.ts';

const ABSENCE_TITLE_PATTERN =
  /\b(holidays?|vacation|pto|ooo|out of (the )?office|(days?|week|time) off|trip|travel(l?ing)?|away)\b|\bleave\s*($|[(:–-])/i;

export type AwayQuestion = Interval & { event: CalendarEvent };

/**
 * The all-day events in `range` that are marked free, are titled like leave or travel, and have no
 * answer yet. They are sorted by start, and copies on several calendars are listed once.
 */
export function listAwayQuestions(records: RecordSet, range: Interval): AwayQuestion[] {
  const { timeZone, awayAnswers } = getUser(records);
  const events = selectNearRange(records.event, range).filter(
    (event) =>
      event.allDay &&
      ABSENCE_TITLE_PATTERN.test(event.title) &&
      !isDeletedAtProvider(event) &&
      records.calendar.get(event.calendarId)?.affectsAvailability,
  );
  const getCopyKey = ({ start, end, title }: CalendarEvent): string => [start, end, title].join();
  const eventsByKey = new Map(events.map((event) => [getCopyKey(event), event]));
  for (const event of events) {
    if (event.busy || event.id in awayAnswers) eventsByKey.delete(getCopyKey(event));
  }
  return [...eventsByKey.values()]
    .map((event) => ({ ...getEventInterval(event, timeZone), event }))
    .filter((question) => intervalsOverlap(question, range))
    .sort((first, second) => first.start - second.start);
}
