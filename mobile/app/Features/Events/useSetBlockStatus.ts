import { SCHEDULE_TEXT } from '@Constants/Text/schedule';
import { TASKS_TEXT } from '@Constants/Text/tasks';
import {
  type Block,
  type BlockStatus,
  type Edit,
  getTaskProgress,
  sumBlockMinutes,
} from '@daylark/core';
import { useClient } from '@Hooks/useClient';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { addTaskStatusEdit } from '@Utils/addTaskStatusEdit';
import { showNotice } from '@Utils/showNotice';

/** Returns whether the change was saved. With `noticeText` it shows a notice that offers Undo. */
type SetBlockStatus = (block: Block, status: BlockStatus, noticeText?: string) => boolean;

export function useSetBlockStatus(): SetBlockStatus {
  const { store } = useClient();
  const submitEdit = useSubmitEdit();

  return (block, nextStatus, noticeText) => {
    const submitStatus = (status: BlockStatus): boolean => {
      const edit: Edit = { type: 'updateBlock', id: block.id, fields: { status } };
      return submitEdit(addTaskStatusEdit(store.getState().replica, edit));
    };
    const isSaved = submitStatus(nextStatus);
    if (isSaved && noticeText) {
      showNotice({
        text: noticeText,
        actionLabel: SCHEDULE_TEXT.undo,
        onAction: () => submitStatus(block.status),
      });
    }
    return isSaved;
  };
}

/** Marks a session done, with a notice that says what is left of its task and offers Undo. */
export function useCompleteBlock(): (block: Block) => boolean {
  const { store } = useClient();
  const setBlockStatus = useSetBlockStatus();

  return (block) => {
    const { records } = store.getState().replica;
    const task = block.taskId ? records.task.get(block.taskId) : undefined;
    const doneMin = task ? getTaskProgress(records, task, Date.parse(block.end)).doneMin : 0;
    const leftMin = (task?.estimateMin ?? 0) - doneMin - sumBlockMinutes([block]);
    const text = leftMin > 0 ? TASKS_TEXT.sessionDone(leftMin) : TASKS_TEXT.markedDone;
    return setBlockStatus(block, 'completed', text);
  };
}
