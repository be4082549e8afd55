import {
  type ExtractedItem,
  getDueDate,
  getImportedTaskTitle,
  type ImportItem,
  type ImportJob,
  isDateOnly,
  type LocalDate,
  normalizeSearchText,
  toEpochDay,
  toWallTime,
  type User,
} from '@daylark/core';
import { eq, getTableColumns } from 'drizzle-orm';

import type { Queryable } from '../../db/database.ts';
import { groupBy } from '../../extraction/collections.ts';
import { isCourseCode } from '../../extraction/findCourseKey.ts';
import { tasks } from '../life/tables.ts';
import { importedItems, type ImportRow } from './tables.ts';

type StoredItems = Pick<ImportRow, 'items' | 'otherItems' | 'courseKey'>;
type KeyedTask = { taskId: string; itemKey: string };

/** `itemKey` is from the item as extracted, and `taskKey` and `date` from the task as it is now. */
type ImportedTask = KeyedTask & {
  taskKey: string;
  date: LocalDate | null;
  isDone: boolean;
  courseKey: string | null;
  sourceImportId: string | null;
};

/** Work that is further away belongs to another term of the course. */
const MAX_MOVE_DAY_COUNT = 90;

/** Ignores case, accents and punctuation, which differ between two photos of one page. */
export function normalizeTitle(title: string): string {
  return (
    normalizeSearchText(title)
      .match(/\p{L}+|\p{N}+/gu)
      ?.join(' ') ?? title
  );
}

export function getItemKey({
  title,
  date,
  time,
}: Pick<ExtractedItem, 'title' | 'date' | 'time'>): string {
  return `${date ?? ''}|${normalizeTitle(title)}|${time ?? ''}`;
}

function removeKeyTime(key: string): string {
  return key.slice(0, key.lastIndexOf('|'));
}

/** Two courses can each have a "Final exam" on one day, so an event matches no other time. */
function listMatchingKeys(item: ExtractedItem): string[] {
  return [item.title, getImportedTaskTitle({ ...item, eventMin: null }, item)].flatMap((title) => {
    const key = getItemKey({ ...item, title });
    return item.isEvent && item.time
      ? [key, getItemKey({ ...item, title, time: null })]
      : removeKeyTime(key);
  });
}

/** Matches an item on any date. */
function getKeyTitle(key: string): string {
  return key.slice(key.indexOf('|') + 1, key.lastIndexOf('|'));
}

function indexTaskIds(entries: readonly KeyedTask[]): Map<string, string> {
  const taskIdsByKey = new Map<string, string>();
  for (const { itemKey, taskId } of entries) {
    taskIdsByKey.set(itemKey, taskId).set(removeKeyTime(itemKey), taskId);
  }
  return taskIdsByKey;
}

function findTaskId(item: ExtractedItem, taskIdsByKey: Map<string, string>): string | null {
  return listMatchingKeys(item).flatMap((key) => taskIdsByKey.get(key) ?? [])[0] ?? null;
}

/** Two course codes decide. Without them, equal headings do, or else mostly equal items. */
function isSameCourse({ courseKey, items }: StoredItems, entries: ImportedTask[]): boolean {
  const otherKey = entries[0]?.courseKey;
  if (courseKey && courseKey === otherKey) return true;
  if (isCourseCode(courseKey) && isCourseCode(otherKey)) return false;
  const taskIdsByKey = indexTaskIds(entries);
  const matchCount = items.filter((item) => findTaskId(item, taskIdsByKey)).length;
  const minMatchCount = courseKey && otherKey ? 2 : 1;
  return matchCount >= minMatchCount && matchCount * 2 >= Math.min(items.length, entries.length);
}

/** A title that either version has twice, such as a weekly "Journal", identifies no task. */
function findMovedTaskId(
  item: ExtractedItem,
  itemsByTitle: Map<string, ExtractedItem[]>,
  entriesByTitle: Map<string, ImportedTask[]>,
): string | null {
  const title = normalizeTitle(item.title);
  const [entry, ...otherEntries] = entriesByTitle.get(title) ?? [];
  if (!entry || entry.isDone || otherEntries.length > 0) return null;
  if (!item.date || itemsByTitle.get(title)?.length !== 1) return null;
  const dayCount = entry.date ? Math.abs(toEpochDay(entry.date) - toEpochDay(item.date)) : 0;
  // A new time is a move only if the document changed it, and the user has not.
  const isUnchanged = [entry.itemKey, entry.taskKey].some(
    (key) => key.startsWith(`${item.date}|`) && key.endsWith(item.time ?? ''),
  );
  return isUnchanged || dayCount > MAX_MOVE_DAY_COUNT ? null : entry.taskId;
}

async function loadKeyedTasks(
  db: Queryable,
  { id: userId, timeZone }: User,
): Promise<{ ownTasks: KeyedTask[]; importedTasks: ImportedTask[] }> {
  const { id, title, due, status, sourceImportId } = getTableColumns(tasks);
  const { itemKey, courseKey } = getTableColumns(importedItems);
  const rows = await db
    .select({ taskId: id, title, due, status, sourceImportId, itemKey, courseKey })
    .from(tasks)
    .leftJoin(importedItems, eq(importedItems.taskId, id))
    .where(eq(tasks.userId, userId));
  const ownTasks: KeyedTask[] = [];
  const importedTasks: ImportedTask[] = [];
  for (const row of rows) {
    const date = row.due && getDueDate(row.due, timeZone);
    const time = row.due && !isDateOnly(row.due) ? toWallTime(Date.parse(row.due), timeZone) : null;
    const taskKey = getItemKey({ title: row.title, date, time });
    const isDone = row.status === 'done';
    if (row.itemKey) importedTasks.push({ ...row, itemKey: row.itemKey, taskKey, date, isDone });
    // A finished task without a date, such as "Buy milk", can be due again.
    else if (date || !isDone) ownTasks.push({ taskId: row.taskId, itemKey: taskKey });
  }
  return { ownTasks, importedTasks };
}

/**
 * An item exists if an import of the same course made a task of it, or if another task has its
 * title and date. It has moved if that course's task has its title and another date or time.
 */
export async function markExistingItems(
  db: Queryable,
  user: User,
  job: StoredItems,
): Promise<Pick<ImportJob, 'items' | 'otherItems'>> {
  if (job.items.length + job.otherItems.length === 0) return { items: [], otherItems: [] };
  const { ownTasks, importedTasks } = await loadKeyedTasks(db, user);
  const courses = groupBy(importedTasks, (task) => task.courseKey ?? task.sourceImportId);
  const courseTasks = [...courses.values()].filter((entries) => isSameCourse(job, entries)).flat();
  // Notes have no course, so their to-dos can repeat any import's.
  const matchableTasks = job.courseKey ? courseTasks : importedTasks;
  const taskIdsByKey = indexTaskIds([
    ...ownTasks,
    ...matchableTasks.map(({ taskId, taskKey }) => ({ taskId, itemKey: taskKey })),
    ...matchableTasks,
  ]);
  const itemsByTitle = groupBy(job.items, ({ title }) => normalizeTitle(title));
  const entriesByTitle = groupBy(courseTasks, ({ itemKey }) => getKeyTitle(itemKey));
  const markItem = (item: ExtractedItem, canMove: boolean): ImportItem => {
    const movedTaskId = canMove ? findMovedTaskId(item, itemsByTitle, entriesByTitle) : null;
    const existingTaskId = movedTaskId ? null : findTaskId(item, taskIdsByKey);
    return { ...item, existingTaskId, movedTaskId };
  };
  return {
    items: job.items.map((item) => markItem(item, job.courseKey !== null)),
    otherItems: job.otherItems.map((item) => markItem(item, false)),
  };
}
