import { EmptyState } from '@Components/EmptyState';
import { LoadingState } from '@Components/LoadingState';
import { ERROR_TEXT } from '@Constants/Text/errors';
import { PLAN_TEXT } from '@Constants/Text/plan';
import type { ReactElement } from 'react';

import type { PlanReview } from '../hooks/usePlanReview';

const TEXT = PLAN_TEXT.empty;

/** The loading, offline and error states of a date that has no plan yet. */
export function MissingPlan({ review }: { review: PlanReview }): ReactElement {
  if (review.isDrafting) return <LoadingState text={PLAN_TEXT.drafting} />;
  if (!review.isOnline)
    return <EmptyState pose="sleeping" title={TEXT.offlineTitle} text={TEXT.offlineText} />;
  return (
    <EmptyState
      title={TEXT.errorTitle}
      text={review.errorText ?? ERROR_TEXT.unknown}
      actionLabel={PLAN_TEXT.tryAgain}
      onAction={review.regeneratePlan}
    />
  );
}
