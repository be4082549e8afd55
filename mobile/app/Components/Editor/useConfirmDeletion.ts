import { EDITOR_TEXT } from '@Constants/Text/editors';
import { type Edit, type RecordSet } from '@daylark/core';
import { useClient } from '@Hooks/useClient';
import { useConfirm } from '@Hooks/useConfirm';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { showNotice } from '@Utils/showNotice';

/** `title` and `text` word the question, and `deletedText` the result. */
export type Deletion = {
  edit: Edit;
  title: string;
  text: string | ((records: RecordSet) => string);
  deletedText: string;
};

export function useConfirmDeletion(): (
  deletion: Deletion,
  onDeleted?: () => void,
) => Promise<void> {
  const confirm = useConfirm();
  const { store } = useClient();
  const submitEdit = useSubmitEdit();

  return async ({ edit, deletedText, ...question }, onDeleted) => {
    const confirmLabel = EDITOR_TEXT.delete;
    const { records } = store.getState().replica;
    const text = typeof question.text === 'string' ? question.text : question.text(records);
    const isConfirmed = await confirm({ ...question, text, confirmLabel, destructive: true });
    if (!isConfirmed || !submitEdit(edit)) return;
    showNotice({ text: deletedText });
    onDeleted?.();
  };
}
