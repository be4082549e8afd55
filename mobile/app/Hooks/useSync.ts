import { useCallback, useState } from 'react';

import { useCalendarSync } from './useCalendarSync';
import { useClient } from './useClient';

export type Sync = {
  /** Sends the queued edits, then pulls. Resolves, also on failure, after a cycle begun later. */
  syncRecords: () => Promise<void>;
  /** Like `syncRecords`, and also refreshes the provider and device calendars. */
  syncCalendars: () => Promise<void>;
  /** Whether a call made by this component is running. */
  isSyncing: boolean;
  /** Epoch milliseconds of the latest success, as of mounting or of this component's last pull. */
  lastSyncAt: number | null;
};

/** Background polls do not affect the result, so they render nothing. */
export function useSync(): Sync {
  const client = useClient();
  const calendarSync = useCalendarSync();
  const [runningCount, setRunningCount] = useState(0);
  const [lastSyncAt, setLastSyncAt] = useState(() => client.store.getState().sync.lastSyncAt);

  const trackSync = useCallback(
    async (runSync: () => Promise<unknown>) => {
      setRunningCount((count) => count + 1);
      await runSync();
      setLastSyncAt(client.store.getState().sync.lastSyncAt);
      setRunningCount((count) => count - 1);
    },
    [client],
  );
  const syncRecords = useCallback(() => trackSync(client.requestSync), [trackSync, client]);
  const syncCalendars = useCallback(
    () => trackSync(() => Promise.all([client.requestSync(), calendarSync.syncCalendars()])),
    [trackSync, client, calendarSync],
  );

  return { syncRecords, syncCalendars, isSyncing: runningCount > 0, lastSyncAt };
}
