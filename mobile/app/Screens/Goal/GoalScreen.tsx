import { MissingRecordScreen } from '@Components/Editor/MissingRecordScreen';
import { GOAL_TEXT } from '@Constants/Text/goals';
import { useScreenRecord } from '@Features/Life/hooks/useScreenRecord';
import type { ScreenProps } from '@Types/navigation';
import type { ReactElement } from 'react';

import { GoalDetails } from './Components/GoalDetails';

export function GoalScreen({ route }: ScreenProps<'Goal'>): ReactElement {
  const goal = useScreenRecord('goal', route.params?.goalId);
  if (!goal) return <MissingRecordScreen title={GOAL_TEXT.title} />;
  return <GoalDetails key={goal.id} goal={goal} />;
}
