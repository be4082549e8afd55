import { type CalendarAccount, filterRecords } from '@daylark/core';
import { useAppSelector } from '@Hooks/useAppSelector';
import { useNow } from '@Hooks/useNow';
import { useRecordTable } from '@Hooks/useRecordTable';
import { selectIsSyncInterrupted } from '@Store/selectors';

type Freshness = {
  /** Time since the latest successful sync; null when it is unknown. */
  ageMs: number | null;
  isInterrupted: boolean;
  /** Accounts whose events the server cannot refresh. */
  failingAccounts: CalendarAccount[];
};

export function useFreshness(): Freshness {
  const now = useNow();
  const lastSyncAt = useAppSelector((state) => state.sync.lastSyncAt);
  const accounts = useRecordTable('calendarAccount');
  return {
    ageMs: lastSyncAt === null ? null : now - lastSyncAt,
    isInterrupted: useAppSelector(selectIsSyncInterrupted),
    failingAccounts: filterRecords(accounts, ({ status }) => status !== 'active'),
  };
}
