import {
  type FreeTime,
  getDueDate,
  getFreeTimeOnDate,
  getItemArea,
  getUser,
  type Hold,
  type Interval,
  listHolds,
  listScheduleItems,
  type LocalDate,
  type RecordSet,
  type ScheduleItem,
  sortByDue,
  type Task,
} from '@daylark/core';
import { getGridDay, type GridDay } from '@Features/Events/timeGridLayout';

/** An open task on its due date. The interval is that whole date. */
export type DueItem = Interval & { id: string; title: string; color: string; dueTask: Task };

export type DayEntry = ScheduleItem | Hold | DueItem;

export type DaySchedule = GridDay & {
  /** The items of visible calendars, by start. */
  items: ScheduleItem[];
  hasHiddenItems: boolean;
  holds: Hold[];
  dueItems: DueItem[];
  /** Null once the date's working hours have ended. */
  freeTime: FreeTime | null;
};

/** Several parts of the screen show each date, and memoized parts compare schedules by identity. */
const scheduleCache = new WeakMap<RecordSet, { now: number; days: Map<LocalDate, DaySchedule> }>();

const dueTaskCache = new WeakMap<RecordSet, Map<LocalDate, Task[]>>();

function getOpenTasksByDueDate(records: RecordSet): Map<LocalDate, Task[]> {
  const cachedTasks = dueTaskCache.get(records);
  if (cachedTasks) return cachedTasks;
  const { timeZone } = getUser(records);
  const tasksByDate = new Map<LocalDate, Task[]>();
  for (const task of records.task.values()) {
    if (task.due === null || task.status === 'done') continue;
    const date = getDueDate(task.due, timeZone);
    const tasks = tasksByDate.get(date) ?? [];
    tasks.push(task);
    tasksByDate.set(date, tasks);
  }
  dueTaskCache.set(records, tasksByDate);
  return tasksByDate;
}

function listDueItems(records: RecordSet, { date, start, end }: GridDay): DueItem[] {
  const tasks = getOpenTasksByDueDate(records).get(date) ?? [];
  return sortByDue(tasks, getUser(records).timeZone).map((task) => ({
    id: task.id,
    title: task.title,
    color: getItemArea(records, task)?.color ?? 'primaryText',
    dueTask: task,
    start,
    end,
  }));
}

function getFreeTime(records: RecordSet, date: LocalDate, now: number): FreeTime | null {
  const freeTime = getFreeTimeOnDate(records, { date, now });
  return freeTime.period.end > now ? freeTime : null;
}

function buildDaySchedule(records: RecordSet, date: LocalDate, now: number): DaySchedule {
  const day = getGridDay(date, getUser(records).timeZone);
  const items = listScheduleItems(records, day);
  return {
    ...day,
    items: items.filter((item) => item.visible),
    hasHiddenItems: items.some((item) => !item.visible),
    dueItems: listDueItems(records, day),
    holds: listHolds(records, { range: day, now }),
    freeTime: getFreeTime(records, date, now),
  };
}

export function getDaySchedule(records: RecordSet, date: LocalDate, now: number): DaySchedule {
  let entry = scheduleCache.get(records);
  if (entry?.now !== now) {
    entry = { now, days: new Map() };
    scheduleCache.set(records, entry);
  }
  const day = entry.days.get(date) ?? buildDaySchedule(records, date, now);
  entry.days.set(date, day);
  return day;
}

/** The items of consecutive `days` by start, each once however many days it covers. */
export function listDistinctItems(days: readonly DaySchedule[]): ScheduleItem[] {
  const items = days.flatMap((day) => day.items);
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

export function listDayEntries({ dueItems, items, holds }: DaySchedule): DayEntry[] {
  return [...dueItems, ...items, ...holds].sort((first, second) => first.start - second.start);
}

export function getEntryKey(entry: DayEntry): string {
  return 'offer' in entry ? `${entry.offer.id}-${entry.start}` : entry.id;
}
