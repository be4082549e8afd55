import {
  type ExtractedItem,
  getDueDate,
  getImportedTaskTitle,
  type ImportItem,
  isDateOnly,
  normalizeSearchText,
  toWallTime,
  type User,
} from '@daylark/core';
import { and, eq, isNotNull, ne, or } from 'drizzle-orm';

import type { Queryable } from '../../db/database.ts';
import { tasks } from '../life/tables.ts';
import { importedItems } from './tables.ts';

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

/** An item exists if an import made a task of it, or if a task has its title and date. */
export async function markExistingItems(
  db: Queryable,
  user: User,
  items: readonly ExtractedItem[],
): Promise<ImportItem[]> {
  if (items.length === 0) return [];
  const taskRows = await db
    .select({ id: tasks.id, title: tasks.title, due: tasks.due })
    .from(tasks)
    // A finished task without a date, such as "Buy milk", can be due again.
    .where(and(eq(tasks.userId, user.id), or(isNotNull(tasks.due), ne(tasks.status, 'done'))));
  const importedRows = await db
    .select()
    .from(importedItems)
    .where(eq(importedItems.userId, user.id));

  const { timeZone } = user;
  const taskKeys = taskRows.map(({ id, title, due }) => {
    const date = due && getDueDate(due, timeZone);
    const time = due && !isDateOnly(due) ? toWallTime(Date.parse(due), timeZone) : null;
    return { taskId: id, itemKey: getItemKey({ title, date, time }) };
  });
  const taskIdsByKey = new Map<string, string>();
  for (const { itemKey, taskId } of [...taskKeys, ...importedRows]) {
    taskIdsByKey.set(itemKey, taskId).set(removeKeyTime(itemKey), taskId);
  }
  return items.map((item) => ({
    ...item,
    existingTaskId: listMatchingKeys(item).flatMap((key) => taskIdsByKey.get(key) ?? [])[0] ?? null,
  }));
}
