import { type GoalSummary, listGoalSummaries } from '@daylark/core';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useMemo } from 'react';

import { useWorkDate } from './useWorkDate';

export function useGoalSummaries(): GoalSummary[] {
  const user = useRecordTable('user');
  const goal = useRecordTable('goal');
  const block = useRecordTable('block');
  const today = useWorkDate();
  return useMemo(() => listGoalSummaries({ user, goal, block }, today), [user, goal, block, today]);
}
