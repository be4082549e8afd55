import type { RecordSet } from '../records/recordSet.ts';
import { getDurationMin, mergeIntervals, subtractIntervals } from '../time/intervals.ts';
import type { Interval } from '../time/types.ts';
import { listScheduleItems } from './scheduleItems.ts';

/** The busy minutes in `range` that no visible item accounts for. */
export function getHiddenBusyMin(records: RecordSet, range: Interval): number {
  if (range.start >= range.end) return 0;
  const busyItems = listScheduleItems(records, range).filter(({ busy }) => busy);
  const hiddenIntervals = busyItems
    .filter(({ visible }) => !visible)
    .map(({ start, end }) => ({
      start: Math.max(start, range.start),
      end: Math.min(end, range.end),
    }));
  const visibleItems = busyItems.filter(({ visible }) => visible);
  const intervals = subtractIntervals(mergeIntervals(hiddenIntervals), visibleItems);
  return Math.round(intervals.reduce((sum, interval) => sum + getDurationMin(interval), 0));
}
