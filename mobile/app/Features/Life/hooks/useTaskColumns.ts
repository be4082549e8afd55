import {
  type Block,
  type BoardColumn,
  filterRecords,
  groupTasksByColumn,
  indexTaskBlocks,
  type Task,
} from '@daylark/core';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useUser } from '@Hooks/useUser';
import { useMemo } from 'react';

type TaskColumns = {
  taskColumns: Record<BoardColumn, Task[]>;
  /** Approved blocks by task id. */
  taskBlocks: ReadonlyMap<string, Block>;
};

/** The tasks of one board or one goal, grouped by column and sorted. */
export function useTaskColumns(parentField: 'boardId' | 'goalId', parentId: string): TaskColumns {
  const taskTable = useRecordTable('task');
  const block = useRecordTable('block');
  const { timeZone } = useUser();
  const taskBlocks = useMemo(() => indexTaskBlocks({ block }), [block]);
  const taskColumns = useMemo(() => {
    const tasks = filterRecords(taskTable, (task) => task[parentField] === parentId);
    return groupTasksByColumn(tasks, { timeZone, taskBlocks });
  }, [taskTable, parentField, parentId, timeZone, taskBlocks]);
  return { taskColumns, taskBlocks };
}
