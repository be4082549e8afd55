import { listOpenTasks, type Task } from '@daylark/core';
import { useNow } from '@Hooks/useNow';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useMemo } from 'react';

export function useOpenTasks(): Task[] {
  const user = useRecordTable('user');
  const task = useRecordTable('task');
  const now = useNow();
  return useMemo(() => listOpenTasks({ user, task }, now), [user, task, now]);
}
