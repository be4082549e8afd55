import { AppText } from '@Components/AppText';
import { Icon } from '@Components/Icon';
import { IMPORT_TEXT, REVIEW_GROUP_TEXT } from '@Constants/Text/imports';
import { SIZES, SPACING } from '@Constants/Theme';
import { getBoardLabel, useBoardOptions } from '@Features/Life/hooks/useBoardOptions';
import { formatDue } from '@Features/Tasks/formatDue';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const TEXT = IMPORT_TEXT.review;

type ExistingTaskNoteProps = { taskId: string; isMoved: boolean };

export function ExistingTaskNote({ taskId, isMoved }: ExistingTaskNoteProps): ReactElement {
  const task = useRecordTable('task').get(taskId);
  const boardOptions = useBoardOptions();
  const user = useUser();
  const today = useToday();
  const color = isMoved ? 'warning' : 'success';

  function formatNote(): string {
    if (!task) return REVIEW_GROUP_TEXT[isMoved ? 'moved' : 'existing'].title;
    return isMoved && task.due
      ? TEXT.formatMoved(formatDue(task.due, today, user))
      : TEXT.formatExisting(getBoardLabel(boardOptions, task.boardId));
  }

  return (
    <View style={styles.note}>
      <Icon name={isMoved ? 'calendar-arrow-right' : 'check-all'} size={16} color={color} />
      <AppText variant="caption" color={color} style={styles.text}>
        {formatNote()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginTop: -SPACING.sm,
    marginLeft: SIZES.iconTile + SPACING.md,
  },
  text: { flex: 1 },
});
