import { Button } from '@Components/Button';
import { GOAL_EDITOR_TEXT } from '@Constants/Text/editors';
import { GOAL_TEXT as TEXT } from '@Constants/Text/goals';
import { SCHEDULING_TEXT } from '@Constants/Text/scheduling';
import type { GoalState, GoalSummary } from '@daylark/core';
import { FindTimeSheet } from '@Features/Planning/FindTimeSheet';
import { type ComponentProps, type ReactElement, useState } from 'react';

import { useGoalActions } from '../hooks/useGoalActions';

export function GoalPrimaryAction({ summary }: { summary: GoalSummary }): ReactElement {
  const { goal, state } = summary;
  const { editGoal, setStatus } = useGoalActions(goal);
  const [isFindingTime, setIsFindingTime] = useState(false);
  const buttonProps: Record<GoalState, ComponentProps<typeof Button>> = {
    needsTime: {
      label: SCHEDULING_TEXT.findTime,
      icon: 'calendar-search',
      onPress: () => setIsFindingTime(true),
    },
    covered: {
      label: GOAL_EDITOR_TEXT.editTitle,
      icon: 'pencil-outline',
      variant: 'secondary',
      onPress: editGoal,
    },
    pastDeadline: { label: TEXT.changeDeadline, icon: 'calendar-edit', onPress: editGoal },
    paused: { label: TEXT.resume, icon: 'play', onPress: () => setStatus('active') },
    done: {
      label: TEXT.reopen,
      icon: 'restore',
      variant: 'secondary',
      onPress: () => setStatus('active'),
    },
  };

  return (
    <>
      <Button {...buttonProps[state]} />
      <FindTimeSheet goal={goal} visible={isFindingTime} onClose={() => setIsFindingTime(false)} />
    </>
  );
}
