import type { DailyPlan, LocalDate } from '@daylark/core';
import { useApiClient } from '@Hooks/useApiClient';
import { useSync } from '@Hooks/useSync';
import { getErrorText } from '@Utils/getErrorText';
import { useState } from 'react';

type DraftOptions = { includesAllTasks?: boolean };

type DraftRequest = {
  /** Resolves with the plan after pulling its blocks, or with null after setting `errorText`. */
  requestDraft: (options?: DraftOptions) => Promise<DailyPlan | null>;
  isDrafting: boolean;
  errorText: string | null;
};

export function useDraftRequest(date: LocalDate): DraftRequest {
  const api = useApiClient();
  const { syncRecords } = useSync();
  const [runningCount, setRunningCount] = useState(0);
  const [errorText, setErrorText] = useState<string | null>(null);

  async function fetchDraft(options?: DraftOptions): Promise<DailyPlan> {
    // The server drafts from its own records, so the queued edits must reach it first.
    await syncRecords();
    const response = await api.post<DailyPlan>('/v1/plans', { date, ...options });
    await syncRecords();
    return response.data;
  }

  function requestDraft(options?: DraftOptions): Promise<DailyPlan | null> {
    setRunningCount((count) => count + 1);
    setErrorText(null);
    return fetchDraft(options)
      .catch((error) => {
        setErrorText(getErrorText(error));
        return null;
      })
      .finally(() => setRunningCount((count) => count - 1));
  }

  return { requestDraft, isDrafting: runningCount > 0, errorText };
}
