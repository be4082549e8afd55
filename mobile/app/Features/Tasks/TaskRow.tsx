import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { Checkbox } from '@Components/Checkbox';
import { Icon } from '@Components/Icon';
import { Touchable } from '@Components/Touchable';
import { TASKS_TEXT } from '@Constants/Text/tasks';
import { SPACING } from '@Constants/Theme';
import {
  type Block,
  formatDuration,
  formatTime,
  getItemArea,
  isTaskOverdue,
  type Task,
  toInterval,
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

import { formatShortDue } from './formatDue';
import { MoveButton } from './MoveButton';
import { useSetTaskDone } from './useSetTaskDone';

const SEPARATOR = ' · ';

type TaskRowProps = {
  task: Task;
  /** What the task belongs to. Defaults to its area's name; `null` omits it. */
  parentName?: string | null;
  /** The task's approved or missed block, whose time the row shows. */
  block?: Block;
  /** Adds a Move button and a long press. */
  onMove?: (task: Task) => void;
};

export const TaskRow = memo(function TaskRow({
  task,
  parentName,
  block,
  onMove,
}: TaskRowProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const user = useUser();
  const now = useNow();
  const today = useToday();
  const area = getItemArea({ area: useRecordTable('area'), board: useRecordTable('board') }, task);
  const missedBlock = block?.status === 'missed' ? block : undefined;
  const setTaskDone = useSetTaskDone(task.id, missedBlock);

  const isDone = task.status === 'done';
  const isOverdue = isTaskOverdue(task, { now, timeZone: user.timeZone });
  const formatDueLabel = isOverdue ? TASKS_TEXT.wasDue : TASKS_TEXT.due;
  const dueText = task.due && formatDueLabel(formatShortDue(task.due, today, user));
  const estimateText = task.estimateMin && preventLineBreaks(formatDuration(task.estimateMin));
  const isScheduled = task.status === 'scheduled';
  const slotText = isScheduled && block ? formatSlot(toInterval(block), today, user) : null;
  const details = [
    parentName === undefined ? area?.name : parentName,
    isScheduled && !slotText ? TASKS_TEXT.scheduled : estimateText,
  ]
    .filter(Boolean)
    .join(SEPARATOR);

  return (
    <Card style={styles.card}>
      <Checkbox
        checked={isDone}
        color={area?.color}
        label={TASKS_TEXT.markDone(task.title)}
        onChange={setTaskDone}
      />
      <Touchable
        onPress={() => navigation.navigate('TaskEditor', { taskId: task.id })}
        onLongPress={onMove && (() => onMove(task))}
        style={styles.content}
      >
        <View style={styles.text}>
          <AppText
            variant="bodyStrong"
            color={isDone ? 'textMuted' : 'text'}
            numberOfLines={2}
            style={isDone && styles.doneTitle}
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
              {TASKS_TEXT.missed(formatTime(Date.parse(missedBlock.start), user))}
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
        {!onMove && <Icon name="chevron-right" color="textMuted" />}
      </Touchable>
      {onMove && <MoveButton title={task.title} onPress={() => onMove(task)} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingLeft: SPACING.xxs },
  content: {
    flex: 1,
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
    paddingLeft: SPACING.xxs,
  },
  text: { flex: 1 },
  doneTitle: { textDecorationLine: 'line-through' },
});
