import {
  applyChanges,
  applyEdit,
  DomainError,
  type Edit,
  listNewRisks,
  type RecordSet,
  type Task,
} from '@daylark/core';
import { useNow } from '@Hooks/useNow';
import { useRecords } from '@Hooks/useRecords';
import { useDeferredValue, useMemo } from 'react';

/** Null if the rules refuse `edit`, as they may while a form is incomplete. */
function simulateEdit(records: RecordSet, edit: Edit, now: number): RecordSet | null {
  try {
    return applyChanges(records, applyEdit(records, edit, now));
  } catch (error) {
    if (error instanceof DomainError) return null;
    throw error;
  }
}

/** The tasks that are on time and would not be after `edit`. Each new `edit` costs a deferred forecast. */
export function useNewlyAtRiskTasks(edit: Edit | null): Task[] {
  const records = useDeferredValue(useRecords());
  const now = useDeferredValue(useNow());
  const deferredEdit = useDeferredValue(edit, null);
  return useMemo(() => {
    const changedRecords = deferredEdit && simulateEdit(records, deferredEdit, now);
    const risks = changedRecords ? listNewRisks(records, changedRecords, now) : [];
    return risks.flatMap(({ taskId }) => records.task.get(taskId) ?? []);
  }, [records, deferredEdit, now]);
}
