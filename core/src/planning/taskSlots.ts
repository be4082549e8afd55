import { generateSlots } from '../availability/openSlots.ts';
import { getUser, type RecordSet } from '../records/recordSet.ts';
import type { Task } from '../schemas/entities/life.ts';
import type { Block } from '../schemas/entities/plan.ts';
import { listDates } from '../time/dates.ts';
import { getDurationMin, toInterval } from '../time/intervals.ts';
import type { DayWindow, Interval, LocalDate } from '../time/types.ts';
import { HOUR_MS } from '../time/units.ts';
import { getWorkDate, getWorkDay } from '../time/workWeek.ts';
import { type Due, getDueTime } from './dueDates.ts';
import { findDayIntervals, getDayContext, isDayUsable } from './planDay.ts';

/** The length of the slots proposed for a task that has no estimate. */
export const DEFAULT_TASK_ESTIMATE_MIN = 30;
export const TASK_SEARCH_DAY_COUNT = 14;

const TASK_SLOT_COUNT = 6;
const DAY_OFF_SLOT_COUNT = 4;
const ALTERNATIVE_GAP_MS = 2 * HOUR_MS;

/** `isAfterDue` is true if the slot ends after the task's due time. */
export type TaskSlot = Interval & { isAfterDue: boolean };

type SlotSearch = {
  now: number;
  durationMin: number;
  due?: Due | null;
  /** Defaults to the working hours. */
  windows?: readonly DayWindow[];
  firstDate?: LocalDate | null;
  lastDate?: LocalDate | null;
  hasHardDeadline?: boolean;
  ignoredEventId?: string | null;
  /** Adds up to `DAY_OFF_SLOT_COUNT` slots on days off. */
  includesDaysOff?: boolean;
};

type ProposalOptions = Pick<SlotSearch, 'now' | 'includesDaysOff'>;

/** A day's earliest slot, and the next one that is far enough from it to be a distinct choice. */
function selectDistinctSlots(slots: readonly Interval[]): Interval[] {
  const [earliestSlot] = slots;
  if (!earliestSlot) return [];
  const laterSlot = slots.find(({ start }) => start >= earliestSlot.end + ALTERNATIVE_GAP_MS);
  return laterSlot ? [earliestSlot, laterSlot] : [earliestSlot];
}

function findDistinctSlots(records: RecordSet, search: SlotSearch): TaskSlot[] {
  const { now, durationMin, due, windows, firstDate, lastDate, ignoredEventId } = search;
  const user = getUser(records);
  const today = getWorkDate(now, user);
  const dueTime = due ? getDueTime(due, user.timeZone) : Infinity;
  const slots: Interval[] = [];
  const dayOffSlots: Interval[] = [];
  for (const date of listDates(
    firstDate && firstDate > today ? firstDate : today,
    TASK_SEARCH_DAY_COUNT,
  )) {
    if (date > (lastDate ?? date)) break;
    const isUsable = isDayUsable(getWorkDay(date, user), windows);
    const target = isUsable ? slots : dayOffSlots;
    const maxCount = isUsable ? TASK_SLOT_COUNT : DAY_OFF_SLOT_COUNT;
    if (target.length >= maxCount || !(isUsable || search.includesDaysOff)) continue;
    const context = getDayContext(records, { now, date, ignoredEventId });
    const daySlots = selectDistinctSlots(
      generateSlots(findDayIntervals(context, windows), durationMin),
    );
    target.push(...daySlots.slice(0, maxCount - target.length));
  }
  return [...slots, ...dayOffSlots]
    .filter(({ end }) => !search.hasHardDeadline || end <= dueTime)
    .sort((first, second) => first.start - second.start)
    .map((slot) => ({ ...slot, isAfterDue: slot.end > dueTime }));
}

/** "Schedule it": the earliest slot from the task's start date, then alternatives, all in time order. */
export function proposeTaskSlots(
  records: RecordSet,
  {
    task,
    ...options
  }: ProposalOptions & { task: Pick<Task, 'due' | 'estimateMin'> & Partial<Task> },
): TaskSlot[] {
  const durationMin = task.estimateMin ?? DEFAULT_TASK_ESTIMATE_MIN;
  const { due, hasHardDeadline, startDate: firstDate } = task;
  return findDistinctSlots(records, { ...options, durationMin, due, hasHardDeadline, firstDate });
}

/**
 * "Move it": slots of the same length for an approved block, whose own time counts as free. A
 * goal's session stays inside the goal's windows and deadline.
 */
export function proposeBlockSlots(
  records: RecordSet,
  { block, ...options }: ProposalOptions & { block: Block },
): TaskSlot[] {
  const { taskId, goalId, eventId } = block;
  const task = taskId ? records.task.get(taskId) : undefined;
  const goal = !taskId && goalId ? records.goal.get(goalId) : undefined;
  return findDistinctSlots(records, {
    ...options,
    durationMin: getDurationMin(toInterval(block)),
    due: task?.due,
    hasHardDeadline: task?.hasHardDeadline,
    firstDate: task?.startDate,
    windows: goal?.windows,
    lastDate: goal?.deadline,
    ignoredEventId: eventId,
  });
}
