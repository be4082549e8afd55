import { SCHEDULE_TEXT } from '@Constants/Text/schedule';
import type { Block, BlockStatus, Edit } from '@daylark/core';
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
