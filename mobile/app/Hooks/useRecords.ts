import type { RecordSet } from '@daylark/core';

import { useAppSelector } from './useAppSelector';

/** The server's records with the pending edits applied. A table has no particular order. */
export function useRecords(): RecordSet {
  return useAppSelector((state) => state.replica.records);
}
