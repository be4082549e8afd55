import type { Due } from '../planning/dueDates.ts';
import { listUnfinishedTasks } from '../planning/workload.ts';
import { filterRecords, getUser, type RecordSet } from '../records/recordSet.ts';
import type { Task } from '../schemas/entities/life.ts';
import type { Block } from '../schemas/entities/plan.ts';
import type { User } from '../schemas/entities/user.ts';
import { isDateOnly } from '../time/dates.ts';
import { getWorkPeriodOnDate } from '../time/hours.ts';
import { MINUTE_MS } from '../time/units.ts';
import { getWorkDay } from '../time/workWeek.ts';

/** Safely below the 64 that iOS keeps; it drops any more without an error. */
const MAX_PENDING_NOTIFICATIONS = 60;

export type ReminderSettings = {
  /** Minutes before an approved block starts; null is off. */
  blockLeadMin: number | null;
  /** Minutes before a task's due time; null is off. */
  dueLeadMin: number | null;
  /** Whether tasks with a due date but no time are announced when that day's hours start. */
  remindsOnDueDate: boolean;
};

export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = {
  blockLeadMin: 5,
  dueLeadMin: 30,
  remindsOnDueDate: true,
};

export type BlockReminder = { kind: 'block'; deliverAt: number; block: Block };

/** Tasks with the same `due` share one reminder, and are listed oldest first. */
export type DueReminder = { kind: 'due'; deliverAt: number; due: Due; tasks: [Task, ...Task[]] };

export type Reminder = BlockReminder | DueReminder;

export type ReminderOptions = {
  now: number;
  settings: ReminderSettings;
  /** How many of the pending notifications are taken by other messages, such as the plan's. */
  reservedCount?: number;
};

function listBlockReminders(records: RecordSet, leadMin: number | null): BlockReminder[] {
  if (leadMin === null) return [];
  return filterRecords(records.block, ({ status }) => status === 'approved').map((block) => ({
    kind: 'block',
    deliverAt: Date.parse(block.start) - leadMin * MINUTE_MS,
    block,
  }));
}

function getDueReminderTime(due: Due, user: User, settings: ReminderSettings): number | null {
  if (isDateOnly(due)) {
    return settings.remindsOnDueDate ? getWorkPeriodOnDate(getWorkDay(due, user)).start : null;
  }
  return settings.dueLeadMin === null ? null : Date.parse(due) - settings.dueLeadMin * MINUTE_MS;
}

function listDueReminders(records: RecordSet, settings: ReminderSettings): DueReminder[] {
  const user = getUser(records);
  const tasksByDue = new Map<Due, DueReminder['tasks']>();
  for (const task of listUnfinishedTasks(records.task)) {
    if (task.due === null) continue;
    const tasks = tasksByDue.get(task.due);
    if (tasks) tasks.push(task);
    else tasksByDue.set(task.due, [task]);
  }
  return [...tasksByDue].flatMap(([due, tasks]): DueReminder[] => {
    const deliverAt = getDueReminderTime(due, user, settings);
    if (deliverAt === null) return [];
    return [{ kind: 'due', deliverAt, due, tasks }];
  });
}

/** The soonest reminders after `now`. Earlier ones are omitted, so rescheduling repeats none. */
export function listReminders(
  records: RecordSet,
  { now, settings, reservedCount = 0 }: ReminderOptions,
): Reminder[] {
  const reminders = [
    ...listBlockReminders(records, settings.blockLeadMin),
    ...listDueReminders(records, settings),
  ];
  return reminders
    .filter(({ deliverAt }) => deliverAt > now)
    .sort((first, second) => first.deliverAt - second.deliverAt)
    .slice(0, MAX_PENDING_NOTIFICATIONS - reservedCount);
}
