import { listTaskRisks, type RecordSet, type TaskRisk } from '@daylark/core';
import { useNow } from '@Hooks/useNow';
import { useRecords } from '@Hooks/useRecords';
import { useDeferredValue } from 'react';

/**
 * The tasks that cannot be finished in time; null in the first render. All callers share one
 * forecast, which runs in a deferred render, so a tap is painted before it.
 */
export function useTaskRisks(): TaskRisk[] | null {
  const records = useDeferredValue<RecordSet | null>(useRecords(), null);
  const now = useDeferredValue(useNow());
  return records && listTaskRisks(records, { now });
}
