import { EDITOR_TEXT } from '@Constants/Text/editors';
import type { Edit } from '@daylark/core';
import { useConfirm } from '@Hooks/useConfirm';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { showNotice } from '@Utils/showNotice';

/** `title` and `text` word the question, and `deletedText` the result. */
export type Deletion = { edit: Edit; title: string; text: string; deletedText: string };

export function useConfirmDeletion(): (
  deletion: Deletion,
  onDeleted?: () => void,
) => Promise<void> {
  const confirm = useConfirm();
  const submitEdit = useSubmitEdit();

  return async ({ edit, deletedText, ...question }, onDeleted) => {
    const confirmLabel = EDITOR_TEXT.delete;
    const isConfirmed = await confirm({ ...question, confirmLabel, destructive: true });
    if (!isConfirmed || !submitEdit(edit)) return;
    showNotice({ text: deletedText });
    onDeleted?.();
  };
}
