import { PLAN_TEXT } from '@Constants/Text/plan';
import { draftPlanForDate, isDayOffDraft, listUnplannedItems, type LocalDate } from '@daylark/core';
import { useDraftRequest } from '@Features/Planning/useDraftRequest';
import { type StoredPlan, useStoredPlan } from '@Features/Planning/useStoredPlan';
import { useIsOnline } from '@Hooks/useIsOnline';
import { useNow } from '@Hooks/useNow';
import { useRecords } from '@Hooks/useRecords';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { useIsFocused } from '@react-navigation/native';
import { showNotice } from '@Utils/showNotice';
import { useEffectEvent, useLayoutEffect, useMemo, useState } from 'react';

import { buildPlanView, type PlanView } from '../buildPlanView';
import { useNextPlanAction } from './useNextPlanAction';
import { type PlanApproval, usePlanApproval } from './usePlanApproval';

/** Why the draft was replaced without a tap on Regenerate. */
type RefreshCause = 'refreshed' | 'approvalRefused';

/** When planning again adds nothing, the notice gives the first of these that applies. */
const NOTICE_CAUSES = ['noFreeTime', 'taskCap', 'noEstimate', 'dismissed'] as const;

export type PlanReview = StoredPlan &
  PlanView &
  PlanApproval & {
    isOnline: boolean;
    isStale: boolean;
    isDrafting: boolean;
    errorText: string | null;
    refreshCause: RefreshCause | null;
    regeneratePlan: () => void;
    /** Null unless the draft omits tasks because its date is a day off. */
    planOtherTasks: (() => void) | null;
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
  const [refreshCause, setRefreshCause] = useState<RefreshCause | null>(null);
  const [includesBacklog, setIncludesBacklog] = useState(false);
  const nextPlanAction = useNextPlanAction(date);
  const { plan } = storedPlan;

  const { view, isStale, needsDraft } = useMemo(() => {
    const { plan } = storedPlan;
    const view = buildPlanView(records, storedPlan, { date, now, includesBacklog });
    const isStale = view.staleBlocks.length > 0;
    const needsDraft =
      !plan ||
      isStale ||
      (view.timeline.length === 0 && draftPlanForDate(records, { date, now }).blocks.length > 0);
    return { view, isStale, needsDraft };
  }, [records, storedPlan, date, now, includesBacklog]);

  // A day that has free time and no block explains every open task, and goes on doing so as it fills.
  const isEmpty = !needsDraft && view.timeline.length === 0 && view.freeTime.freeMin > 0;
  if (isEmpty && !includesBacklog) setIncludesBacklog(true);

  function refreshDraft(cause: RefreshCause | null): void {
    setRefreshCause(cause);
    if (isOnline) void requestDraft();
  }

  const approval = usePlanApproval(storedPlan, () => refreshDraft('approvalRefused'));

  // One request each time the condition becomes true, so a failing server is not polled.
  const shouldDraft = needsDraft && isOnline && isFocused;
  const startDraft = useEffectEvent(() =>
    refreshDraft(isStale ? (refreshCause ?? 'refreshed') : null),
  );
  useLayoutEffect(() => {
    if (shouldDraft) startDraft();
  }, [shouldDraft]);

  function explainNothingAdded(): void {
    const items = listUnplannedItems(records, { date, now, includesBacklog: true });
    const cause = NOTICE_CAUSES.find((candidate) => items.some((item) => item.cause === candidate));
    const action = (cause === 'noFreeTime' || cause === 'taskCap') && nextPlanAction;
    showNotice({ text: PLAN_TEXT.nothingAdded[cause ?? 'noItems'], tone: 'info', ...action });
  }

  async function regeneratePlan(includesAllTasks?: boolean): Promise<void> {
    if (!isOnline) return showNotice({ text: PLAN_TEXT.needsConnection, tone: 'warning' });
    setRefreshCause(null);
    const nextPlan = await requestDraft({ includesAllTasks });
    if (!nextPlan || nextPlan.revision !== plan?.revision) return;
    setIncludesBacklog(true);
    if (nextPlan.status === 'approved') explainNothingAdded();
    else showNotice({ text: PLAN_TEXT.unchanged, tone: 'info' });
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
    planOtherTasks: isDayOffDraft(records, { date }) ? () => void regeneratePlan(true) : null,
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
