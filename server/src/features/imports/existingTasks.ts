import {
  type ExtractedItem,
  getDueDate,
  getImportedTaskTitle,
  type ImportItem,
  normalizeSearchText,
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

export function getItemKey({ title, date }: Pick<ExtractedItem, 'title' | 'date'>): string {
  return `${date ?? ''}|${normalizeTitle(title)}`;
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

  const taskIdsByKey = new Map<string, string>();
  for (const { id, title, due } of taskRows) {
    taskIdsByKey.set(getItemKey({ title, date: due && getDueDate(due, user.timeZone) }), id);
  }
  for (const { itemKey, taskId } of importedRows) taskIdsByKey.set(itemKey, taskId);
  return items.map((item) => {
    const title = getImportedTaskTitle({ ...item, eventMin: null }, item);
    const taskId =
      taskIdsByKey.get(getItemKey(item)) ?? taskIdsByKey.get(getItemKey({ ...item, title }));
    return { ...item, existingTaskId: taskId ?? null };
  });
}
