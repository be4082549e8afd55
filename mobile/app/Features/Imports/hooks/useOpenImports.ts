import type { ImportSummary } from '@daylark/core';
import { useApiClient } from '@Hooks/useApiClient';
import { useIsOnline } from '@Hooks/useIsOnline';
import { useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';

import { fetchOpenImports } from '../importApi';
import { useImportUploads } from './useImportUploads';
import { type Poll, usePolling } from './usePolling';
import { useStoredImports } from './useStoredImports';

const PROGRESS_INTERVAL_MS = 1000;
const RETRY_INTERVAL_MS = 10_000;

/** The imports that are not done. The stored list shows at once, and refreshes on focus. */
export function useOpenImports(): ImportSummary[] {
  const api = useApiClient();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const uploadCount = useImportUploads().uploads.length;
  const { summaries, saveSummaries } = useStoredImports();

  const pollImports = useCallback<Poll>(
    async (signal) => {
      const jobs = await fetchOpenImports(api, signal).catch(() => null);
      if (!jobs) return RETRY_INTERVAL_MS;
      saveSummaries(jobs);
      return jobs.some(({ status }) => status === 'processing') ? PROGRESS_INTERVAL_MS : null;
    },
    [api, saveSummaries],
  );
  usePolling(pollImports, isFocused && isOnline, uploadCount);

  return summaries;
}
