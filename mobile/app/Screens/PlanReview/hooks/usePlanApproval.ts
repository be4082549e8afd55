import { type Block, isPlanStale, toShownBlock } from '@daylark/core';
import type { StoredPlan } from '@Features/Planning/useStoredPlan';
import { useFailedEdits } from '@Features/Sync/useFailedEdits';
import { useIsOnline } from '@Hooks/useIsOnline';
import { useRecords } from '@Hooks/useRecords';
import { useServices } from '@Hooks/useServices';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { useSync } from '@Hooks/useSync';
import { useEffectEvent, useLayoutEffect, useState } from 'react';

export type PlanApproval = {
  approvePlan: () => void;
  /** True until the server has answered or proved unreachable. */
  isApproving: boolean;
  /** The blocks that this screen approved; null before approval and after a refusal. */
  approvedBlocks: Block[] | null;
};

/** `onStale` runs when this device or the server refuses an approval as out of date. */
export function usePlanApproval(
  { plan, proposedBlocks, dismissedBlocks }: StoredPlan,
  onStale: () => void,
): PlanApproval {
  const { clock } = useServices();
  const records = useRecords();
  const isOnline = useIsOnline();
  const submitEdit = useSubmitEdit();
  const { syncRecords, isSyncing } = useSync();
  const { failedEdits, discardEdit } = useFailedEdits();
  const [submittedBlocks, setSubmittedBlocks] = useState<Block[] | null>(null);

  // Retrying a stale approval cannot succeed, so a fresh draft replaces the failed edit. One that
  // has dependent edits stays in SyncBanner, which asks before it discards them.
  const staleEditKey = failedEdits.find(
    ({ edit, error, dependentCount }) =>
      edit.id === plan?.id && error.code === 'plan_stale' && dependentCount === 0,
  )?.key;
  const replaceStaleEdit = useEffectEvent((key: string) => {
    discardEdit(key);
    setSubmittedBlocks(null);
    onStale();
  });
  useLayoutEffect(() => {
    if (staleEditKey) replaceStaleEdit(staleEditKey);
  }, [staleEditKey]);

  function approvePlan(): void {
    if (!plan) return;
    const { id, date } = plan;
    const blocks = [...proposedBlocks, ...dismissedBlocks].map(toShownBlock);
    const fields = { date, blocks, ...(!isOnline && { allowsPartial: true }) };
    if (
      isPlanStale(records, { planId: id, now: clock.now() }) ||
      !submitEdit({ type: 'approvePlan', id, fields })
    ) {
      onStale();
      return;
    }
    setSubmittedBlocks(proposedBlocks);
    void syncRecords();
  }

  // If the server omitted a block, the plan's page shows instead, and its SyncBanner names it.
  const isFullySaved =
    plan?.status === 'approved' && submittedBlocks?.every(({ id }) => records.block.has(id));

  return {
    approvePlan,
    isApproving: isSyncing,
    approvedBlocks: !isSyncing && isFullySaved ? submittedBlocks : null,
  };
}
