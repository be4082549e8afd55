import { TASKS_TEXT } from '@Constants/Text/tasks';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { showNotice } from '@Utils/showNotice';

/** Finishes or reopens a task. Finishing shows a notice with Undo. */
export function useSetTaskDone(taskId: string): (isDone: boolean) => void {
  const submitEdit = useSubmitEdit();

  return function setTaskDone(isDone) {
    const status = isDone ? 'done' : 'todo';
    const isSaved = submitEdit({ type: 'updateTask', id: taskId, fields: { status } });
    if (!isSaved || !isDone) return;
    showNotice({
      text: TASKS_TEXT.done,
      tone: 'success',
      actionLabel: TASKS_TEXT.undo,
      onAction: () => setTaskDone(false),
    });
  };
}
