import { type Edit, finishesTask } from '@daylark/core';

import type { Replica } from '../Store/replica';

/**
 * An edit of a block that exists only in the queue is dropped if the server refuses that block.
 * When such an edit finishes or reopens a task, this adds an independent edit of the task.
 */
export function addTaskStatusEdit({ records, serverRecords }: Replica, edit: Edit): Edit[] {
  if (edit.type !== 'updateBlock' || serverRecords.block.get(edit.id)?.eventId) return [edit];
  const block = records.block.get(edit.id);
  if (!block?.taskId) return [edit];
  const isDone =
    edit.fields.status === 'completed' && finishesTask(records, block, Date.parse(block.start));
  const isReopened = block.status === 'completed' && edit.fields.status !== 'dismissed';
  if (!isDone && !isReopened) return [edit];
  // Unlike `todo`, `scheduled` reopens a task without dismissing its blocks.
  return [
    edit,
    { type: 'updateTask', id: block.taskId, fields: { status: isDone ? 'done' : 'scheduled' } },
  ];
}
