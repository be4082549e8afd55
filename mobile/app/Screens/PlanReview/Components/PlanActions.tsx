import { Button } from '@Components/Button';
import { OptionSheet } from '@Components/OptionSheet';
import { CONTROLS_TEXT } from '@Constants/Text/controls';
import { PLAN_TEXT } from '@Constants/Text/plan';
import { formatDuration } from '@daylark/core';
import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@Types/navigation';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { PlanApproval } from '../hooks/usePlanApproval';
import type { LoadOption, PlanReview } from '../hooks/usePlanReview';
import { styles } from '../styles';

const LOAD_ICONS = {
  lighter: 'feather',
  usual: 'scale-balance',
  fuller: 'lightning-bolt-outline',
} as const;

type PlanActionsProps = { review: PlanReview; approval: PlanApproval };

export function PlanActions({ review, approval }: PlanActionsProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const [loadOptions, setLoadOptions] = useState<LoadOption[]>([]);
  const { isApproving, approvePlan } = approval;
  const isApproved = review.draft.isApproved && !isApproving;

  function renderPrimaryAction(): ReactElement {
    if (isApproved) {
      return (
        <Button
          label={PLAN_TEXT.replan}
          onPress={() => navigation.setParams({ isReplan: true })}
          style={styles.primaryAction}
        />
      );
    }
    if (review.isReplan && !review.hasChanges && !isApproving) {
      return (
        <Button
          label={CONTROLS_TEXT.done}
          onPress={() => navigation.goBack()}
          style={styles.primaryAction}
        />
      );
    }
    return (
      <Button
        label={review.otherDates.length > 0 ? PLAN_TEXT.approveWeek : PLAN_TEXT.approveAll}
        loading={isApproving}
        disabled={!review.hasChanges && !isApproving}
        onPress={approvePlan}
        style={styles.primaryAction}
      />
    );
  }

  return (
    <View style={styles.actions}>
      <Button
        variant="secondary"
        icon={isApproved ? 'plus' : 'refresh'}
        label={isApproved ? PLAN_TEXT.planMore : PLAN_TEXT.regenerate}
        disabled={isApproving}
        onPress={() => setLoadOptions(review.regeneratePlan())}
        style={styles.secondaryAction}
      />
      {renderPrimaryAction()}
      <OptionSheet
        visible={loadOptions.length > 0}
        title={PLAN_TEXT.load.title}
        options={loadOptions.map(({ load, plannedMin }, index) => ({
          value: index,
          icon: LOAD_ICONS[load ?? 'usual'],
          label: PLAN_TEXT.load[load ?? 'usual'],
          subtitle: plannedMin > 0 ? PLAN_TEXT.load.planned(formatDuration(plannedMin)) : undefined,
        }))}
        onClose={() => setLoadOptions([])}
        onSelect={(index) => review.setLoad(loadOptions[index]?.load)}
      />
    </View>
  );
}
