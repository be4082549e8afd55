import {
  type Block,
  type BlockStatus,
  type DailyPlan,
  filterRecords,
  getPlanProgress,
  type LocalDate,
  type PlanProgress,
  sumBlockMinutes,
} from '@daylark/core';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useMemo } from 'react';

/** Each list is in time order. */
export type StoredPlan = {
  plan: DailyPlan | undefined;
  proposedBlocks: Block[];
  proposedMin: number;
  /** The blocks that approval wrote, whether upcoming, completed or missed. */
  acceptedBlocks: Block[];
  dismissedBlocks: Block[];
  progress: PlanProgress;
};

export function useStoredPlan(date: LocalDate): StoredPlan {
  const planTable = useRecordTable('dailyPlan');
  const blockTable = useRecordTable('block');
  const taskTable = useRecordTable('task');

  return useMemo(() => {
    const [plan] = filterRecords(
      planTable,
      (record) => record.date === date && record.status !== 'expired',
    );
    const blocks = plan ? filterRecords(blockTable, ({ planId }) => planId === plan.id) : [];
    blocks.sort((first, second) => Date.parse(first.start) - Date.parse(second.start));
    const filterByStatus = (...statuses: BlockStatus[]): Block[] =>
      blocks.filter(({ status }) => statuses.includes(status));
    const proposedBlocks = filterByStatus('proposed');
    return {
      plan,
      proposedBlocks,
      proposedMin: sumBlockMinutes(proposedBlocks),
      acceptedBlocks: filterByStatus('approved', 'completed', 'missed'),
      dismissedBlocks: filterByStatus('dismissed'),
      progress: getPlanProgress(blocks, taskTable),
    };
  }, [planTable, blockTable, taskTable, date]);
}
