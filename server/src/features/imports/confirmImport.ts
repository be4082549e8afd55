import { randomUUID } from 'node:crypto';

import {
  DEFAULT_IMPORT_ESTIMATES,
  DomainError,
  EditContext,
  getDefaultBoard,
  getImportedTaskDates,
  type ImportConfirmation,
  insertTask,
} from '@daylark/core';

import { loadRecords } from '../../db/records.ts';
import type { UserTransaction } from '../../db/runUserTransaction.ts';
import { getItemKey } from './existingTasks.ts';
import { getStoredImport, matchImport } from './importStore.ts';
import { importedItems, importJobs } from './tables.ts';

/** Adds a task for each item. Confirming an import that is already done adds nothing. */
export async function confirmImport(
  tx: UserTransaction,
  id: string,
  confirmation: ImportConfirmation,
): Promise<void> {
  const { db, user } = tx;
  const { status, items: sourceItems } = await getStoredImport(db, user.id, id);
  if (status === 'done') return;
  if (status !== 'review') {
    throw new DomainError('invalid_state', `Import ${id} has status ${status}, not review.`);
  }

  const records = await loadRecords(db, user.id, { area: true, board: true });
  const context = new EditContext(records, tx.now);
  const boardId = confirmation.boardId ?? getDefaultBoard(records).id;
  const estimates = { ...DEFAULT_IMPORT_ESTIMATES, ...confirmation.estimates };
  const importedRows: (typeof importedItems.$inferInsert)[] = [];
  for (const item of confirmation.items) {
    const taskId = randomUUID();
    const source = item.sourceIndex === null ? undefined : sourceItems[item.sourceIndex];
    insertTask(context, taskId, {
      ...getImportedTaskDates(item, user.timeZone),
      boardId,
      title: item.title,
      notes: source && source.sourceLine !== item.title ? source.sourceLine : null,
      estimateMin: estimates[item.type],
      sourceImportId: id,
    });
    if (source) importedRows.push({ taskId, userId: user.id, itemKey: getItemKey(source) });
  }

  await tx.saveChanges(context.listChanges());
  if (importedRows.length > 0) await db.insert(importedItems).values(importedRows);
  await db
    .update(importJobs)
    .set({ status: 'done', result: { boardId, taskCount: confirmation.items.length } })
    .where(matchImport(user.id, id));
}
