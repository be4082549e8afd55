import { AppText } from '@Components/AppText';
import { Chip } from '@Components/Chip';
import { ChipRow } from '@Components/ChipRow';
import { PLAN_TEXT } from '@Constants/Text/plan';
import { TASKS_TEXT } from '@Constants/Text/tasks';
import { SPACING } from '@Constants/Theme';
import { formatDuration, isTaskSplittable, MIN_SESSION_MIN } from '@daylark/core';
import { TaskRiskCard } from '@Features/Planning/TaskRiskCard';
import { useTaskRisks } from '@Features/Planning/useTaskRisks';
import { EstimateChips } from '@Features/Tasks/EstimateChips';
import { formatDue } from '@Features/Tasks/formatDue';
import { useRowStyles } from '@Features/Tasks/useRowStyles';
import { useNow } from '@Hooks/useNow';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@Types/navigation';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getUnplannedMin, type UnplannedEntry } from '../buildPlanView';
import type { PlanReview } from '../hooks/usePlanReview';

const TEXT = PLAN_TEXT.unplanned;

type UnplannedCardProps = { entry: UnplannedEntry; review: PlanReview; onSchedule: () => void };

export function UnplannedCard({ entry, review, onSchedule }: UnplannedCardProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const rowStyles = useRowStyles();
  const user = useUser();
  const now = useNow();
  const today = useToday();
  const submitEdit = useSubmitEdit();
  const { cause } = entry;
  const { id, title } = entry.record;
  const risk = useTaskRisks()?.find(({ taskId }) => taskId === id);
  const task = entry.type === 'task' ? entry.record : null;

  function formatCause(): string {
    if (cause === 'taskCap') return TEXT.taskCap(formatDuration(user.dailyTaskCapMin ?? 0));
    if (cause === 'notStarted')
      return TEXT.notStarted(formatDue(task?.startDate ?? today, today, user));
    if (cause === 'canWait' && review.draft.riskIds.has(id)) return TEXT.atRisk;
    if (cause !== 'noFreeTime') return TEXT[cause];
    const unplannedMin = getUnplannedMin(review.plannedRecords, entry, now);
    return TEXT.noFreeTime(
      formatDuration(
        task && isTaskSplittable(task) ? Math.min(unplannedMin, MIN_SESSION_MIN) : unplannedMin,
      ),
    );
  }

  function openEditor(): void {
    if (task) navigation.navigate('TaskEditor', { taskId: id });
    else navigation.navigate('GoalEditor', { goalId: id });
  }

  const canAdd = cause !== 'noFreeTime' && cause !== 'expired';
  const addAction = { label: TEXT.addToPlan, onPress: (): void => review.addSubject(entry) };
  if (risk) return <TaskRiskCard risk={risk} secondaryAction={canAdd ? addAction : undefined} />;

  const dueText = task?.due ? `${TASKS_TEXT.due(formatDue(task.due, today, user))}. ` : '';
  return (
    <View role="group" aria-label={title} style={[rowStyles.row, styles.row]}>
      <AppText variant="bodyStrong" numberOfLines={2}>
        {title}
      </AppText>
      <AppText variant="caption" color="textMuted" style={styles.cause}>
        {dueText + formatCause()}
      </AppText>
      {cause === 'noEstimate' ? (
        <EstimateChips
          onSelect={(estimateMin) =>
            submitEdit({ type: 'updateTask', id, fields: { estimateMin } })
          }
        />
      ) : (
        <ChipRow>
          {cause === 'noFreeTime' && (
            <Chip
              icon="calendar-search"
              label={task ? TEXT.scheduleTask : TEXT.findTime}
              onPress={onSchedule}
            />
          )}
          {canAdd && <Chip icon="plus" {...addAction} />}
          <Chip label={task ? TEXT.editTask : TEXT.editGoal} onPress={openEditor} />
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'column', alignItems: 'stretch', paddingBottom: SPACING.sm },
  cause: { marginTop: 1, marginBottom: SPACING.xxs },
});
