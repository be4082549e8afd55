import { Banner } from '@Components/Banner';
import { Screen } from '@Components/Screen';
import { WEEK_TEXT } from '@Constants/Text/week';
import type { LocalDate } from '@daylark/core';
import { SyncBanner } from '@Features/Sync/SyncBanner';
import { QuickAddSheet } from '@Features/Tasks/QuickAddSheet';
import { type ReactElement, useState } from 'react';

import { usePlanReview } from '../hooks/usePlanReview';
import { DraftBanner } from './DraftBanner';
import { EmptyPlan } from './EmptyPlan';
import { MissingPlan } from './MissingPlan';
import { PlanActions } from './PlanActions';
import { PlanSuccess } from './PlanSuccess';
import { PlanSummary } from './PlanSummary';
import { PlanTimeline } from './PlanTimeline';
import { UnplannedSection } from './UnplannedSection';

export function PlanPage({ title, date }: { title: string; date: LocalDate }): ReactElement {
  const review = usePlanReview(date);
  const [isQuickAddVisible, setIsQuickAddVisible] = useState(false);
  const { plan, approvedBlocks, timeline } = review;

  if (!plan) {
    return (
      <Screen title={title}>
        <MissingPlan review={review} />
      </Screen>
    );
  }
  if (approvedBlocks) return <PlanSuccess title={title} plan={plan} blocks={approvedBlocks} />;

  const hasBlocks = timeline.length > 0;
  return (
    <Screen title={title} footer={hasBlocks && <PlanActions review={review} />}>
      <SyncBanner />
      <DraftBanner review={review} />
      {review.planOtherTasks && (
        <Banner
          tone="info"
          icon="beach"
          text={WEEK_TEXT.dayOffPlan}
          actionLabel={WEEK_TEXT.planOtherTasks}
          onAction={review.planOtherTasks}
        />
      )}
      {hasBlocks ? (
        <>
          <PlanSummary review={review} />
          <PlanTimeline review={review} />
        </>
      ) : (
        <EmptyPlan review={review} onQuickAdd={() => setIsQuickAddVisible(true)} />
      )}
      {(hasBlocks || !review.isDrafting) && <UnplannedSection review={review} />}
      <QuickAddSheet visible={isQuickAddVisible} onClose={() => setIsQuickAddVisible(false)} />
    </Screen>
  );
}
