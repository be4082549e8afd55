import { AppText } from '@Components/AppText';
import { Lark } from '@Components/Lark';
import { PLAN_TEXT } from '@Constants/Text/plan';
import { SPACING } from '@Constants/Theme';
import { formatDuration, listDayBlocks, sumBlockMinutes } from '@daylark/core';
import { useStoredPlan } from '@Features/Planning/useStoredPlan';
import { useWriteProgress } from '@Features/Sync/useWriteProgress';
import { formatWriteProgress } from '@Features/Sync/writeProgress';
import { useUser } from '@Hooks/useUser';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PlanReview } from '../hooks/usePlanReview';

const TEXT = PLAN_TEXT.summary;

function formatDeadlines({ risks, overdueCount, hasKnownDeadlines }: PlanReview): string | false {
  if (!risks) return false;
  if (risks.length > 0) return TEXT.atRisk(risks.length);
  if (overdueCount > 0) return TEXT.overdue(overdueCount);
  return hasKnownDeadlines && TEXT.onTrack;
}

type PlanSummaryProps = { review: PlanReview; isApproving: boolean };

export function PlanSummary({ review, isApproving }: PlanSummaryProps): ReactElement {
  const { date, draft, plannedRecords, freeTime, includedBlocks } = review;
  const user = useUser();
  const { acceptedBlocks, progress } = useStoredPlan(date);
  const write = useWriteProgress(acceptedBlocks.map(({ eventId }) => eventId));
  const plannedMin = sumBlockMinutes(
    listDayBlocks(plannedRecords, date, user).filter(({ status }) => status !== 'missed'),
  );
  const planned = formatDuration(plannedMin);
  const isSwitchedOff = plannedMin === 0 && draft.blocks.length > 0;
  const title =
    freeTime.freeMin > 0
      ? TEXT.title(planned, formatDuration(freeTime.freeMin))
      : TEXT.titleWithoutFreeTime(planned);

  function listSentences(): (string | false)[] {
    if (isSwitchedOff) return [TEXT.noSelectionText];
    const deadlines = formatDeadlines(review);
    if (review.isReplan) return [TEXT.moves(review.movedCount), deadlines];
    if (!draft.isApproved) return [deadlines, includedBlocks.length > 0 && TEXT.hint];
    if (progress.missedCount > 0) return [TEXT.missed(progress.missedCount)];
    return [
      write && write.stage !== 'delivered'
        ? formatWriteProgress(TEXT.undeliveredSubject, write)
        : TEXT.approved,
    ];
  }

  const isCelebrating = draft.isApproved && !isApproving && progress.missedCount === 0;
  return (
    <View style={styles.summary}>
      <Lark pose={isCelebrating ? 'celebrating' : 'default'} size={52} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{isSwitchedOff ? TEXT.noSelectionTitle : title}</AppText>
        <AppText variant="caption" color="textMuted">
          {listSentences().filter(Boolean).join(' ')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The height fits two lines of caption, so the blocks stay under the finger when the text changes.
  summary: { minHeight: 60, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1, gap: SPACING.xxs },
});
