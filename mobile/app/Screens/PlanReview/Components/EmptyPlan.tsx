import { EmptyState } from '@Components/EmptyState';
import { LoadingState } from '@Components/LoadingState';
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
  const hasUnplannedEntries = review.unplannedEntries.length > 0;

  if (review.isDrafting) return <LoadingState text={PLAN_TEXT.drafting} />;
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
    return review.unplannedEntries.every(({ cause }) => cause === 'noFreeTime') ? (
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
