import type { RecordSet } from '../records/recordSet.ts';
import { type BoardColumn, getItemColumn } from './boardColumns.ts';
import type { GoalSummary } from './goalSummaries.ts';

export type ColumnCounts = Record<BoardColumn, number>;

export type BoardContentCounts = {
  boardCount: number;
  goalCount: number;
  taskCount: number;
  openTaskCount: number;
};

/** How many tasks and goals each column of the board holds. */
export function countColumnItems(
  records: Pick<RecordSet, 'task'>,
  goalSummaries: readonly GoalSummary[],
  boardId: string,
): ColumnCounts {
  const counts = { todo: 0, scheduled: 0, done: 0 };
  records.task.forEach((task) => {
    if (task.boardId === boardId) counts[task.status] += 1;
  });
  for (const summary of goalSummaries) {
    if (summary.goal.boardId === boardId) counts[getItemColumn(summary)] += 1;
  }
  return counts;
}

export function countBoardContents(
  records: Pick<RecordSet, 'task' | 'goal'>,
  boards: readonly { id: string }[],
): BoardContentCounts {
  const boardIds = new Set(boards.map(({ id }) => id));
  const counts = { boardCount: boardIds.size, goalCount: 0, taskCount: 0, openTaskCount: 0 };
  records.goal.forEach(({ boardId }) => {
    if (boardIds.has(boardId)) counts.goalCount += 1;
  });
  records.task.forEach(({ boardId, status }) => {
    if (!boardIds.has(boardId)) return;
    counts.taskCount += 1;
    if (status !== 'done') counts.openTaskCount += 1;
  });
  return counts;
}
