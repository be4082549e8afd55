import {
  compareByCreation,
  filterRecords,
  type Goal,
  GOAL_STATUSES,
  sortByDue,
  type Task,
} from '@daylark/core';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useUser } from '@Hooks/useUser';
import { useMemo } from 'react';

/** Goals by status and unfinished tasks by due date, each then oldest first. */
export function useLifeLists(): { goals: Goal[]; tasks: Task[] } {
  const goalTable = useRecordTable('goal');
  const taskTable = useRecordTable('task');
  const { timeZone } = useUser();

  const goals = useMemo(
    () =>
      GOAL_STATUSES.flatMap((status) =>
        filterRecords(goalTable, (goal) => goal.status === status).sort(compareByCreation),
      ),
    [goalTable],
  );
  const tasks = useMemo(() => {
    const openTasks = filterRecords(taskTable, (task) => task.status !== 'done');
    return sortByDue(openTasks.sort(compareByCreation), timeZone);
  }, [taskTable, timeZone]);

  return { goals, tasks };
}
