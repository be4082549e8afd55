import { AppText } from '@Components/AppText';
import { FreeBusyBar } from '@Components/FreeBusyBar';
import { Lark } from '@Components/Lark';
import { PLAN_TEXT } from '@Constants/Text/plan';
import { SPACING } from '@Constants/Theme';
import { formatDuration, sumBlockMinutes, toInterval } from '@daylark/core';
import { useWriteProgress } from '@Features/Sync/useWriteProgress';
import { formatWriteProgress } from '@Features/Sync/writeProgress';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PlanReview } from '../hooks/usePlanReview';

const TEXT = PLAN_TEXT.summary;

export function PlanSummary({ review }: { review: PlanReview }): ReactElement {
  const { plan, proposedBlocks, acceptedBlocks, meetingCount, freeTime, isApproving } = review;
  const { missedCount } = review.progress;
  const blocks = [...acceptedBlocks, ...proposedBlocks];
  const isApproved = plan?.status === 'approved' && !isApproving;
  const write = useWriteProgress(acceptedBlocks.map(({ eventId }) => eventId));
  const writeText =
    write && write.stage !== 'delivered'
      ? formatWriteProgress(TEXT.undeliveredSubject, write)
      : TEXT.approved;
  const approvedText = missedCount > 0 ? TEXT.missed(missedCount) : writeText;
  const [title, text] =
    blocks.length > 0
      ? [TEXT.title(blocks.length, meetingCount), isApproved ? approvedText : TEXT.draft]
      : [TEXT.noSelectionTitle, TEXT.noSelectionText];

  return (
    <View style={styles.summary}>
      <View style={styles.headline}>
        <Lark pose={isApproved && missedCount === 0 ? 'celebrating' : 'default'} size={62} />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="label" color="textMuted">
            {text}
          </AppText>
        </View>
      </View>
      <FreeBusyBar
        range={freeTime.period}
        freeIntervals={freeTime.freeIntervals}
        highlightedIntervals={blocks.map(toInterval)}
      />
      <View style={styles.legend}>
        <AppText variant="caption" color="primaryText">
          {TEXT.planned(formatDuration(sumBlockMinutes(blocks)))}
        </AppText>
        <AppText variant="caption" color="success">
          {TEXT.free(formatDuration(freeTime.freeMin))}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 6 },
  headline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginBottom: SPACING.xs,
  },
  text: { flex: 1, gap: SPACING.xxs },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
