import { EMPTY_REVIEW_EDITS, type ImportSummary, type ReviewEdits } from '@daylark/core';
import { useClient } from '@Hooks/useClient';
import { usePreference } from '@Hooks/usePreference';
import { useMemo } from 'react';

const PREFERENCE_KEY = 'imports';

type StoredImports = { summaries: ImportSummary[]; editsById: Record<string, ReviewEdits> };

type StoredImportActions = {
  /** Also drops the edits of every import that is not in `summaries`. */
  saveSummaries: (summaries: ImportSummary[]) => void;
  updateEdits: (id: string, update: (edits: ReviewEdits) => ReviewEdits) => void;
  removeSummary: (id: string) => void;
};

const EMPTY_STORED_IMPORTS: StoredImports = { summaries: [], editsById: {} };

/** The open imports as last fetched, and the user's edits to their reviews, kept on this device. */
export function useStoredImports(): StoredImports & StoredImportActions {
  const { store } = useClient();
  const [storedImports, setStoredImports] = usePreference(PREFERENCE_KEY, EMPTY_STORED_IMPORTS);

  const actions = useMemo((): StoredImportActions => {
    function updateStored(getChanges: (current: StoredImports) => Partial<StoredImports>): void {
      const current = (store.getState().preferences[PREFERENCE_KEY] ??
        EMPTY_STORED_IMPORTS) as StoredImports;
      setStoredImports({ ...current, ...getChanges(current) });
    }
    return {
      saveSummaries: (summaries) =>
        updateStored(({ editsById }) => ({
          summaries,
          editsById: Object.fromEntries(
            Object.entries(editsById).filter(([id]) => summaries.some((job) => job.id === id)),
          ),
        })),
      updateEdits: (id, update) =>
        updateStored(({ editsById }) => ({
          editsById: { ...editsById, [id]: update(editsById[id] ?? EMPTY_REVIEW_EDITS) },
        })),
      removeSummary: (id) =>
        updateStored(({ summaries }) => ({ summaries: summaries.filter((job) => job.id !== id) })),
    };
  }, [setStoredImports, store]);

  return { ...storedImports, ...actions };
}
