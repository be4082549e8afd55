import { Banner } from '@Components/Banner';
import { PLAN_TEXT } from '@Constants/Text/plan';
import type { ReactElement } from 'react';

import type { PlanReview } from '../hooks/usePlanReview';

/** Says why the draft changed, or why it could not be refreshed. */
export function DraftBanner({ review }: { review: PlanReview }): ReactElement | null {
  const { isOnline, isStale, isDrafting, errorText, refreshCause, regeneratePlan } = review;
  if (!isOnline) return isStale ? <Banner tone="warning" text={PLAN_TEXT.staleOffline} /> : null;
  if (errorText) {
    return (
      <Banner
        tone="error"
        text={errorText}
        actionLabel={PLAN_TEXT.tryAgain}
        onAction={regeneratePlan}
      />
    );
  }
  if (!refreshCause || isDrafting) return null;
  if (review.proposedBlocks.length === 0) {
    return refreshCause === 'refreshed' ? null : (
      <Banner tone="warning" text={PLAN_TEXT.notSaved} />
    );
  }
  const tone = refreshCause === 'approvalRefused' ? 'warning' : 'info';
  return <Banner tone={tone} icon="refresh" text={PLAN_TEXT[refreshCause]} />;
}
