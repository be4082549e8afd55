import { listTaskRisks, type RecordSet, type TaskRisk } from '@daylark/core';
import { useNow } from '@Hooks/useNow';
import { useRecords } from '@Hooks/useRecords';
import { useDeferredValue } from 'react';

const riskCache = new WeakMap<RecordSet, { now: number; risks: TaskRisk[] }>();

function getCachedRisks(records: RecordSet, now: number): TaskRisk[] {
  const cached = riskCache.get(records);
  if (cached?.now === now) return cached.risks;
  const risks = listTaskRisks(records, { now });
  riskCache.set(records, { now, risks });
  return risks;
}

/**
 * The tasks that cannot be finished in time; null in the first render. All callers share one
 * forecast, which runs in a deferred render, so a tap is painted before it.
 */
export function useTaskRisks(): TaskRisk[] | null {
  const records = useDeferredValue<RecordSet | null>(useRecords(), null);
  const now = useDeferredValue(useNow());
  return records && getCachedRisks(records, now);
}
