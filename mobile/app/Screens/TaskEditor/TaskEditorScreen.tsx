import { MissingRecordScreen } from '@Components/Editor/MissingRecordScreen';
import { useEditedRecord } from '@Components/Editor/useEditedRecord';
import { TASK_EDITOR_TEXT } from '@Constants/Text/editors';
import type { ScreenProps } from '@Types/navigation';
import type { ReactElement } from 'react';

import { TaskForm } from './Components/TaskForm';

export function TaskEditorScreen({ route }: ScreenProps<'TaskEditor'>): ReactElement {
  const { taskId, initialFields } = route.params ?? {};
  const task = useEditedRecord('task', taskId);
  if (taskId && !task) return <MissingRecordScreen title={TASK_EDITOR_TEXT.editTitle} />;
  return <TaskForm key={taskId} task={task} initialFields={initialFields} />;
}
