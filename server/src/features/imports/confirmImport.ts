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
  moveImportedTask,
} from '@daylark/core';
import { sql } from 'drizzle-orm';

import { loadRecords } from '../../db/records.ts';
import type { UserTransaction } from '../../db/runUserTransaction.ts';
import { RecordLoader } from '../edits/recordLoader.ts';
import { getItemKey, markExistingItems } from './existingTasks.ts';
import { insertImportedEvents } from './importedEvents.ts';
import { getStoredImport, matchImport } from './importStore.ts';
import { importedItems, importJobs } from './tables.ts';

/** Adds or moves the items' tasks and events. Confirming an import that is done changes nothing. */
export async function confirmImport(
  tx: UserTransaction,
  id: string,
  confirmation: ImportConfirmation,
): Promise<void> {
  const { db, user } = tx;
  const storedImport = await getStoredImport(db, user.id, id);
  const { status, courseKey } = storedImport;
  if (status === 'done') return;
  if (status !== 'review') {
    throw new DomainError('invalid_state', `Import ${id} has status ${status}, not review.`);
  }

  // Another import can have added an item since the client fetched this review.
  const job = await markExistingItems(db, user, storedImport);
  const sourceItems = [...job.items, ...job.otherItems];
  const confirmedItems = confirmation.items
    .map((item) => ({ ...item, source: sourceItems[item.sourceIndex ?? -1] ?? null }))
    .filter(({ source, allowsDuplicate }) => allowsDuplicate || !source?.existingTaskId);
  const moves = confirmedItems.flatMap(({ source, ...item }) =>
    item.movesTask && source?.movedTaskId ? [{ taskId: source.movedTaskId, item, source }] : [],
  );
  const items = confirmedItems.filter(
    ({ movesTask, source }) => !(movesTask && source?.movedTaskId),
  );
  const moveChanges = await new RecordLoader(tx).runWithRecords((storedRecords) => {
    const moveContext = new EditContext(storedRecords, tx.now);
    for (const { taskId, item } of moves) moveImportedTask(moveContext, taskId, item);
    return moveContext.listChanges();
  });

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
  const { eventCount, eventIds } = await insertImportedEvents(tx, context, {
    ...confirmation,
    items,
  });
  const itemKeysByTaskId = new Map(moves.map(({ taskId, source }) => [taskId, getItemKey(source)]));
  for (const [index, { source, ...item }] of items.entries()) {
    const taskId = randomUUID();
    insertTask(context, taskId, {
      ...getImportedTaskDates(item, user.timeZone),
      boardId,
      title: getImportedTaskTitle(item, source),
      hasHardDeadline: isPreparationItem(item, source),
      notes: source && source.sourceLine !== item.title ? source.sourceLine : null,
      estimateMin: estimates[item.type],
      sourceImportId: id,
      eventId: eventIds[index],
    });
    if (source) itemKeysByTaskId.set(taskId, getItemKey(source));
  }

  await tx.saveChanges([...moveChanges, ...context.listChanges()]);
  const importedRows = [...itemKeysByTaskId].map(([taskId, itemKey]) => ({
    taskId,
    userId: user.id,
    itemKey,
    courseKey,
  }));
  if (importedRows.length > 0) {
    await db
      .insert(importedItems)
      .values(importedRows)
      .onConflictDoUpdate({
        target: importedItems.taskId,
        set: { itemKey: sql`excluded.item_key`, courseKey },
      });
  }
  const result = { boardId, taskCount: items.length, eventCount, movedCount: moves.length };
  await db.update(importJobs).set({ status: 'done', result }).where(matchImport(user.id, id));
}
