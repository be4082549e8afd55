import { Button } from '@Components/Button';
import { Icon } from '@Components/Icon';
import { ItemCard } from '@Components/ItemCard';
import { GOAL_TEXT as TEXT } from '@Constants/Text/goals';
import { SCHEDULING_TEXT } from '@Constants/Text/scheduling';
import { formatDuration, type Goal, type GoalSummary } from '@daylark/core';
import { SyncMarker } from '@Features/Sync/SyncMarker';
import { MoveButton } from '@Features/Tasks/MoveButton';
import { useTheme } from '@Hooks/useTheme';
import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@Types/navigation';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAreaStyle } from './hooks/useAreaStyle';

type GoalCardProps = {
  summary: GoalSummary;
  caption?: string;
  /** Adds a Find time button while the goal needs time. */
  onFindTime?: (goal: Goal) => void;
  /** Adds a Move button. */
  onMove?: (summary: GoalSummary) => void;
};

export const GoalCard = memo(function GoalCard({
  summary,
  caption,
  onFindTime,
  onMove,
}: GoalCardProps): ReactElement {
  const { goal, state, remainingMin } = summary;
  const navigation = useNavigation<RootNavigation>();
  const { color, icon } = useAreaStyle(goal);
  const needsTime = state === 'needsTime';
  const isProminent = needsTime && onFindTime !== undefined;
  const { getAccent } = useTheme();
  const icons = { active: icon, paused: 'pause', done: 'flag-checkered' } as const;

  return (
    <ItemCard
      plain={!isProminent}
      thumbnail={
        isProminent ? undefined : (
          <Icon name={icons[goal.status]} size={24} color={getAccent(color)} />
        )
      }
      color={goal.status === 'active' ? color : 'textMuted'}
      icon={icons[goal.status]}
      title={goal.title}
      subtitle={needsTime ? TEXT.remaining(formatDuration(remainingMin)) : TEXT.stateNames[state]}
      caption={caption}
      onPress={() => navigation.navigate('Goal', { goalId: goal.id })}
      right={
        <View style={[styles.actions, onMove && styles.moveActions]}>
          {needsTime && onFindTime && (
            <Button
              size="small"
              label={SCHEDULING_TEXT.findTime}
              aria-label={TEXT.findTimeFor(goal.title)}
              onPress={() => onFindTime(goal)}
            />
          )}
          <SyncMarker recordId={goal.id} />
          {onMove && <MoveButton title={goal.title} onPress={() => onMove(summary)} />}
        </View>
      }
    />
  );
});

const styles = StyleSheet.create({
  actions: { alignItems: 'center' },
  moveActions: { flexDirection: 'row' },
});
