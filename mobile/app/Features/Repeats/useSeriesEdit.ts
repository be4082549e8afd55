import { REPEAT_TEXT as TEXT } from '@Constants/Text/repeats';
import { createSeriesUndoEdit, SERIES_SCOPES, type SeriesScope } from '@daylark/core';
import { useClient } from '@Hooks/useClient';
import { useConfirm } from '@Hooks/useConfirm';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { showNotice } from '@Utils/showNotice';

type SeriesEditRequest = {
  seriesId: string;
  title: string;
  isDeletion?: boolean;
  scopes?: readonly SeriesScope[];
  /** Submits the edit, and returns whether it was saved. */
  submit: (scope: SeriesScope) => boolean;
};

/** Asks which occurrences an edit is for, submits it and offers Undo. */
export function useSeriesEdit(): (request: SeriesEditRequest) => Promise<boolean> {
  const confirm = useConfirm();
  const submitEdit = useSubmitEdit();
  const { store } = useClient();

  return async ({ seriesId, title, isDeletion = false, scopes = SERIES_SCOPES, submit }) => {
    let selectedIndex = 0;
    const isConfirmed = await confirm({
      title: isDeletion ? TEXT.deleteTitle : TEXT.changeTitle,
      text: TEXT.question(title),
      confirmLabel: scopes.map((scope) => TEXT.scopes[scope]),
      onSelect: (index) => (selectedIndex = index),
      destructive: isDeletion,
    });
    const scope = scopes[selectedIndex];
    const previousRecords = store.getState().replica.records;
    if (!isConfirmed || !scope || !submit(scope)) return false;
    const { records } = store.getState().replica;
    showNotice({
      text: (isDeletion ? TEXT.deleted : TEXT.saved)[scope],
      actionLabel: TEXT.undo,
      onAction: () => submitEdit(createSeriesUndoEdit(previousRecords, records, seriesId)),
    });
    return true;
  };
}
