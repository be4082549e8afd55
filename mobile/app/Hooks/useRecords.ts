import type { RecordSet } from '@daylark/core';
import { selectRecords } from '@Store/selectors';

import { useAppSelector } from './useAppSelector';
import { useNow } from './useNow';

/**
 * The server's records with the pending edits applied and the ended blocks finalized. A table has no
 * particular order.
 */
export function useRecords(): RecordSet {
  const now = useNow();
  return useAppSelector((state) => selectRecords(state, now));
}
