import { findConflicts, getEventInterval, type ScheduleItem } from '../availability/index.ts';
import { getUser, type RecordSet } from '../records/index.ts';
import type { EventFields } from '../schemas/entities/calendar.ts';
import type { LocalDate } from '../time/types.ts';
import { getOccurrenceTimes, toSegmentTimes } from './eventSeries.ts';
import { toLocalStart } from './repeat.ts';
import { getRuleLastDate, getRulePattern, listRuleDates } from './ruleDates.ts';

export type SeriesConflict = { date: LocalDate; item: ScheduleItem };

type ConflictOptions = { rule: string; maxDate: LocalDate; ignoredEventId?: string };

/** The first conflict of each occurrence after `firstTimes`, for a series that is not saved yet. */
export function findSeriesConflicts(
  records: RecordSet,
  firstTimes: Pick<EventFields, 'start' | 'end' | 'allDay'>,
  { rule, maxDate, ignoredEventId }: ConflictOptions,
): SeriesConflict[] {
  const { timeZone } = getUser(records);
  const localStart = toLocalStart(firstTimes.start, timeZone);
  const segmentTimes = toSegmentTimes(firstTimes, timeZone);
  if (segmentTimes.durationMin <= 0) return [];
  const ruleLastDate = getRuleLastDate(rule, localStart);
  const lastDate = ruleLastDate && ruleLastDate < maxDate ? ruleLastDate : maxDate;
  return listRuleDates(getRulePattern(rule), localStart.firstDate, lastDate).flatMap((date) => {
    if (date === localStart.firstDate) return [];
    const interval = getEventInterval(getOccurrenceTimes(segmentTimes, date, timeZone), timeZone);
    const [item] = findConflicts(records, interval, { ignoredEventId });
    return item ? [{ date, item }] : [];
  });
}
