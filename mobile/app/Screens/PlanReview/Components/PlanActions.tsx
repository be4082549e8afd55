import { Button } from '@Components/Button';
import { PLAN_TEXT } from '@Constants/Text/plan';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PlanReview } from '../hooks/usePlanReview';
import { styles } from '../styles';

export function PlanActions({ review }: { review: PlanReview }): ReactElement {
  const { plan, proposedBlocks, isStale, isDrafting, isApproving } = review;
  const isDraft = plan?.status === 'draft' || isApproving;

  return (
    <View style={styles.actions}>
      <Button
        variant="secondary"
        icon="refresh"
        label={isDraft ? PLAN_TEXT.regenerate : PLAN_TEXT.planRemainder}
        loading={isDrafting}
        disabled={isApproving}
        onPress={review.regeneratePlan}
        style={styles.secondaryAction}
      />
      {isDraft && (
        <Button
          label={PLAN_TEXT.approveAll}
          loading={isApproving}
          disabled={isDrafting || isStale || proposedBlocks.length === 0}
          onPress={review.approvePlan}
          style={styles.primaryAction}
        />
      )}
    </View>
  );
}
