import { EmptyState } from '@Components/EmptyState';
import { IconButton } from '@Components/IconButton';
import { Screen } from '@Components/Screen';
import { TASKS_TEXT } from '@Constants/Text/tasks';
import { SPACING } from '@Constants/Theme';
import { listUnfinishedTasks, sortByDue } from '@daylark/core';
import { TaskRow } from '@Features/Tasks/TaskRow';
import { useTaskRows } from '@Features/Tasks/useTaskRows';
import { useBottomInset } from '@Hooks/useBottomInset';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useUser } from '@Hooks/useUser';
import type { ScreenProps } from '@Types/navigation';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

const TEXT = TASKS_TEXT.all;

/** Every open task by due time, undated last. */
export function TasksScreen({ navigation }: ScreenProps<'Tasks'>): ReactElement {
  const { timeZone } = useUser();
  const paddingBottom = useBottomInset(false);
  const rows = useTaskRows(sortByDue(listUnfinishedTasks(useRecordTable('task')), timeZone));
  const addTask = (): void => navigation.navigate('TaskEditor');

  return (
    <Screen
      scroll={false}
      title={TEXT.title}
      right={<IconButton icon="plus" label={TEXT.add} onPress={addTask} />}
    >
      <FlatList
        data={rows}
        keyExtractor={({ task }) => task.id}
        renderItem={({ item }) => <TaskRow {...item} />}
        initialNumToRender={12}
        windowSize={5}
        contentContainerStyle={{ paddingHorizontal: SPACING.screen, paddingBottom }}
        ListEmptyComponent={
          <EmptyState
            pose="sleeping"
            title={TEXT.emptyTitle}
            text={TEXT.emptyText}
            actionLabel={TEXT.add}
            onAction={addTask}
          />
        }
      />
    </Screen>
  );
}
