import { Banner } from '@Components/Banner';
import { Chip } from '@Components/Chip';
import { ChipRow } from '@Components/ChipRow';
import { IconButton } from '@Components/IconButton';
import { Screen } from '@Components/Screen';
import { PLAN_TEXT } from '@Constants/Text/plan';
import { WEEK_TEXT } from '@Constants/Text/week';
import {
  formatRelativeDate,
  formatTimeRange,
  getBlockSubject,
  type LocalDate,
  toInterval,
} from '@daylark/core';
import { SyncBanner } from '@Features/Sync/SyncBanner';
import { QuickAddSheet } from '@Features/Tasks/QuickAddSheet';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import { type ReactElement, useState } from 'react';

import { usePlanApproval } from '../hooks/usePlanApproval';
import { type PlanScope, usePlanReview } from '../hooks/usePlanReview';
import { AddItemSheet } from './AddItemSheet';
import { EmptyPlan } from './EmptyPlan';
import { PlanActions } from './PlanActions';
import { PlanRisks } from './PlanRisks';
import { PlanSuccess } from './PlanSuccess';
import { PlanSummary } from './PlanSummary';
import { PlanTimeline } from './PlanTimeline';
import { UnplannedSection } from './UnplannedSection';

type PlanPageProps = { title: string; scope: PlanScope; onSelectDate: (date: LocalDate) => void };

export function PlanPage({ title, scope, onSelectDate }: PlanPageProps): ReactElement {
  const user = useUser();
  const today = useToday();
  const review = usePlanReview(scope);
  const approval = usePlanApproval(review);
  const [openSheet, setOpenSheet] = useState<'add' | 'quickAdd' | null>(null);
  const { date, otherDates } = scope;
  const { draft } = review;
  const hasTimeline = review.timeline.length > 0;
  const hasUnplannedItems = review.namedEntries.length + review.backlogEntries.length > 0;

  if (approval.successBlocks)
    return <PlanSuccess title={title} date={date} blocks={approval.successBlocks} />;

  function selectDate(nextDate: LocalDate): void {
    review.keepDraft();
    onSelectDate(nextDate);
  }

  return (
    <Screen
      title={title}
      right={
        <IconButton
          icon="plus"
          label={PLAN_TEXT.add.title}
          onPress={() => setOpenSheet(hasUnplannedItems ? 'add' : 'quickAdd')}
        />
      }
      footer={
        (hasTimeline || review.hasChanges) && <PlanActions review={review} approval={approval} />
      }
    >
      {otherDates.length > 0 && (
        <ChipRow scroll>
          {[date, ...otherDates].sort().map((chipDate) => (
            <Chip
              key={chipDate}
              label={formatRelativeDate(chipDate, today, user)}
              selected={chipDate === date}
              onPress={() => selectDate(chipDate)}
            />
          ))}
        </ChipRow>
      )}
      <SyncBanner />
      {approval.wasRefused && (
        <Banner tone="warning" icon="refresh" text={PLAN_TEXT.approvalRefused} />
      )}
      {review.planOtherTasks && (
        <Banner
          tone="info"
          icon="beach"
          text={WEEK_TEXT.dayOffPlan}
          actionLabel={WEEK_TEXT.planOtherTasks}
          onAction={review.planOtherTasks}
        />
      )}
      {hasTimeline ? (
        <>
          <PlanSummary review={review} isApproving={approval.isApproving} />
          <PlanTimeline review={review} />
        </>
      ) : (
        <EmptyPlan review={review} onQuickAdd={() => setOpenSheet('quickAdd')} />
      )}
      {draft.removedBlocks.map((block) => (
        <Banner
          key={block.id}
          tone="warning"
          text={PLAN_TEXT.timeline.removed(
            getBlockSubject(draft.records, block).title,
            formatTimeRange(toInterval(block), user),
          )}
        />
      ))}
      <PlanRisks review={review} />
      {/* Below a timeline it waits for the risks, which would move it down. */}
      {(review.risks !== null || !hasTimeline) && <UnplannedSection review={review} />}
      <AddItemSheet
        visible={openSheet === 'add'}
        review={review}
        onClose={() => setOpenSheet(null)}
        onNewTask={() => setOpenSheet('quickAdd')}
      />
      <QuickAddSheet visible={openSheet === 'quickAdd'} onClose={() => setOpenSheet(null)} />
    </Screen>
  );
}
