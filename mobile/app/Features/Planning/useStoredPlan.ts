import {
  type Block,
  type DailyPlan,
  getPlanProgress,
  getWorkDate,
  listPlanDayBlocks,
  type LocalDate,
  type PlanProgress,
  selectIncludedBlocks,
  toInstantRange,
} from '@daylark/core';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useUser } from '@Hooks/useUser';
import { useMemo } from 'react';

import { usePlanChoices } from './usePlanChoices';

export type StoredPlan = {
  plan: DailyPlan | undefined;
  /** The pending draft: as the user shaped it on this phone, or else as the server stored it. */
  proposedBlocks: Pick<Block, 'start' | 'end'>[];
  /** The blocks that an approval wrote and that now lie on the date, in time order. */
  acceptedBlocks: Block[];
  progress: PlanProgress;
};

export function useStoredPlan(date: LocalDate): StoredPlan {
  const profile = useUser();
  const user = useRecordTable('user');
  const dailyPlan = useRecordTable('dailyPlan');
  const block = useRecordTable('block');
  const taskTable = useRecordTable('task');
  const choices = usePlanChoices().choicesByKey[date];

  return useMemo(() => {
    const stored = listPlanDayBlocks({ user, dailyPlan, block }, date);
    const { plan, acceptedBlocks } = stored;
    const proposedBlocks = choices?.isComplete
      ? selectIncludedBlocks(choices.blocks).map(toInstantRange)
      : stored.proposedBlocks;
    const dismissedBlocks = stored.dismissedBlocks.filter(
      ({ start }) => getWorkDate(Date.parse(start), profile) === date,
    );
    return {
      plan,
      proposedBlocks,
      acceptedBlocks,
      progress: getPlanProgress([...acceptedBlocks, ...dismissedBlocks], taskTable),
    };
  }, [profile, user, dailyPlan, block, taskTable, choices, date]);
}
