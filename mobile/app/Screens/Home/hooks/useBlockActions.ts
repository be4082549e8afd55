import { HOME_TEXT } from '@Constants/Text/home';
import type { Block, BlockStatus } from '@daylark/core';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { showNotice } from '@Utils/showNotice';

type BlockActions = Record<'completeBlock' | 'skipBlock', (block: Block) => void>;

/** Each action shows a notice with Undo. */
export function useBlockActions(): BlockActions {
  const submitEdit = useSubmitEdit();

  function changeStatus(block: Block, nextStatus: BlockStatus, text: string): void {
    const submitStatus = (status: BlockStatus): boolean =>
      submitEdit({ type: 'updateBlock', id: block.id, fields: { status } });
    if (!submitStatus(nextStatus)) return;
    showNotice({
      text,
      tone: 'success',
      actionLabel: HOME_TEXT.undo,
      onAction: () => submitStatus(block.status),
    });
  }

  return {
    completeBlock: (block) => changeStatus(block, 'completed', HOME_TEXT.agenda.markedDone),
    skipBlock: (block) => changeStatus(block, 'dismissed', HOME_TEXT.session.skipped),
  };
}
