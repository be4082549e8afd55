import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { Screen } from '@Components/Screen';
import { SuccessView } from '@Components/SuccessView';
import { IMPORT_TEXT } from '@Constants/Text/imports';
import { filterRecords, type ImportJob, sortByDue } from '@daylark/core';
import { getBoardLabel, useBoardOptions } from '@Features/Life/hooks/useBoardOptions';
import { actionStyles } from '@Features/Sharing/actionStyles';
import { useWriteProgress } from '@Features/Sync/useWriteProgress';
import { formatWriteProgress } from '@Features/Sync/writeProgress';
import { TaskRow } from '@Features/Tasks/TaskRow';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useUser } from '@Hooks/useUser';
import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@Types/navigation';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const TEXT = IMPORT_TEXT.success;
const PREVIEW_TASK_COUNT = 3;

type SuccessStepProps = NonNullable<ImportJob['result']> & { importId: string };

export function SuccessStep({
  importId,
  boardId,
  taskCount,
  eventCount,
  movedCount = 0,
}: SuccessStepProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const boardLabel = getBoardLabel(useBoardOptions(), boardId);
  const tasks = filterRecords(useRecordTable('task'), (task) => task.sourceImportId === importId);
  const previewTasks = sortByDue(tasks, useUser().timeZone).slice(0, PREVIEW_TASK_COUNT);
  const progress = useWriteProgress(tasks.map(({ eventId }) => eventId));
  const eventText =
    progress && eventCount > 0
      ? formatWriteProgress(TEXT.formatEventCount(eventCount), progress)
      : '';
  const noAdditionText = movedCount > 0 ? TEXT.onlyMoved : TEXT.nothingNew;

  return (
    <Screen
      title={IMPORT_TEXT.title}
      footer={
        <View style={actionStyles.row}>
          {boardLabel !== '' && (taskCount > 0 || movedCount === 0) && (
            <Button
              variant="secondary"
              label={TEXT.openBoard}
              onPress={() => navigation.replace('Board', { boardId })}
              style={actionStyles.secondary}
            />
          )}
          <Button
            label={TEXT.done}
            onPress={() => navigation.popTo('Tabs', { screen: 'Life' })}
            style={actionStyles.primary}
          />
        </View>
      }
    >
      <SuccessView
        title={TEXT.formatTitle(taskCount, movedCount)}
        text={taskCount > 0 ? TEXT.formatText(boardLabel, eventText) : noAdditionText}
      >
        {previewTasks.map((task) => (
          <TaskRow key={task.id} task={task} />
        ))}
        {tasks.length > PREVIEW_TASK_COUNT && (
          <AppText variant="label" color="textMuted" style={styles.more}>
            {TEXT.formatMore(tasks.length - PREVIEW_TASK_COUNT)}
          </AppText>
        )}
      </SuccessView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  more: { textAlign: 'center' },
});
