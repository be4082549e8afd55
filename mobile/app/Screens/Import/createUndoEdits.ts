import { type Edit, filterRecords, type ImportJob, type RecordSet } from '@daylark/core';

/** Returns no edits if the task's due time is unchanged. */
function createRestoreEdits(id: string, previousRecords: RecordSet, records: RecordSet): Edit[] {
  const task = previousRecords.task.get(id);
  if (!task || task.due === records.task.get(id)?.due) return [];
  const { due, startDate, eventId } = task;
  const taskEdit: Edit = { type: 'updateTask', id, fields: { due, startDate } };
  const event = previousRecords.event.get(eventId ?? '');
  if (!event || event.start === records.event.get(event.id)?.start) return [taskEdit];
  const { start, end } = event;
  return [{ type: 'updateEvent', id: event.id, fields: { start, end } }, taskEdit];
}

/**
 * The edits that revert the confirmation of `job`, given the records before and after it. Empty
 * if the records differ from the counts in `job.result`, as after a failed sync.
 */
export function createUndoEdits(
  { id: importId, items, result }: ImportJob,
  previousRecords: RecordSet,
  records: RecordSet,
): Edit[] {
  const tasks = filterRecords(records.task, (task) => task.sourceImportId === importId);
  const eventIds = [...new Set(tasks.flatMap(({ eventId }) => eventId ?? []))].filter(
    (eventId) => !previousRecords.event.has(eventId),
  );
  const restoreEdits = items.flatMap(({ movedTaskId }) =>
    movedTaskId ? createRestoreEdits(movedTaskId, previousRecords, records) : [],
  );
  const isComplete =
    tasks.length === result?.taskCount &&
    eventIds.length === result.eventCount &&
    restoreEdits.filter(({ type }) => type === 'updateTask').length === result.movedCount;
  if (!isComplete) return [];
  return [
    ...tasks.map(({ id }): Edit => ({ type: 'deleteTask', id, fields: {} })),
    ...eventIds.map((id): Edit => ({ type: 'deleteEvent', id, fields: {} })),
    ...restoreEdits,
  ];
}
