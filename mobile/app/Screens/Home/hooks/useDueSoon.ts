import { listOpenTasks, type TaskRisk } from '@daylark/core';
import { useTaskRisks } from '@Features/Planning/useTaskRisks';
import { type TaskRowData, useTaskRows } from '@Features/Tasks/useTaskRows';
import { useNow } from '@Hooks/useNow';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useMemo } from 'react';

const DUE_SOON_DAY_COUNT = 7;
const MAX_RISK_CARD_COUNT = 2;

/** The earliest `risks` get a card instead of a row. A task at risk is listed whenever it is due. */
export function useDueSoon(): { risks: TaskRisk[]; rows: TaskRowData[] } {
  const user = useRecordTable('user');
  const task = useRecordTable('task');
  const block = useRecordTable('block');
  const now = useNow();
  const allRisks = useTaskRisks();
  const risks = allRisks?.slice(0, MAX_RISK_CARD_COUNT) ?? [];

  const urgentTasks = useMemo(
    () => [
      ...listOpenTasks({ user, task, block }, now),
      ...listOpenTasks({ user, task, block }, now, DUE_SOON_DAY_COUNT),
    ],
    [user, task, block, now],
  );
  const riskTasks = allRisks?.flatMap(({ taskId }) => task.get(taskId) ?? []) ?? [];
  const tasks = [...new Set([...urgentTasks, ...riskTasks])].filter(
    ({ id, status }) => status !== 'done' && !risks.some(({ taskId }) => taskId === id),
  );
  return { risks, rows: useTaskRows(tasks) };
}
