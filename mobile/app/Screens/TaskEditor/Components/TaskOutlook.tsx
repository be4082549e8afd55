import { AppText } from '@Components/AppText';
import { ProgressBar } from '@Components/ProgressBar';
import { TASK_EDITOR_TEXT as TEXT } from '@Constants/Text/editors';
import { SPACING } from '@Constants/Theme';
import { applyChanges, getTaskProgress, listTaskRisks, type Task, toUpsert } from '@daylark/core';
import type { RemedyAction } from '@Features/Planning/remedyActions';
import { TaskRiskCard } from '@Features/Planning/TaskRiskCard';
import { useNow } from '@Hooks/useNow';
import { useRecords } from '@Hooks/useRecords';
import { type ReactElement, useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

type TaskOutlookProps = {
  /** With the form's unsaved values. A new object costs a forecast. */
  task: Task;
  onRemedy: (action: RemedyAction) => void;
};

/** The task's progress, and its risk card if it cannot be finished in time. */
export function TaskOutlook({ task, onRemedy }: TaskOutlookProps): ReactElement {
  const storedRecords = useRecords();
  const now = useNow();
  const deferredTask = useDeferredValue<Task | null>(task, null);
  const outlook = useMemo(() => {
    if (!deferredTask?.due || !deferredTask.estimateMin) return null;
    const records = applyChanges(storedRecords, [toUpsert('task', deferredTask)]);
    const risk = listTaskRisks(records, { now }).find(({ taskId }) => taskId === deferredTask.id);
    return risk ? { risk, records } : null;
  }, [storedRecords, deferredTask, now]);
  const progress = getTaskProgress(storedRecords, task, now);
  const isPartial =
    progress.doneMin > 0 || (progress.scheduledMin > 0 && progress.remainingMin > 0);

  return (
    <>
      {task.estimateMin !== null && task.status !== 'done' && isPartial && (
        <View style={styles.progress}>
          <AppText variant="label" color="textMuted">
            {TEXT.progress(progress)}
          </AppText>
          <ProgressBar value={progress.doneMin / task.estimateMin} color="success" />
        </View>
      )}
      {outlook && (
        <TaskRiskCard risk={outlook.risk} editor={{ records: outlook.records, onRemedy }} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ progress: { gap: SPACING.xs } });
