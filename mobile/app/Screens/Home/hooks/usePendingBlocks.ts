import {
  draftForReview,
  type Interval,
  type LocalDate,
  type RecordSet,
  selectIncludedBlocks,
  toInterval,
} from '@daylark/core';
import { usePlanChoices } from '@Features/Planning/usePlanChoices';
import type { StoredPlan } from '@Features/Planning/useStoredPlan';
import { useNow } from '@Hooks/useNow';
import { useRecords } from '@Hooks/useRecords';
import { useDeferredValue, useMemo } from 'react';

/**
 * The blocks that Plan Review would show for a pending draft; empty without one. The draft runs in a
 * deferred render, so the first render returns the stored blocks.
 */
export function usePendingBlocks(date: LocalDate, { proposedBlocks }: StoredPlan): Interval[] {
  const records = useDeferredValue<RecordSet | null>(useRecords(), null);
  const now = useDeferredValue(useNow());
  const choices = useDeferredValue(usePlanChoices().choicesByKey[date]);
  const isPending = proposedBlocks.length > 0;
  const draft = useMemo(
    () => (records && isPending ? draftForReview(records, { date, now, choices }) : null),
    [records, isPending, date, now, choices],
  );
  return draft ? selectIncludedBlocks(draft.blocks) : proposedBlocks.map(toInterval);
}
