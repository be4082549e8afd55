import { GOAL_EDITOR_TEXT } from '@Constants/Text/editors';
import { GOAL_TEXT as TEXT } from '@Constants/Text/goals';
import type { Goal } from '@daylark/core';
import { ActionMenu } from '@Features/Life/ActionMenu';
import type { ReactElement } from 'react';

import { useGoalActions } from '../hooks/useGoalActions';

export function GoalMenu({ goal }: { goal: Goal }): ReactElement {
  const { editGoal, deleteGoal, setStatus } = useGoalActions(goal);
  return (
    <ActionMenu
      label={TEXT.options}
      actions={[
        { label: GOAL_EDITOR_TEXT.editTitle, icon: 'pencil-outline', onPress: editGoal },
        goal.status === 'active' && {
          label: TEXT.pause,
          subtitle: GOAL_EDITOR_TEXT.statusHints.paused,
          icon: 'pause',
          onPress: () => setStatus('paused'),
        },
        goal.status !== 'done' && {
          label: TEXT.finish,
          subtitle: GOAL_EDITOR_TEXT.statusHints.done,
          icon: 'flag-checkered',
          onPress: () => setStatus('done'),
        },
        {
          label: GOAL_EDITOR_TEXT.delete,
          icon: 'trash-can-outline',
          color: 'error',
          onPress: deleteGoal,
        },
      ]}
    />
  );
}
