import {
  applyChanges,
  applyEdit,
  type Edit,
  ENTITY_NAMES,
  getEditEntity,
  isSameValue,
  type RecordChange,
  type RecordSet,
} from '@daylark/core';

import {
  createQueuedEdit,
  type EditQueue,
  listPendingEdits,
  type QueuedEdit,
  toUpdateEdit,
} from './editQueue';

/** One user's data on this device. `records` and `pendingIds` derive from the other two fields. */
export type Replica = {
  serverRecords: RecordSet;
  editQueue: EditQueue;
  /** `serverRecords` with the pending edits applied. */
  records: RecordSet;
  pendingIds: ReadonlySet<string>;
};

export function createReplica(serverRecords: RecordSet, editQueue: EditQueue): Replica {
  let records = serverRecords;
  const pendingIds = new Set<string>();
  for (const queuedEdit of listPendingEdits(editQueue)) {
    const changes = replayEdit(records, queuedEdit);
    records = applyChanges(records, changes);
    listEditedIds(queuedEdit.edit, changes).forEach((id) => pendingIds.add(id));
  }
  return { serverRecords, editQueue, records, pendingIds };
}

/**
 * The replica after a pull of `changes`, with `editQueue` left. A table that the server only
 * confirmed keeps its identity, so that screens and forecasts do not compute an edit twice.
 */
export function advanceReplica(
  previous: Replica,
  changes: readonly RecordChange[],
  editQueue: EditQueue,
): Replica {
  const next = createReplica(applyChanges(previous.serverRecords, changes), editQueue);
  const ids = [
    ...new Set([...changes.map(({ id }) => id), ...previous.pendingIds, ...next.pendingIds]),
  ];
  let { records } = previous;
  for (const entity of ENTITY_NAMES) {
    const [previousTable, table] = [records[entity], next.records[entity]];
    const isSame =
      table === previousTable ||
      ids.every((id) => isSameValue(previousTable.get(id), table.get(id)));
    if (!isSame) records = { ...records, [entity]: table };
  }
  return { ...next, records };
}

/** Applies one more edit without replaying the queue. Throws a `DomainError` if a rule refuses. */
export function appendEdit(
  replica: Replica,
  input: Pick<QueuedEdit, 'key' | 'edit' | 'queuedAt'>,
): Replica {
  const { serverRecords, editQueue, records, pendingIds } = replica;
  const isStored = records[getEditEntity(input.edit)].has(input.edit.id);
  const edit = (isStored ? toUpdateEdit(input.edit) : null) ?? input.edit;
  const changes = applyEdit(records, edit, input.queuedAt);
  return {
    serverRecords,
    editQueue: [
      ...editQueue,
      createQueuedEdit({ ...input, edit, records, changes, queue: editQueue }),
    ],
    records: applyChanges(records, changes),
    pendingIds: new Set([...pendingIds, ...listEditedIds(edit, changes)]),
  };
}

function replayEdit(records: RecordSet, { edit, queuedAt }: QueuedEdit): RecordChange[] {
  try {
    return applyEdit(records, edit, queuedAt);
  } catch {
    // The records already hold the edit's result or conflict with it; the server decides which.
    return [];
  }
}

function listEditedIds(edit: Edit, changes: readonly RecordChange[]): string[] {
  return [edit.id, ...changes.map(({ id }) => id)];
}
