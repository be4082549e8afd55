import { useCallback, useState } from 'react';

import { useClient } from './useClient';

export type Sync = {
  /** Sends the queued edits, then pulls. Resolves, also on failure, after a cycle begun later. */
  pullChanges: () => Promise<void>;
  /** Whether a `pullChanges` call of this component is running. */
  isSyncing: boolean;
  /** Epoch milliseconds of the latest success, as of mounting or of this component's last pull. */
  lastSyncAt: number | null;
};

/** Background polls do not affect the result, so they render nothing. */
export function useSync(): Sync {
  const client = useClient();
  const [runningCount, setRunningCount] = useState(0);
  const [lastSyncAt, setLastSyncAt] = useState(() => client.store.getState().sync.lastSyncAt);

  const pullChanges = useCallback(async () => {
    setRunningCount((count) => count + 1);
    await client.requestSync();
    setLastSyncAt(client.store.getState().sync.lastSyncAt);
    setRunningCount((count) => count - 1);
  }, [client]);

  return { pullChanges, isSyncing: runningCount > 0, lastSyncAt };
}
