import {
  applyChanges,
  applyEdit,
  type Edit,
  getEditEntity,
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
import { createRecordDraft } from './recordDraft';

/** One user's data on this device. `records` and `pendingIds` derive from the other two fields. */
export type Replica = {
  serverRecords: RecordSet;
  editQueue: EditQueue;
  /** `serverRecords` with the pending edits applied. */
  records: RecordSet;
  pendingIds: ReadonlySet<string>;
};

export function createReplica(serverRecords: RecordSet, editQueue: EditQueue): Replica {
  const draft = createRecordDraft(serverRecords);
  const pendingIds = new Set<string>();
  for (const queuedEdit of listPendingEdits(editQueue)) {
    const changes = replayEdit(draft.getView(), queuedEdit);
    draft.applyChanges(changes);
    listEditedIds(queuedEdit.edit, changes).forEach((id) => pendingIds.add(id));
  }
  return { serverRecords, editQueue, records: draft.toRecordSet(), pendingIds };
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
