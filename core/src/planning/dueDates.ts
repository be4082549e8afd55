import { filterRecords, getUser, type RecordSet } from '../records/recordSet.ts';
import type { Task } from '../schemas/entities/life.ts';
import { addDays, isDateOnly } from '../time/dates.ts';
import { toInstant } from '../time/intervals.ts';
import type { Instant, LocalDate } from '../time/types.ts';
import { getWorkDate, getWorkDayInterval, type WorkSettings } from '../time/workWeek.ts';
import { getDayInterval, toLocalDate } from '../time/zones.ts';
import { getMissedTaskBlocks } from './blockStatus.ts';

/** An instant, or a date for a task that has no due time. */
export type Due = NonNullable<Task['due']>;

type DueGroup<Value> = { dueTime: number; tasks: Value[] };

/** Epoch milliseconds. A date-only due date lasts until that day ends in `timeZone`. */
export function getDueTime(due: Due, timeZone: string): number {
  return isDateOnly(due) ? getDayInterval(due, timeZone).end : Date.parse(due);
}

export function getDueDate(due: Due, timeZone: string): LocalDate {
  return isDateOnly(due) ? due : toLocalDate(Date.parse(due), timeZone);
}

export function isTaskOverdue(
  { due, status }: Pick<Task, 'due' | 'status'>,
  { now, timeZone }: { now: number; timeZone: string },
): boolean {
  return status !== 'done' && due !== null && getDueTime(due, timeZone) <= now;
}

/** Returns a test for "due on or before `date`" that only compares strings. */
export function createDueByPredicate(
  date: LocalDate,
  user: WorkSettings,
): (task: Pick<Task, 'due'>) => boolean {
  const dayEnd = toInstant(getWorkDayInterval(date, user).end);
  return ({ due }) => due !== null && (isDateOnly(due) ? due <= date : due < dayEnd);
}

/** Oldest first. The id breaks ties, so the app and the server agree on the order. */
export function compareByCreation(
  first: { id: string; createdAt: Instant },
  second: { id: string; createdAt: Instant },
): number {
  if (first.createdAt !== second.createdAt) return first.createdAt < second.createdAt ? -1 : 1;
  return first.id < second.id ? -1 : 1;
}

/** Groups tasks by ascending due time, which is `Infinity` if undated. A group keeps its order. */
export function groupByDueTime<Value extends { due?: Due | null }>(
  tasks: readonly Value[],
  timeZone: string,
): DueGroup<Value>[] {
  // Many tasks share a due date, so each distinct one is resolved and sorted once.
  const groupsByDue = new Map<Value['due'], DueGroup<Value>>();
  const groupsByDueTime = new Map<number, DueGroup<Value>>();
  for (const task of tasks) {
    let group = groupsByDue.get(task.due);
    if (!group) {
      const dueTime = task.due ? getDueTime(task.due, timeZone) : Infinity;
      group = groupsByDueTime.get(dueTime) ?? { dueTime, tasks: [] };
      groupsByDueTime.set(dueTime, group);
      groupsByDue.set(task.due, group);
    }
    group.tasks.push(task);
  }
  return [...groupsByDueTime.values()].sort((first, second) => first.dueTime - second.dueTime);
}

/** Sorts a copy by due time, with undated tasks last. Equal tasks keep their order. */
export function sortByDue<Value extends { due?: Due | null }>(
  tasks: readonly Value[],
  timeZone: string,
): Value[] {
  return groupByDueTime(tasks, timeZone).flatMap((group) => group.tasks);
}

/**
 * The unfinished tasks that are overdue, missed, or due today or within `dayCount` days after it, by
 * due time and then oldest first.
 */
export function listOpenTasks(
  records: Pick<RecordSet, 'user' | 'task' | 'block'>,
  now: number,
  dayCount = 0,
): Task[] {
  const user = getUser(records);
  const isDue = createDueByPredicate(addDays(getWorkDate(now, user), dayCount), user);
  // After midnight in overnight hours, the calendar date is a day ahead of the work date.
  const calendarDate = toLocalDate(now, user.timeZone);
  const missedBlocks = getMissedTaskBlocks(records);
  const tasks = filterRecords(
    records.task,
    (task) =>
      task.status !== 'done' &&
      (isDue(task) || task.due === calendarDate || missedBlocks.has(task.id)),
  );
  return sortByDue(tasks.sort(compareByCreation), user.timeZone);
}
