import {
  type Block,
  getGoalSummary,
  type Goal,
  type GoalSummary,
  type GoalWeek,
  listCurrentSessions,
  listGoalWeeks,
} from '@daylark/core';
import { useWorkDate } from '@Features/Life/hooks/useWorkDate';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useMemo } from 'react';

type GoalActivity = { summary: GoalSummary; weeks: GoalWeek[]; sessions: Block[] };

const CHART_WEEK_COUNT = 6;

export function useGoalActivity(goal: Goal): GoalActivity {
  const user = useRecordTable('user');
  const block = useRecordTable('block');
  const today = useWorkDate();

  return useMemo(() => {
    const records = { user, block };
    return {
      summary: getGoalSummary(records, goal, today),
      weeks: listGoalWeeks(records, goal, { today, weekCount: CHART_WEEK_COUNT }),
      sessions: listCurrentSessions(records, goal, today),
    };
  }, [user, block, goal, today]);
}
