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

  function submitStatus(isDone: boolean): boolean {
    const edits: Edit[] = [
      { type: 'updateTask', id: taskId, fields: { status: isDone ? 'done' : 'todo' } },
    ];
    if (missedBlock) {
      const status = isDone ? 'completed' : 'missed';
      edits.push({ type: 'updateBlock', id: missedBlock.id, fields: { status } });
    }
    return submitEdit(edits);
  }

  return (isDone) => {
    if (!submitStatus(isDone) || !isDone) return;
    showNotice({
      text: TASKS_TEXT.done,
      tone: 'success',
      actionLabel: TASKS_TEXT.undo,
      onAction: () => submitStatus(false),
    });
  };
}
