import { type CalendarAccount, filterRecords, MINUTE_MS } from '@daylark/core';
import { useAppSelector } from '@Hooks/useAppSelector';
import { useNow } from '@Hooks/useNow';
import { useRecordTable } from '@Hooks/useRecordTable';
import { selectIsSyncInterrupted } from '@Store/selectors';

/** Several poll intervals. On a weak signal a request hangs for a while before it fails. */
const MAX_FRESH_AGE_MS = 5 * MINUTE_MS;

type Freshness = {
  /** Time since the latest successful sync; null when it is unknown. */
  ageMs: number | null;
  /** Whether sync is failing or `ageMs` exceeds `MAX_FRESH_AGE_MS`. */
  isStale: boolean;
  /** Accounts whose events the server cannot refresh. */
  failingAccounts: CalendarAccount[];
};

export function useFreshness(): Freshness {
  const now = useNow();
  const lastSyncAt = useAppSelector((state) => state.sync.lastSyncAt);
  const accounts = useRecordTable('calendarAccount');
  const isInterrupted = useAppSelector(selectIsSyncInterrupted);
  const ageMs = lastSyncAt === null ? null : now - lastSyncAt;
  return {
    ageMs,
    isStale: isInterrupted || (ageMs !== null && ageMs > MAX_FRESH_AGE_MS),
    failingAccounts: filterRecords(accounts, ({ status }) => status !== 'active'),
  };
}
