import { PLAN_TEXT } from '@Constants/Text/plan';
import { draftPlanForDate, isPlanStale, type LocalDate } from '@daylark/core';
import { useIsOnline } from '@Hooks/useIsOnline';
import { useNow } from '@Hooks/useNow';
import { useRecords } from '@Hooks/useRecords';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { useIsFocused } from '@react-navigation/native';
import { showNotice } from '@Utils/showNotice';
import { useEffectEvent, useLayoutEffect, useMemo, useState } from 'react';

import { buildPlanView, type PlanView } from '../buildPlanView';
import { useDraftRequest } from './useDraftRequest';
import { type PlanApproval, usePlanApproval } from './usePlanApproval';
import { type StoredPlan, useStoredPlan } from './useStoredPlan';

/** Why the draft was replaced without a tap on Regenerate. */
type RefreshCause = 'refreshed' | 'approvalRefused';

export type PlanReview = StoredPlan &
  PlanView &
  PlanApproval & {
    isOnline: boolean;
    isStale: boolean;
    isDrafting: boolean;
    errorText: string | null;
    refreshCause: RefreshCause | null;
    regeneratePlan: () => void;
    setBlockIncluded: (blockId: string, isIncluded: boolean) => void;
    setTaskEstimate: (taskId: string, estimateMin: number) => void;
  };

export function usePlanReview(date: LocalDate): PlanReview {
  const records = useRecords();
  const now = useNow();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const submitEdit = useSubmitEdit();
  const storedPlan = useStoredPlan(date);
  const { requestDraft, isDrafting, errorText } = useDraftRequest(date);
  const approval = usePlanApproval(storedPlan, () => refreshDraft('approvalRefused'));
  const [refreshCause, setRefreshCause] = useState<RefreshCause | null>(null);
  const { plan } = storedPlan;

  const { view, isStale, needsDraft } = useMemo(() => {
    const { plan } = storedPlan;
    const view = buildPlanView(records, storedPlan, { date, now });
    const isStale = plan !== undefined && isPlanStale(records, { planId: plan.id, now });
    const needsDraft =
      !plan ||
      isStale ||
      (view.timeline.length === 0 && draftPlanForDate(records, { date, now }).blocks.length > 0);
    return { view, isStale, needsDraft };
  }, [records, storedPlan, date, now]);

  function refreshDraft(cause: RefreshCause | null): void {
    setRefreshCause(cause);
    if (isOnline) void requestDraft();
  }

  // One request each time the condition becomes true, so a failing server is not polled.
  const shouldDraft = needsDraft && isOnline && isFocused;
  const startDraft = useEffectEvent(() =>
    refreshDraft(isStale ? (refreshCause ?? 'refreshed') : null),
  );
  useLayoutEffect(() => {
    if (shouldDraft) startDraft();
  }, [shouldDraft]);

  async function regeneratePlan(): Promise<void> {
    if (!isOnline) return showNotice({ text: PLAN_TEXT.needsConnection, tone: 'warning' });
    setRefreshCause(null);
    const nextPlan = await requestDraft();
    if (!nextPlan || nextPlan.revision !== plan?.revision) return;
    const text = nextPlan.status === 'approved' ? PLAN_TEXT.nothingToAdd : PLAN_TEXT.unchanged;
    showNotice({ text, tone: 'info' });
  }

  return {
    ...storedPlan,
    ...view,
    ...approval,
    isOnline,
    isStale,
    isDrafting,
    errorText,
    refreshCause,
    regeneratePlan: () => void regeneratePlan(),
    setBlockIncluded(id, isIncluded) {
      submitEdit({
        type: 'updateBlock',
        id,
        fields: { status: isIncluded ? 'proposed' : 'dismissed' },
      });
    },
    setTaskEstimate(id, estimateMin) {
      if (submitEdit({ type: 'updateTask', id, fields: { estimateMin } })) refreshDraft(null);
    },
  };
}
