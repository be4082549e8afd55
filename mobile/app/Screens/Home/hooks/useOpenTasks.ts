import { type Block, getMissedTaskBlocks, listOpenTasks, type Task } from '@daylark/core';
import { useNow } from '@Hooks/useNow';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useMemo } from 'react';

type OpenTasks = { tasks: Task[]; missedBlocksByTaskId: ReadonlyMap<string, Block> };

export function useOpenTasks(): OpenTasks {
  const user = useRecordTable('user');
  const task = useRecordTable('task');
  const block = useRecordTable('block');
  const now = useNow();
  return useMemo(() => {
    const records = { user, task, block };
    return {
      tasks: listOpenTasks(records, now),
      missedBlocksByTaskId: getMissedTaskBlocks(records, now),
    };
  }, [user, task, block, now]);
}
