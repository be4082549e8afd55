import {
  type Block,
  type BoardColumn,
  type BoardItem,
  getItemColumn,
  getItemRecord,
} from '@daylark/core';
import { useGoalSummaries } from '@Features/Life/hooks/useGoalSummaries';
import { useTaskColumns } from '@Features/Life/hooks/useTaskColumns';
import { useMemo, useState } from 'react';

type BoardItems = {
  /** Each column's goals, then its tasks. */
  columns: Record<BoardColumn, BoardItem[]>;
  taskBlocks: ReadonlyMap<string, Block>;
  /** Shows a task first in To do until the screen closes, since an undated one would sort last. */
  pinTask: (taskId: string) => void;
};

/** The most recently pinned task comes first, and the other items keep their order. */
function sortPinnedFirst(items: BoardItem[], pinnedIds: readonly string[]): BoardItem[] {
  if (pinnedIds.length === 0) return items;
  const getPinIndex = (item: BoardItem): number => pinnedIds.indexOf(getItemRecord(item).id);
  return [...items].sort((first, second) => getPinIndex(second) - getPinIndex(first));
}

export function useBoardItems(boardId: string): BoardItems {
  const goalSummaries = useGoalSummaries();
  const { taskColumns, taskBlocks } = useTaskColumns('boardId', boardId);
  const [pinnedIds, setPinnedIds] = useState<string[]>([]);

  const columns = useMemo(() => {
    const listGoals = (column: BoardColumn): BoardItem[] =>
      goalSummaries.filter(
        (item) => item.goal.boardId === boardId && getItemColumn(item) === column,
      );
    return {
      todo: sortPinnedFirst(listGoals('todo').concat(taskColumns.todo), pinnedIds),
      scheduled: listGoals('scheduled').concat(taskColumns.scheduled),
      done: listGoals('done').concat(taskColumns.done),
    };
  }, [boardId, goalSummaries, taskColumns, pinnedIds]);

  return { columns, taskBlocks, pinTask: (taskId) => setPinnedIds((ids) => [...ids, taskId]) };
}
