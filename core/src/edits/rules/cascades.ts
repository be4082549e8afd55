import { DomainError } from '../../schemas/index.ts';
import type { EditContext } from '../editContext.ts';
import { removeSubjectBlocks } from './blocks.ts';

type RecordList = readonly { id: string }[];

function listIds(records: RecordList): string[] {
  return records.map(({ id }) => id);
}

export function deleteTasks(context: EditContext, tasks: RecordList): void {
  removeSubjectBlocks(context, 'taskId', listIds(tasks));
  for (const { id } of tasks) context.deleteRecord('task', id);
}

/** The tasks of a deleted goal stay on their boards. */
export function deleteGoals(context: EditContext, goals: RecordList): void {
  const goalIds = listIds(goals);
  removeSubjectBlocks(context, 'goalId', goalIds);
  for (const task of context.listByField('task', 'goalId', goalIds)) {
    context.updateRecord('task', task.id, { goalId: null });
  }
  for (const { id } of goals) context.deleteRecord('goal', id);
}

export function deleteBoards(context: EditContext, boards: RecordList): void {
  const boardIds = listIds(boards);
  if (context.listRecords('board').every(({ id }) => boardIds.includes(id))) {
    throw new DomainError('last_board', 'id: the deletion would leave no board.', 'id');
  }
  deleteTasks(context, context.listByField('task', 'boardId', boardIds));
  deleteGoals(context, context.listByField('goal', 'boardId', boardIds));
  for (const { id } of boards) context.deleteRecord('board', id);
}
