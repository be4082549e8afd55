import { TASKS_TEXT } from '@Constants/Text/tasks';
import type { UndoableEdits } from '@daylark/core';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { showNotice } from '@Utils/showNotice';

export function useSubmitWithUndo(): (change: UndoableEdits, noticeText: string) => void {
  const submitEdit = useSubmitEdit();
  return ({ edits, undoEdits }, text) => {
    if (!submitEdit(edits)) return;
    showNotice({ text, actionLabel: TASKS_TEXT.undo, onAction: () => submitEdit(undoEdits) });
  };
}
