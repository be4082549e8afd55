import { TASKS_TEXT } from '@Constants/Text/tasks';
import type { Block, Edit } from '@daylark/core';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { showNotice } from '@Utils/showNotice';

/**
 * Finishes or reopens a task, and `missedBlock` with it, so that a task ticked off late counts in
 * its plan. Finishing shows a notice with Undo.
 */
export function useSetTaskDone(taskId: string, missedBlock?: Block): (isDone: boolean) => void {
  const submitEdit = useSubmitEdit();

  return function setTaskDone(isDone) {
    const edits: Edit[] = [
      { type: 'updateTask', id: taskId, fields: { status: isDone ? 'done' : 'todo' } },
    ];
    if (missedBlock) {
      const status = isDone ? 'completed' : 'missed';
      edits.push({ type: 'updateBlock', id: missedBlock.id, fields: { status } });
    }
    if (!submitEdit(edits) || !isDone) return;
    showNotice({
      text: TASKS_TEXT.done,
      tone: 'success',
      actionLabel: TASKS_TEXT.undo,
      onAction: () => setTaskDone(false),
    });
  };
}
