import { DomainError } from '../../schemas/index.ts';
import type { EditContext } from '../editContext.ts';
import { removeSubjectBlocks } from './blocks.ts';

type RecordList = readonly { id: string }[];

/** Typed to accept a nullable reference in `has`; it never contains null. */
function toIdSet(records: RecordList): ReadonlySet<string | null> {
  return new Set(records.map(({ id }) => id));
}

export function deleteTasks(context: EditContext, tasks: RecordList): void {
  removeSubjectBlocks(context, 'taskId', toIdSet(tasks));
  for (const { id } of tasks) context.deleteRecord('task', id);
}

/** The tasks of a deleted goal stay on their boards. */
export function deleteGoals(context: EditContext, goals: RecordList): void {
  const goalIds = toIdSet(goals);
  removeSubjectBlocks(context, 'goalId', goalIds);
  for (const task of context.listRecords('task', ({ goalId }) => goalIds.has(goalId))) {
    context.updateRecord('task', task.id, { goalId: null });
  }
  for (const { id } of goals) context.deleteRecord('goal', id);
}

export function deleteBoards(context: EditContext, boards: RecordList): void {
  const boardIds = toIdSet(boards);
  if (context.listRecords('board').every(({ id }) => boardIds.has(id))) {
    throw new DomainError('last_board', 'id: the deletion would leave no board.', 'id');
  }
  const isOnDeletedBoard = ({ boardId }: { boardId: string }): boolean => boardIds.has(boardId);
  deleteTasks(context, context.listRecords('task', isOnDeletedBoard));
  deleteGoals(context, context.listRecords('goal', isOnDeletedBoard));
  for (const { id } of boards) context.deleteRecord('board', id);
}
