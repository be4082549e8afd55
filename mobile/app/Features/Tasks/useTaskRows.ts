import { type Block, getMissedTaskBlocks, isTaskOverdue, type Task } from '@daylark/core';
import { useTaskRisks } from '@Features/Planning/useTaskRisks';
import { useNow } from '@Hooks/useNow';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useUser } from '@Hooks/useUser';
import { useMemo } from 'react';

import type { TaskOutlook } from './TaskRow';

export type TaskRowData = { task: Task; block?: Block; outlook?: TaskOutlook };

/** Pairs each of the open `tasks` with its missed block and with whether it is on track. */
export function useTaskRows(tasks: readonly Task[]): TaskRowData[] {
  const block = useRecordTable('block');
  const taskTable = useRecordTable('task');
  const now = useNow();
  const { timeZone } = useUser();
  const risks = useTaskRisks();
  const missedBlocks = useMemo(
    () => getMissedTaskBlocks({ block, task: taskTable }),
    [block, taskTable],
  );
  const riskIds = new Set(risks?.map(({ taskId }) => taskId));

  function getOutlook(task: Task): TaskOutlook | undefined {
    if (isTaskOverdue(task, { now, timeZone })) return 'overdue';
    if (!task.due || !risks) return undefined;
    if (riskIds.has(task.id)) return 'atRisk';
    return task.estimateMin === null && task.status === 'todo' ? 'unknown' : 'onTrack';
  }

  return tasks.map((task) => ({
    task,
    block: missedBlocks.get(task.id),
    outlook: getOutlook(task),
  }));
}
