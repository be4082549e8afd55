import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { Checkbox } from '@Components/Checkbox';
import { Icon } from '@Components/Icon';
import { SyncMarker } from '@Components/Sync/SyncMarker';
import { Touchable } from '@Components/Touchable';
import { TASKS_TEXT } from '@Constants/Text/tasks';
import { SPACING } from '@Constants/Theme';
import { formatDuration, getItemArea, isTaskOverdue, type Task } from '@daylark/core';
import { useNow } from '@Hooks/useNow';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@Types/navigation';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatShortDue } from './formatDue';
import { useSetTaskDone } from './useSetTaskDone';

const SEPARATOR = ' · ';

export const TaskRow = memo(function TaskRow({ task }: { task: Task }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const user = useUser();
  const now = useNow();
  const today = useToday();
  const area = getItemArea({ area: useRecordTable('area'), board: useRecordTable('board') }, task);
  const setTaskDone = useSetTaskDone(task.id);

  const isDone = task.status === 'done';
  const isOverdue = isTaskOverdue(task, { now, timeZone: user.timeZone });
  const formatDueLabel = isOverdue ? TASKS_TEXT.wasDue : TASKS_TEXT.due;
  const dueText = task.due && formatDueLabel(formatShortDue(task.due, today, user));
  const estimateText = task.estimateMin && formatDuration(task.estimateMin);
  const details = [area?.name, task.status === 'scheduled' ? TASKS_TEXT.scheduled : estimateText]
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
          <AppText variant="caption" color="textMuted" numberOfLines={2}>
            <AppText variant="caption" color={isOverdue ? 'error' : 'textMuted'}>
              {dueText}
            </AppText>
            {dueText && details ? SEPARATOR : null}
            {details}
          </AppText>
        </View>
        <SyncMarker recordId={task.id} />
        <Icon name="chevron-right" color="textMuted" />
      </Touchable>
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
