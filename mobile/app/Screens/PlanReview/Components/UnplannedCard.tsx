import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { Chip } from '@Components/Chip';
import { ChipRow } from '@Components/ChipRow';
import { PLAN_TEXT } from '@Constants/Text/plan';
import { SPACING } from '@Constants/Theme';
import { formatDuration, type User } from '@daylark/core';
import { EstimateChips } from '@Features/Tasks/EstimateChips';
import { useUser } from '@Hooks/useUser';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { UnplannedEntry } from '../buildPlanView';

const TEXT = PLAN_TEXT.unplanned;

type UnplannedCardProps = {
  entry: UnplannedEntry;
  onEstimate: (estimateMin: number) => void;
  onAddToPlan: () => void;
  onSchedule: () => void;
  onEdit: () => void;
};

function formatCause({ cause, type, record }: UnplannedEntry, user: User): string {
  if (cause === 'taskCap') return TEXT.taskCap(formatDuration(user.dailyTaskCapMin ?? 0));
  if (cause !== 'noFreeTime') return TEXT[cause];
  const durationMin = type === 'task' ? record.estimateMin : record.sessionMin;
  return TEXT.noFreeTime(formatDuration(durationMin ?? 0));
}

function Remedies({
  entry,
  onEstimate,
  onAddToPlan,
  onSchedule,
  onEdit,
}: UnplannedCardProps): ReactElement {
  if (entry.cause === 'noEstimate') return <EstimateChips onSelect={onEstimate} />;
  const isTask = entry.type === 'task';
  return (
    <ChipRow>
      {entry.cause === 'notDrafted' ? (
        <Chip icon="plus" label={TEXT.addToPlan} onPress={onAddToPlan} />
      ) : (
        <Chip
          icon="calendar-search"
          label={isTask ? TEXT.scheduleTask : TEXT.findTime}
          onPress={onSchedule}
        />
      )}
      <Chip label={isTask ? TEXT.editTask : TEXT.editGoal} onPress={onEdit} />
    </ChipRow>
  );
}

export function UnplannedCard(props: UnplannedCardProps): ReactElement {
  const user = useUser();
  const { title } = props.entry.record;
  return (
    <Card label={title} style={styles.card}>
      <AppText variant="bodyStrong" numberOfLines={2}>
        {title}
      </AppText>
      <AppText variant="caption" color="textMuted" style={styles.cause}>
        {formatCause(props.entry, user)}
      </AppText>
      <Remedies {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.sm },
  cause: { marginTop: 1, marginBottom: 6 },
});
