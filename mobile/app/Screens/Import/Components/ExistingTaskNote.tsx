import { AppText } from '@Components/AppText';
import { Icon } from '@Components/Icon';
import { IMPORT_TEXT, REVIEW_GROUP_TEXT } from '@Constants/Text/imports';
import { SIZES, SPACING } from '@Constants/Theme';
import { getBoardLabel, useBoardOptions } from '@Features/Life/hooks/useBoardOptions';
import { useRecordTable } from '@Hooks/useRecordTable';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export function ExistingTaskNote({ taskId }: { taskId: string }): ReactElement {
  const task = useRecordTable('task').get(taskId);
  const boardOptions = useBoardOptions();
  return (
    <View style={styles.note}>
      <Icon name="check-all" size={16} color="success" />
      <AppText variant="caption" color="success" style={styles.text}>
        {task
          ? IMPORT_TEXT.review.formatExisting(getBoardLabel(boardOptions, task.boardId))
          : REVIEW_GROUP_TEXT.existing.title}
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
