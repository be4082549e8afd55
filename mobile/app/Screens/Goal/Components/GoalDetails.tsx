import { IconButton } from '@Components/IconButton';
import { Screen } from '@Components/Screen';
import { SectionHeader } from '@Components/SectionHeader';
import { GOAL_TEXT as TEXT } from '@Constants/Text/goals';
import { LIFE_TEXT } from '@Constants/Text/life';
import { SPACING } from '@Constants/Theme';
import { type Goal, TASK_STATUSES } from '@daylark/core';
import { useAreaStyle } from '@Features/Life/hooks/useAreaStyle';
import { useTaskColumns } from '@Features/Life/hooks/useTaskColumns';
import { ItemList } from '@Features/Life/ItemList';
import { MisplacedBlocksBanner } from '@Features/Planning/MisplacedBlocksBanner';
import { SyncBanner } from '@Features/Sync/SyncBanner';
import { TaskRow } from '@Features/Tasks/TaskRow';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGoalActions } from '../hooks/useGoalActions';
import { useGoalActivity } from '../hooks/useGoalActivity';
import { EmptySection } from './EmptySection';
import { GoalMenu } from './GoalMenu';
import { GoalOverview } from './GoalOverview';
import { GoalPrimaryAction } from './GoalPrimaryAction';
import { GoalSessions } from './GoalSessions';
import { WeeklyChart } from './WeeklyChart';

export function GoalDetails({ goal }: { goal: Goal }): ReactElement {
  const { color } = useAreaStyle(goal);
  const { summary, weeks, sessions } = useGoalActivity(goal);
  const { taskColumns, taskBlocks } = useTaskColumns('goalId', goal.id);
  const { addTask } = useGoalActions(goal);
  const hasHistory = weeks.slice(0, -1).some(({ doneMin }) => doneMin > 0);

  const header = (
    <View style={styles.header}>
      <SyncBanner />
      <MisplacedBlocksBanner />
      <GoalOverview summary={summary} />
      {hasHistory && <WeeklyChart weeks={weeks} color={color} />}
      <GoalSessions sessions={sessions} color={color} />
      <SectionHeader
        title={TEXT.tasks}
        right={<IconButton icon="plus" label={LIFE_TEXT.addTask} onPress={addTask} />}
      />
    </View>
  );

  return (
    <Screen
      scroll={false}
      title={TEXT.title}
      right={<GoalMenu goal={goal} />}
      footer={<GoalPrimaryAction summary={summary} />}
    >
      <ItemList
        data={TASK_STATUSES.flatMap((column) => taskColumns[column])}
        renderItem={({ item }) => (
          <TaskRow task={item} parentName={null} block={taskBlocks.get(item.id)} />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={<EmptySection icon="check-circle-outline" text={TEXT.noTasks} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
