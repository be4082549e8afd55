import { useAppSelector } from '@Hooks/useAppSelector';
import { useNow } from '@Hooks/useNow';
import { useRecords } from '@Hooks/useRecords';

import { getWriteProgress, type WriteProgress } from './writeProgress';

/** Every text that says an event is saved or on a calendar derives from this. */
export function useWriteProgress(eventIds: readonly (string | null)[]): WriteProgress | null {
  const pendingIds = useAppSelector((state) => state.replica.pendingIds);
  return getWriteProgress(useRecords(), { eventIds, pendingIds, now: useNow() });
}
