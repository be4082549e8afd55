import { randomUUID } from 'node:crypto';

import {
  DEFAULT_IMPORT_ESTIMATES,
  DomainError,
  EditContext,
  getDefaultBoard,
  getImportedTaskDates,
  getImportedTaskTitle,
  type ImportConfirmation,
  insertTask,
  isPreparationItem,
} from '@daylark/core';
import { sql } from 'drizzle-orm';

import { loadRecords } from '../../db/records.ts';
import type { UserTransaction } from '../../db/runUserTransaction.ts';
import { getItemKey, markExistingItems } from './existingTasks.ts';
import { insertImportedEvents } from './importedEvents.ts';
import { getStoredImport, matchImport } from './importStore.ts';
import { importedItems, importJobs } from './tables.ts';

/** Adds the items' tasks and events. Confirming an import that is already done adds nothing. */
export async function confirmImport(
  tx: UserTransaction,
  id: string,
  confirmation: ImportConfirmation,
): Promise<void> {
  const { db, user } = tx;
  const { status, items: extractedItems } = await getStoredImport(db, user.id, id);
  if (status === 'done') return;
  if (status !== 'review') {
    throw new DomainError('invalid_state', `Import ${id} has status ${status}, not review.`);
  }

  // Another import can have added an item since the client fetched this review.
  const sourceItems = await markExistingItems(db, user, extractedItems);
  const items = confirmation.items
    .map((item) => ({ ...item, source: sourceItems[item.sourceIndex ?? -1] ?? null }))
    .filter(({ source, allowsDuplicate }) => allowsDuplicate || !source?.existingTaskId);

  // New tasks and events get random ids, so no stored one can collide with them.
  const records = await loadRecords(db, user.id, {
    area: true,
    board: true,
    calendar: true,
    task: sql`false`,
    event: sql`false`,
  });
  const context = new EditContext(records, tx.now);
  const boardId = confirmation.boardId ?? getDefaultBoard(records).id;
  const estimates = { ...DEFAULT_IMPORT_ESTIMATES, ...confirmation.estimates };
  const importedRows: (typeof importedItems.$inferInsert)[] = [];
  for (const { source, ...item } of items) {
    const taskId = randomUUID();
    insertTask(context, taskId, {
      ...getImportedTaskDates(item, user.timeZone),
      boardId,
      title: getImportedTaskTitle(item, source),
      hasHardDeadline: isPreparationItem(item, source),
      notes: source && source.sourceLine !== item.title ? source.sourceLine : null,
      estimateMin: estimates[item.type],
      sourceImportId: id,
    });
    if (source) importedRows.push({ taskId, userId: user.id, itemKey: getItemKey(source) });
  }
  const eventCount = await insertImportedEvents(tx, context, { ...confirmation, items });

  await tx.saveChanges(context.listChanges());
  if (importedRows.length > 0) await db.insert(importedItems).values(importedRows);
  await db
    .update(importJobs)
    .set({ status: 'done', result: { boardId, taskCount: items.length, eventCount } })
    .where(matchImport(user.id, id));
}
