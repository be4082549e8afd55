import { EmptyState } from '@Components/EmptyState';
import { IconButton } from '@Components/IconButton';
import { FindTimeSheet } from '@Components/Scheduling/FindTimeSheet';
import { Screen } from '@Components/Screen';
import { SectionHeader } from '@Components/SectionHeader';
import { SyncBanner } from '@Components/Sync/SyncBanner';
import { TaskRow } from '@Components/Tasks/TaskRow';
import { LIFE_TEXT as TEXT } from '@Constants/Text/life';
import type { Task } from '@daylark/core';
import { useBottomInset } from '@Hooks/useBottomInset';
import { useSync } from '@Hooks/useSync';
import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@Types/navigation';
import { type ReactElement, useState } from 'react';
import { FlatList, View } from 'react-native';

import { GoalCard } from './Components/GoalCard';
import { useLifeLists } from './hooks/useLifeLists';
import { styles } from './styles';

function renderTask({ item }: { item: Task }): ReactElement {
  return (
    <View style={styles.task}>
      <TaskRow task={item} />
    </View>
  );
}

export function LifeScreen(): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const paddingBottom = useBottomInset(true);
  const { pullChanges, isSyncing } = useSync();
  const { goals, tasks } = useLifeLists();
  const [findTimeGoalId, setFindTimeGoalId] = useState<string | null>(null);

  const header = (
    <View style={styles.header}>
      <SyncBanner />
      <SectionHeader
        title={TEXT.goals}
        right={
          <IconButton
            icon="plus"
            label={TEXT.addGoal}
            onPress={() => navigation.navigate('GoalEditor')}
          />
        }
      />
      {goals.map((goal) => (
        <GoalCard
          key={goal.id}
          goal={goal}
          onOpen={() => navigation.navigate('GoalEditor', { goalId: goal.id })}
          onFindTime={() => setFindTimeGoalId(goal.id)}
        />
      ))}
      {goals.length === 0 && (
        <EmptyState compact title={TEXT.noGoalsTitle} text={TEXT.noGoalsText} />
      )}
      <SectionHeader
        title={TEXT.tasks}
        right={
          <IconButton
            icon="plus"
            label={TEXT.addTask}
            onPress={() => navigation.navigate('TaskEditor')}
          />
        }
      />
    </View>
  );

  return (
    <Screen isTab scroll={false} title={TEXT.title}>
      <FlatList
        data={tasks}
        renderItem={renderTask}
        windowSize={5}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState compact pose="sleeping" title={TEXT.noTasksTitle} text={TEXT.noTasksText} />
        }
        refreshing={isSyncing}
        onRefresh={() => void pullChanges()}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      />
      <FindTimeSheet
        goal={goals.find((goal) => goal.id === findTimeGoalId) ?? null}
        visible={findTimeGoalId !== null}
        onClose={() => setFindTimeGoalId(null)}
      />
    </Screen>
  );
}
