import { MissingRecordScreen } from '@Components/Editor/MissingRecordScreen';
import { useEditedRecord } from '@Components/Editor/useEditedRecord';
import { GOAL_EDITOR_TEXT } from '@Constants/Text/editors';
import type { ScreenProps } from '@Types/navigation';
import type { ReactElement } from 'react';

import { GoalForm } from './Components/GoalForm';

export function GoalEditorScreen({ route }: ScreenProps<'GoalEditor'>): ReactElement {
  const { goalId, initialFields } = route.params ?? {};
  const goal = useEditedRecord('goal', goalId);
  if (goalId && !goal) return <MissingRecordScreen title={GOAL_EDITOR_TEXT.editTitle} />;
  return <GoalForm key={goalId} goal={goal} initialFields={initialFields} />;
}
