import type { Edit } from '../edits/registry.ts';
import { listGoalBlocks } from '../planning/goalProgress.ts';
import { filterRecords, getUser, type RecordSet } from '../records/recordSet.ts';
import type { Goal, GoalStatus, Task, TaskStatus } from '../schemas/entities/life.ts';
import type { Block, BlockStatus } from '../schemas/entities/plan.ts';
import { getWeekStart } from '../time/dates.ts';
import { toInstant } from '../time/intervals.ts';
import { WEEK_DAY_COUNT } from '../time/units.ts';
import { getWorkDate } from '../time/workWeek.ts';
import { type BoardItem, getItemRecord, isGoalItem } from './boardColumns.ts';

export type UndoableEdits = { edits: Edit[]; undoEdits: Edit[] };

/** Scheduled is absent, because an item enters it only when the user confirms a time. */
type ColumnMove = { column: 'todo' | 'done'; now: number };

export function createTaskStatusEdit(id: string, status: TaskStatus): Edit {
  return { type: 'updateTask', id, fields: { status } };
}

export function createGoalStatusEdits(goal: Goal, status: GoalStatus): UndoableEdits {
  return {
    edits: [{ type: 'updateGoal', id: goal.id, fields: { status } }],
    undoEdits: [{ type: 'updateGoal', id: goal.id, fields: { status: goal.status } }],
  };
}

function createUnscheduleEdits(blocks: readonly Block[], now: number): UndoableEdits {
  const nowInstant = toInstant(now);
  const upcoming = blocks.filter(({ status, end }) => status === 'approved' && end > nowInstant);
  const createEdits = (status: BlockStatus): Edit[] =>
    upcoming.map(({ id }) => ({ type: 'updateBlock', id, fields: { status } }));
  return { edits: createEdits('dismissed'), undoEdits: createEdits('approved') };
}

function createTaskMoveEdits(
  records: RecordSet,
  task: Task,
  { column, now }: ColumnMove,
): UndoableEdits {
  const todoEdit = createTaskStatusEdit(task.id, 'todo');
  const doneEdit = createTaskStatusEdit(task.id, 'done');
  const blocks = filterRecords(records.block, ({ taskId }) => taskId === task.id);
  if (column === 'done') {
    // Finishing the task can complete a session that had ended unmarked.
    const missEdits = blocks
      .filter(
        ({ status, end }) => ['approved', 'missed'].includes(status) && Date.parse(end) <= now,
      )
      .map(({ id }): Edit => ({ type: 'updateBlock', id, fields: { status: 'missed' } }));
    return { edits: [doneEdit], undoEdits: [todoEdit, ...missEdits] };
  }
  if (task.status !== 'done') return { ...createUnscheduleEdits(blocks, now), edits: [todoEdit] };
  // Reopening restores the task's released blocks, so a second edit unschedules it.
  return { edits: blocks.length > 0 ? [todoEdit, todoEdit] : [todoEdit], undoEdits: [doneEdit] };
}

function createGoalMoveEdits(
  records: RecordSet,
  goal: Goal,
  { column, now }: ColumnMove,
): UndoableEdits {
  if (column === 'done') return createGoalStatusEdits(goal, 'done');
  if (goal.status === 'done') return createGoalStatusEdits(goal, 'active');
  const firstDate = getWeekStart(getWorkDate(now, getUser(records)));
  const blocks = listGoalBlocks(records, goal, { firstDate, dayCount: WEEK_DAY_COUNT });
  return createUnscheduleEdits(blocks, now);
}

/** `edits` is empty for a goal whose week is covered by sessions that have all ended. */
export function createColumnMoveEdits(
  records: RecordSet,
  item: BoardItem,
  move: ColumnMove,
): UndoableEdits {
  return isGoalItem(item)
    ? createGoalMoveEdits(records, item.goal, move)
    : createTaskMoveEdits(records, item, move);
}

export function createBoardMoveEdits(item: BoardItem, targetBoardId: string): UndoableEdits {
  const type = isGoalItem(item) ? 'updateGoal' : 'updateTask';
  const { id, boardId } = getItemRecord(item);
  return {
    edits: [{ type, id, fields: { boardId: targetBoardId } }],
    undoEdits: [{ type, id, fields: { boardId } }],
  };
}
