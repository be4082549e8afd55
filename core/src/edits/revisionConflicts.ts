import { findConflicts, getEventInterval } from '../availability/index.ts';
import { applyChanges, filterRecords, getUser, type RecordSet } from '../records/index.ts';
import type { SeriesConflict } from '../repeats/index.ts';
import { type CalendarEvent, DomainError, type EventFields } from '../schemas/index.ts';
import { toLocalDate } from '../time/index.ts';
import { applyEdit } from './applyEdit.ts';

export type SeriesChanges = Partial<EventFields> & { recurrence?: string };

/**
 * The first conflict of each other upcoming occurrence that would take new time, if `changes` to
 * `event` applied to its whole series. Empty if the rule refuses them.
 */
export function findRevisionConflicts(
  records: RecordSet,
  event: CalendarEvent,
  changes: SeriesChanges,
  now: number,
): SeriesConflict[] {
  const { timeZone } = getUser(records);
  const fields = { ...changes, scope: 'all' as const };
  let nextRecords: RecordSet;
  try {
    const edit = { type: 'updateEvent', id: event.id, fields } as const;
    nextRecords = applyChanges(records, applyEdit(records, edit, now));
  } catch (error) {
    if (error instanceof DomainError) return [];
    throw error;
  }
  const editedStart = changes.start ?? event.start;
  return filterRecords(nextRecords.event, ({ id, seriesId, busy, start, end }) => {
    if (seriesId !== event.seriesId || !busy || start === editedStart) return false;
    const previous = records.event.get(id);
    return !previous?.busy || previous.start !== start || previous.end !== end;
  })
    .map((occurrence) => ({ id: occurrence.id, ...getEventInterval(occurrence, timeZone) }))
    .filter(({ end }) => end > now)
    .sort((first, second) => first.start - second.start)
    .flatMap(({ id, ...interval }) => {
      const [item] = findConflicts(nextRecords, interval, { ignoredEventId: id });
      return item ? [{ date: toLocalDate(interval.start, timeZone), item }] : [];
    });
}
