import { Button } from '@Components/Button';
import { ItemCard } from '@Components/ItemCard';
import { useAreaStyle } from '@Components/Scheduling/useAreaStyle';
import { SyncMarker } from '@Components/Sync/SyncMarker';
import { GOAL_EDITOR_TEXT } from '@Constants/Text/editors';
import { LIFE_TEXT as TEXT } from '@Constants/Text/life';
import { SCHEDULING_TEXT } from '@Constants/Text/scheduling';
import { formatDuration, getGoalProgress, getWeekStart, type Goal } from '@daylark/core';
import { useRecords } from '@Hooks/useRecords';
import { useToday } from '@Hooks/useToday';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { styles } from '../styles';

type GoalCardProps = { goal: Goal; onOpen: () => void; onFindTime: () => void };

function formatGoalState({ status }: Goal, remainingMin: number): string {
  if (status !== 'active') return GOAL_EDITOR_TEXT.statusNames[status];
  return remainingMin > 0 ? TEXT.remaining(formatDuration(remainingMin)) : TEXT.covered;
}

export function GoalCard({ goal, onOpen, onFindTime }: GoalCardProps): ReactElement {
  const { color, icon } = useAreaStyle(goal);
  const { remainingMin } = getGoalProgress(useRecords(), goal, getWeekStart(useToday()));
  const isActive = goal.status === 'active';

  return (
    <ItemCard
      color={isActive ? color : 'textMuted'}
      icon={icon}
      title={goal.title}
      subtitle={formatGoalState(goal, remainingMin)}
      onPress={onOpen}
      right={
        <View style={styles.goalActions}>
          {isActive && remainingMin > 0 && (
            <Button
              size="small"
              label={SCHEDULING_TEXT.findTime}
              aria-label={TEXT.findTimeFor(goal.title)}
              onPress={onFindTime}
            />
          )}
          <SyncMarker recordId={goal.id} />
        </View>
      }
    />
  );
}
