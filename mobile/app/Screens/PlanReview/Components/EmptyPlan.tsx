import { EmptyState } from '@Components/EmptyState';
import { PLAN_TEXT } from '@Constants/Text/plan';
import { useNow } from '@Hooks/useNow';
import type { ReactElement } from 'react';

import { useNextPlanAction } from '../hooks/useNextPlanAction';
import type { PlanReview } from '../hooks/usePlanReview';

const TEXT = PLAN_TEXT.empty;

type EmptyPlanProps = { review: PlanReview; onQuickAdd: () => void };

/** A plan that was drafted and holds no block. */
export function EmptyPlan({ review, onQuickAdd }: EmptyPlanProps): ReactElement {
  const now = useNow();
  const { period, freeMin } = review.freeTime;
  const nextPlanAction = useNextPlanAction(period.date);
  const entries = [...review.namedEntries, ...review.backlogEntries];
  const hasUnplannedEntries = entries.length > 0;

  if (freeMin === 0) {
    return (
      <EmptyState
        compact={hasUnplannedEntries}
        pose="sleeping"
        {...(now >= period.end ? TEXT.dayOver : TEXT.fullyBooked)}
        {...nextPlanAction}
      />
    );
  }
  if (hasUnplannedEntries) {
    return entries.every(({ cause }) => cause === 'noFreeTime') ? (
      <EmptyState compact pose="sleeping" {...TEXT.noFit} {...nextPlanAction} />
    ) : (
      <EmptyState compact title={TEXT.noBlocksTitle} text={TEXT.noBlocksText} />
    );
  }
  return (
    <EmptyState
      title={TEXT.noItemsTitle}
      text={TEXT.noItemsText}
      actionLabel={TEXT.addItem}
      onAction={onQuickAdd}
    />
  );
}
