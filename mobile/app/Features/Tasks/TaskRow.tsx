import { AppText } from '@Components/AppText';
import { Checkbox } from '@Components/Checkbox';
import { Touchable } from '@Components/Touchable';
import { TASKS_TEXT } from '@Constants/Text/tasks';
import { SPACING } from '@Constants/Theme';
import {
  type Block,
  formatDuration,
  formatRepeat,
  formatTime,
  getDueDate,
  getItemArea,
  getTaskProgress,
  isTaskOverdue,
  parseRepeat,
  type Task,
  toInterval,
  toLocalDate,
} from '@daylark/core';
import { formatSlot } from '@Features/Planning/formatSlot';
import { SyncMarker } from '@Features/Sync/SyncMarker';
import { useNow } from '@Hooks/useNow';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@Types/navigation';
import { preventLineBreaks } from '@Utils/preventLineBreaks';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDayPhrase, formatShortDue } from './formatDue';
import { MoveButton } from './MoveButton';
import { useRowStyles } from './useRowStyles';
import { useSetTaskDone } from './useSetTaskDone';

const SEPARATOR = ' · ';

const OUTLOOK_COLORS = {
  onTrack: 'success',
  atRisk: 'warning',
  overdue: 'error',
  unknown: 'textMuted',
} as const;

export type TaskOutlook = keyof typeof OUTLOOK_COLORS;

type TaskRowProps = {
  task: Task;
  /** What the task belongs to. Defaults to its area's name; `null` omits it. */
  parentName?: string | null;
  /** The task's approved or missed block, whose time the row shows. */
  block?: Block;
  outlook?: TaskOutlook;
  /** Adds a Move button and a long press. */
  onMove?: (task: Task) => void;
};

export const TaskRow = memo(function TaskRow({
  task,
  parentName,
  block,
  outlook,
  onMove,
}: TaskRowProps): ReactElement {
  const rowStyles = useRowStyles();
  const navigation = useNavigation<RootNavigation>();
  const user = useUser();
  const now = useNow();
  const today = useToday();
  const area = getItemArea({ area: useRecordTable('area'), board: useRecordTable('board') }, task);
  const missedBlock = block?.status === 'missed' ? block : undefined;
  const setTaskDone = useSetTaskDone(task.id);

  const isDone = task.status === 'done';
  const isOverdue = isTaskOverdue(task, { now, timeZone: user.timeZone });
  const formatDueLabel = isOverdue ? TASKS_TEXT.wasDue : TASKS_TEXT.due;
  const dueText = task.due && formatDueLabel(formatShortDue(task.due, today, user));
  const { doneMin } = getTaskProgress({ block: useRecordTable('block') }, task, now);
  const hasProgress = !isDone && doneMin > 0;
  const estimateText =
    task.estimateMin &&
    preventLineBreaks(
      hasProgress
        ? TASKS_TEXT.progress(doneMin, task.estimateMin)
        : formatDuration(task.estimateMin),
    );
  const formatMiss = (start: number): string => {
    const date = toLocalDate(start, user.timeZone);
    return date === today
      ? TASKS_TEXT.missed(formatTime(start, user))
      : TASKS_TEXT.missedOn(formatDayPhrase(date, today, user));
  };
  const isScheduled = task.status === 'scheduled';
  const slotText =
    !isDone && block?.status === 'approved' ? formatSlot(toInterval(block), today, user) : null;
  const repeat =
    !isDone &&
    task.recurrence &&
    task.due &&
    parseRepeat(task.recurrence, getDueDate(task.due, user.timeZone));
  const details = [
    repeat && formatRepeat(repeat),
    parentName === undefined ? area?.name : parentName,
    isScheduled && !slotText && !hasProgress ? TASKS_TEXT.scheduled : estimateText,
  ]
    .filter(Boolean)
    .join(SEPARATOR);

  return (
    <View style={rowStyles.row}>
      <View style={styles.checkbox}>
        <Checkbox
          checked={isDone}
          color={area?.color}
          label={TASKS_TEXT.markDone(task.title)}
          onChange={setTaskDone}
        />
      </View>
      <Touchable
        onPress={() => navigation.navigate('TaskEditor', { taskId: task.id })}
        onLongPress={onMove && (() => onMove(task))}
        style={[rowStyles.content, styles.content]}
      >
        <View style={styles.text}>
          <AppText
            variant="bodyStrong"
            color={isDone ? 'textMuted' : 'text'}
            numberOfLines={2}
            style={isDone && rowStyles.doneTitle}
          >
            {task.title}
          </AppText>
          {slotText ? (
            <AppText variant="label" color="success">
              {slotText}
            </AppText>
          ) : null}
          {missedBlock && (
            <AppText variant="label" color="warning">
              {formatMiss(Date.parse(missedBlock.start))}
            </AppText>
          )}
          {dueText || details ? (
            <AppText variant="caption" color="textMuted" numberOfLines={2}>
              <AppText variant="caption" color={isOverdue ? 'error' : 'textMuted'}>
                {dueText}
              </AppText>
              {dueText && details ? SEPARATOR : null}
              {details}
            </AppText>
          ) : null}
        </View>
        <SyncMarker recordId={task.id} />
        {outlook && (
          <AppText variant="caption" color={OUTLOOK_COLORS[outlook]} style={styles.outlook}>
            {TASKS_TEXT.outlook[outlook]}
          </AppText>
        )}
      </Touchable>
      {onMove && <MoveButton title={task.title} onPress={() => onMove(task)} />}
    </View>
  );
});

const styles = StyleSheet.create({
  content: { minHeight: 58, gap: SPACING.sm },
  // Aligns the circle, which is inset in its target, with the screen margin.
  checkbox: { marginLeft: -10 },
  text: { flex: 1 },
  outlook: { maxWidth: '30%', textAlign: 'right' },
});
