import { REPEAT_TEXT } from '@Constants/Text/repeats';
import { TASKS_TEXT } from '@Constants/Text/tasks';
import {
  createColumnMoveEdits,
  createTaskStatusEdit,
  formatDate,
  getDueDate,
  getNextTaskId,
  getUser,
  type RecordSet,
} from '@daylark/core';
import { useClient } from '@Hooks/useClient';
import { useServices } from '@Hooks/useServices';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { showNotice } from '@Utils/showNotice';

function formatDoneText(records: RecordSet, taskId: string): string {
  const user = getUser(records);
  const due = records.task.get(getNextTaskId(taskId))?.due;
  return due
    ? REPEAT_TEXT.taskDone(formatDate(getDueDate(due, user.timeZone), user))
    : TASKS_TEXT.done;
}

/** Finishes or reopens a task. Finishing shows a notice with Undo. */
export function useSetTaskDone(taskId: string): (isDone: boolean) => void {
  const { store } = useClient();
  const { clock } = useServices();
  const submitEdit = useSubmitEdit();

  return (isDone) => {
    const { records } = store.getState().replica;
    const task = records.task.get(taskId);
    if (!task || !isDone) return void submitEdit(createTaskStatusEdit(taskId, 'todo'));
    const move = createColumnMoveEdits(records, task, { column: 'done', now: clock.now() });
    if (!submitEdit(move.edits)) return;
    showNotice({
      text: formatDoneText(store.getState().replica.records, taskId),
      tone: 'success',
      actionLabel: TASKS_TEXT.undo,
      onAction: () => submitEdit(move.undoEdits),
    });
  };
}
