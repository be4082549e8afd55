import { generateSlots } from '../availability/openSlots.ts';
import { getUser, type RecordSet } from '../records/recordSet.ts';
import type { Task } from '../schemas/entities/life.ts';
import { listDates } from '../time/dates.ts';
import { getWorkDate } from '../time/hours.ts';
import type { Interval } from '../time/types.ts';
import { HOUR_MS } from '../time/units.ts';
import { getDueTime } from './dueDates.ts';
import { findDayIntervals, getDayContext } from './planDay.ts';

/** The length of the slots proposed for a task that has no estimate. */
export const DEFAULT_TASK_ESTIMATE_MIN = 30;
export const TASK_SEARCH_DAY_COUNT = 14;

const TASK_SLOT_COUNT = 6;
const ALTERNATIVE_GAP_MS = 2 * HOUR_MS;

/** `isAfterDue` is true if the slot ends after the task's due time. */
export type TaskSlot = Interval & { isAfterDue: boolean };

/** A day's earliest slot, and the next one that is far enough from it to be a distinct choice. */
function selectDistinctSlots(slots: readonly Interval[]): Interval[] {
  const [earliestSlot] = slots;
  if (!earliestSlot) return [];
  const laterSlot = slots.find(({ start }) => start >= earliestSlot.end + ALTERNATIVE_GAP_MS);
  return laterSlot ? [earliestSlot, laterSlot] : [earliestSlot];
}

/** "Schedule it": the earliest slot in working hours, then alternatives, all in time order. */
export function proposeTaskSlots(
  records: RecordSet,
  { task, now }: { task: Pick<Task, 'due' | 'estimateMin'>; now: number },
): TaskSlot[] {
  const user = getUser(records);
  const durationMin = task.estimateMin ?? DEFAULT_TASK_ESTIMATE_MIN;
  const slots: Interval[] = [];
  for (const date of listDates(getWorkDate(now, user), TASK_SEARCH_DAY_COUNT)) {
    const openIntervals = findDayIntervals(getDayContext(records, { now, date }));
    slots.push(...selectDistinctSlots(generateSlots(openIntervals, durationMin)));
    if (slots.length >= TASK_SLOT_COUNT) break;
  }
  const dueTime = task.due ? getDueTime(task.due, user.timeZone) : Infinity;
  return slots
    .slice(0, TASK_SLOT_COUNT)
    .map((slot) => ({ ...slot, isAfterDue: slot.end > dueTime }));
}
