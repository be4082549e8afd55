import { selectSyncState, type SyncState } from '@Store/selectors';

import { useAppSelector } from './useAppSelector';

export function useSyncState(recordId: string): SyncState {
  return useAppSelector((state) => selectSyncState(state, recordId));
}
