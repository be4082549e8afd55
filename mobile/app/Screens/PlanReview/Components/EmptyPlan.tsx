import { EmptyState } from '@Components/EmptyState';
import { LoadingState } from '@Components/LoadingState';
import { PLAN_TEXT } from '@Constants/Text/plan';
import { addDays } from '@daylark/core';
import { useNow } from '@Hooks/useNow';
import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@Types/navigation';
import type { ReactElement } from 'react';

import type { PlanReview } from '../hooks/usePlanReview';

const TEXT = PLAN_TEXT.empty;

type EmptyPlanProps = { review: PlanReview; onQuickAdd: () => void };

/** A plan that was drafted and holds no block. */
export function EmptyPlan({ review, onQuickAdd }: EmptyPlanProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const now = useNow();
  const { period, freeMin } = review.freeTime;
  const hasUnplannedEntries = review.unplannedEntries.length > 0;

  if (review.isDrafting) return <LoadingState text={PLAN_TEXT.drafting} />;
  if (freeMin === 0) {
    return (
      <EmptyState
        compact={hasUnplannedEntries}
        pose="sleeping"
        {...(now >= period.end ? TEXT.dayOver : TEXT.fullyBooked)}
        onAction={() => navigation.navigate('PlanReview', { date: addDays(period.date, 1) })}
      />
    );
  }
  if (hasUnplannedEntries)
    return <EmptyState compact title={TEXT.noBlocksTitle} text={TEXT.noBlocksText} />;
  return (
    <EmptyState
      title={TEXT.noItemsTitle}
      text={TEXT.noItemsText}
      actionLabel={TEXT.addItem}
      onAction={onQuickAdd}
    />
  );
}
