import type { Edit, EntityName, RecordChange, RecordSet } from '@daylark/core';

import type { ApiError } from './apiError';

export type QueuedEdit = {
  /** Sent as the `Idempotency-Key` of every attempt. */
  key: string;
  edit: Edit;
  /** Epoch milliseconds. It is `now` for every local replay and, as `Edited-At`, for the server. */
  queuedAt: number;
  /** Names the edited record if the edit fails, when the record may no longer exist. */
  title: string | null;
  createdIds: string[];
  /** The parents that the edit moves a record out of. */
  previousParentIds: string[];
  /** The keys of earlier edits that must succeed before this one is sent. */
  dependencyKeys: string[];
  /** The server's refusal; null while the edit is pending. */
  error: ApiError | null;
};

export type EditQueue = readonly QueuedEdit[];

type QueuedEditInput = Pick<QueuedEdit, 'key' | 'edit' | 'queuedAt'> & {
  /** The records before the edit. */
  records: RecordSet;
  changes: readonly RecordChange[];
  queue: EditQueue;
};

export function createQueuedEdit(input: QueuedEditInput): QueuedEdit {
  const { key, edit, queuedAt, records, changes, queue } = input;
  const editJson = JSON.stringify(edit);
  const deletedIds = new Set(changes.filter(({ record }) => !record).map(({ id }) => id));
  // If a move out of a parent fails, deleting that parent would delete the moved record too.
  const dependencies = listPendingEdits(queue).filter(
    ({ createdIds, previousParentIds }) =>
      createdIds.some((id) => editJson.includes(id)) ||
      previousParentIds.some((id) => deletedIds.has(id)),
  );
  return {
    key,
    edit,
    queuedAt,
    title: findTitle(edit, records, changes),
    createdIds: changes.filter(({ entity, id }) => !records[entity].has(id)).map(({ id }) => id),
    previousParentIds: listPreviousParentIds(records, changes),
    dependencyKeys: dependencies.map((dependency) => dependency.key),
    error: null,
  };
}

/** Lark's Confirm and its editor create a record under one id, so the later one updates it. */
export function toUpdateEdit({ type, id, fields }: Edit): Edit | null {
  if (type === 'createEvent')
    return { type: 'updateEvent', id, fields: { ...fields, scope: 'all' } };
  return type === 'createTask' ? { type: 'updateTask', id, fields } : null;
}

/** The edits to show and send: those that have not failed and do not depend on a failed one. */
export function listPendingEdits(queue: EditQueue): EditQueue {
  const failedKeys = queue.filter(({ error }) => error).map(({ key }) => key);
  return omitWithDependents(queue, failedKeys);
}

/** Removes the edits with `keys` and all that depend on them, directly or transitively. */
export function omitWithDependents(queue: EditQueue, keys: readonly string[]): EditQueue {
  if (keys.length === 0) return queue;
  const omittedKeys = new Set(keys);
  for (const { key, dependencyKeys } of queue) {
    if (dependencyKeys.some((dependencyKey) => omittedKeys.has(dependencyKey))) {
      omittedKeys.add(key);
    }
  }
  return queue.filter(({ key }) => !omittedKeys.has(key));
}

function findTitle(
  edit: Edit,
  records: RecordSet,
  changes: readonly RecordChange[],
): string | null {
  const id = edit.type === 'acceptSlotOffer' ? edit.fields.eventId : edit.id;
  for (const change of changes) {
    if (change.id !== id || change.entity === 'user') continue;
    const record = change.record ?? records[change.entity].get(id);
    if (record && 'title' in record) return record.title;
    if (record && 'name' in record) return record.name;
  }
  return null;
}

function listPreviousParentIds(records: RecordSet, changes: readonly RecordChange[]): string[] {
  const parentIds: string[] = [];
  const idFieldNames: Partial<Record<EntityName, string[]>> = {};
  for (const { entity, id, record } of changes) {
    const previous: Record<string, unknown> | undefined = records[entity].get(id);
    const fields: Record<string, unknown> | null = record;
    if (!previous || !fields) continue;
    idFieldNames[entity] ??= Object.keys(fields).filter((name) => name.endsWith('Id'));
    for (const name of idFieldNames[entity]) {
      const value = previous[name];
      if (value !== fields[name] && typeof value === 'string') parentIds.push(value);
    }
  }
  return parentIds;
}
