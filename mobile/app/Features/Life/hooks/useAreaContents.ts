import {
  type Board,
  type BoardContentCounts,
  countBoardContents,
  type GoalSummary,
  listBoards,
} from '@daylark/core';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useMemo } from 'react';

export type AreaContents = { boards: Board[]; goals: GoalSummary[]; counts: BoardContentCounts };

/** `goalSummaries` covers all areas, so that a grid of areas computes it once. */
export function useAreaContents(areaId: string, goalSummaries: GoalSummary[]): AreaContents {
  const board = useRecordTable('board');
  const goal = useRecordTable('goal');
  const task = useRecordTable('task');

  return useMemo(() => {
    const boards = listBoards({ board }, areaId);
    return {
      boards,
      goals: goalSummaries.filter((summary) => board.get(summary.goal.boardId)?.areaId === areaId),
      counts: countBoardContents({ goal, task }, boards),
    };
  }, [areaId, board, goal, task, goalSummaries]);
}
