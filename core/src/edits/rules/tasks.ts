import type { InferType } from 'yup';

import { getFollowingStartDate } from '../../imports/importedRecords.ts';
import { getUser } from '../../records/index.ts';
import type { Block, CalendarEvent, Task, taskSchema, TaskStatus } from '../../schemas/index.ts';
import { getDefaultBoard } from '../defaults.ts';
import type { EditContext } from '../editContext.ts';
import { dismissBlock, isUpcoming, listSubjectBlocks, syncTaskStatus } from './blocks.ts';
import { completeEndedSession, releaseBlocks, restoreBlocks } from './completion.ts';

type TaskInput = InferType<typeof taskSchema> & Partial<Pick<Task, 'sourceImportId' | 'eventId'>>;

export function assertParentsExist(
  context: EditContext,
  { boardId, goalId }: Pick<TaskInput, 'boardId' | 'goalId'>,
): void {
  if (boardId) context.getRecord('board', boardId, 'boardId');
  if (goalId) context.getRecord('goal', goalId, 'goalId');
}

/** Without a `boardId` the task joins its goal's board, else the default board. */
export function insertTask(context: EditContext, id: string, fields: TaskInput): void {
  assertParentsExist(context, fields);
  const goal = context.findRecord('goal', fields.goalId);
  const isDone = fields.status === 'done';
  context.insertRecord('task', {
    id,
    boardId: fields.boardId ?? goal?.boardId ?? getDefaultBoard(context.initialRecords).id,
    goalId: fields.goalId ?? null,
    title: fields.title,
    notes: fields.notes ?? null,
    due: fields.due ?? null,
    hasHardDeadline: fields.hasHardDeadline ?? false,
    isSingleSession: fields.isSingleSession ?? false,
    recurrence: fields.recurrence ?? null,
    recurrenceTimeZone: null,
    startDate: fields.startDate ?? null,
    estimateMin: fields.estimateMin ?? null,
    status: isDone ? 'done' : 'todo',
    sourceImportId: fields.sourceImportId ?? null,
    eventId: fields.eventId ?? null,
    createdAt: context.nowInstant,
    completedAt: isDone ? context.nowInstant : null,
  });
}

export function moveTaskDue(context: EditContext, task: Task, due: Task['due']): void {
  const startDate = getFollowingStartDate(task, due, getUser(context.initialRecords).timeZone);
  context.updateRecord('task', task.id, { due, startDate });
}

/** Makes each unfinished task that prepares for the event due at the event's start. */
export function syncTasksWithEvent(
  context: EditContext,
  { id, start }: Pick<CalendarEvent, 'id' | 'start'>,
): void {
  for (const task of context.listByField('task', 'eventId', [id])) {
    if (task.status !== 'done') moveTaskDue(context, task, start);
  }
}

/** Returns the blocks that it dismissed. */
export function unscheduleTask(context: EditContext, taskId: string): Block[] {
  const blocks = listSubjectBlocks(context, 'taskId', taskId).filter((block) =>
    isUpcoming(context, block),
  );
  for (const block of blocks) dismissBlock(context, block);
  return blocks;
}

/** Finishes, reopens or unschedules a task. Only its blocks can make it `scheduled`. */
export function setTaskStatus(context: EditContext, task: Task, status: TaskStatus): void {
  if (status === task.status) return;
  const blocks = listSubjectBlocks(context, 'taskId', task.id);
  if (status === 'done') {
    context.updateRecord('task', task.id, { status, completedAt: context.nowInstant });
    completeEndedSession(context, blocks);
    releaseBlocks(context, blocks);
  } else if (task.status === 'done') {
    context.updateRecord('task', task.id, { status: 'todo', completedAt: null });
    restoreBlocks(context, blocks);
  } else if (status === 'todo') {
    unscheduleTask(context, task.id);
  }
  syncTaskStatus(context, task.id);
}
