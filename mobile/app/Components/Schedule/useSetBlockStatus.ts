import { SCHEDULE_TEXT } from '@Constants/Text/schedule';
import type { Block, BlockStatus } from '@daylark/core';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { showNotice } from '@Utils/showNotice';

/** Returns whether the change was saved. With `noticeText` it shows a notice that offers Undo. */
type SetBlockStatus = (block: Block, status: BlockStatus, noticeText?: string) => boolean;

export function useSetBlockStatus(): SetBlockStatus {
  const submitEdit = useSubmitEdit();

  return (block, nextStatus, noticeText) => {
    const submitStatus = (status: BlockStatus): boolean =>
      submitEdit({ type: 'updateBlock', id: block.id, fields: { status } });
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
