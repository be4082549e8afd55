import { IMPORT_TEXT } from '@Constants/Text/imports';
import type { ImportConfirmation, ImportJob, RecordSet } from '@daylark/core';
import { type Poll, usePolling } from '@Features/Imports/hooks/usePolling';
import { useStoredImports } from '@Features/Imports/hooks/useStoredImports';
import { confirmImport, deleteImport, fetchImport, retryImport } from '@Features/Imports/importApi';
import { useApiClient } from '@Hooks/useApiClient';
import { useClient } from '@Hooks/useClient';
import { useFirstSuccess } from '@Hooks/useFirstSuccess';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { useNavigation } from '@react-navigation/native';
import { getApiError, isTargetMissing } from '@Store/apiError';
import type { RootNavigation } from '@Types/navigation';
import { getErrorText } from '@Utils/getErrorText';
import { showNotice } from '@Utils/showNotice';
import { useCallback, useState } from 'react';

import { createUndoEdits } from '../createUndoEdits';

const PROGRESS_INTERVAL_MS = 500;
const RETRY_INTERVAL_MS = 3000;

export type ImportJobActions = {
  /** Whether one of the actions is running. A failed action shows a notice. */
  isBusy: boolean;
  retryJob: () => void;
  confirmJob: (confirmation: ImportConfirmation) => void;
  discardJob: () => void;
};

type ImportJobState = {
  job: ImportJob | null;
  /** Null unless the latest fetch failed, or an action found the import deleted. */
  loadError: unknown;
  reloadJob: () => void;
  actions: ImportJobActions;
};

/** Loads an import, and follows it while the server reads it. */
export function useImportJob(id: string, onDiscarded: () => void): ImportJobState {
  const api = useApiClient();
  const { requestSync, store } = useClient();
  const navigation = useNavigation<RootNavigation>();
  const submitEdit = useSubmitEdit();
  const recordSuccess = useFirstSuccess('Import');
  const { removeSummary } = useStoredImports();
  const [job, setJob] = useState<ImportJob | null>(null);
  const [loadError, setLoadError] = useState<unknown>(null);
  const [reloadCount, setReloadCount] = useState(0);
  const [isBusy, setIsBusy] = useState(false);

  const pollJob = useCallback<Poll>(
    async (signal) => {
      try {
        setJob(await fetchImport(api, id, signal));
        setLoadError(null);
        return PROGRESS_INTERVAL_MS;
      } catch (error) {
        if (!signal.aborted) setLoadError(error);
        return getApiError(error)?.code === 'not_found' ? null : RETRY_INTERVAL_MS;
      }
    },
    [api, id],
  );
  usePolling(pollJob, !job || job.status === 'processing', reloadCount);

  function handleActionError(error: unknown): void {
    if (isTargetMissing(getApiError(error))) setLoadError(error);
    else showNotice({ text: getErrorText(error), tone: 'error' });
  }

  function runAction(action: () => Promise<void>): void {
    setIsBusy(true);
    action()
      .catch(handleActionError)
      .finally(() => setIsBusy(false));
  }

  function reloadJob(): void {
    setLoadError(null);
    setReloadCount((count) => count + 1);
  }

  function showResultNotice(confirmedJob: ImportJob, previousRecords: RecordSet): void {
    const { taskCount = 0, movedCount = 0 } = confirmedJob.result ?? {};
    const { formatTitle, undo, undone } = IMPORT_TEXT.success;
    const edits = createUndoEdits(confirmedJob, previousRecords, store.getState().replica.records);
    const undoImport = (): void => {
      if (submitEdit(edits)) showNotice({ text: undone });
    };
    showNotice({
      text: formatTitle(taskCount, movedCount),
      ...(edits.length > 0 && { actionLabel: undo, onAction: undoImport }),
    });
  }

  const actions: ImportJobActions = {
    isBusy,
    retryJob: () => runAction(async () => setJob(await retryImport(api, id))),
    confirmJob: (confirmation) =>
      runAction(async () => {
        // The chosen board can still be in the edit queue.
        await requestSync();
        const previousRecords = store.getState().replica.records;
        const confirmedJob = await confirmImport(api, id, confirmation);
        removeSummary(id);
        await requestSync();
        if (recordSuccess()) return setJob(confirmedJob);
        // The server marks moves against the current tasks, so only the review's items have them.
        showResultNotice({ ...confirmedJob, items: job?.items ?? [] }, previousRecords);
        if (navigation.isFocused()) navigation.popTo('Tabs', { screen: 'Life' });
      }),
    discardJob: () =>
      runAction(async () => {
        await deleteImport(api, id);
        removeSummary(id);
        onDiscarded();
      }),
  };

  return { job, loadError, reloadJob, actions };
}
