import { listScheduleItems, type ScheduleItem } from '../availability/scheduleItems.ts';
import type { RecordSet } from '../records/recordSet.ts';
import { intervalsOverlap } from '../time/intervals.ts';
import type { Interval } from '../time/types.ts';

export type BlockConflict = { blockItem: ScheduleItem; eventItem: ScheduleItem };

/** Each pair of an approved block and a busy event that overlap in `range`, in time order. */
export function listBlockConflicts(records: RecordSet, range: Interval): BlockConflict[] {
  const items = listScheduleItems(records, range);
  const eventItems = items.filter(({ block, busy, start, end }) => !block && busy && start < end);
  return items
    .filter(({ block }) => block?.status === 'approved')
    .flatMap((blockItem) =>
      eventItems
        .filter((eventItem) => intervalsOverlap(blockItem, eventItem))
        .map((eventItem) => ({ blockItem, eventItem })),
    );
}
