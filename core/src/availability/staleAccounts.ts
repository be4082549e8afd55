import type { RecordSet } from '../records/recordSet.ts';
import type { CalendarAccount } from '../schemas/entities/calendar.ts';
import { DAY_MS, HOUR_MS } from '../time/units.ts';

/** Several poll intervals, so that a short outage raises no warning. */
const MAX_FAILING_AGE_MS = HOUR_MS;

/** A phone may get no background time. After this long the app has probably been removed. */
const MAX_ACTIVE_AGE_MS = 2 * DAY_MS;

/** Links take no bookings once a calendar that counts as busy has not synced for this long. */
export const SUSPENSION_AGE_MS = 3 * DAY_MS;

/** `ageMs` is the time since the last successful sync; null if there was none. */
export type StaleAccount = { account: CalendarAccount; ageMs: number | null };

export function getSyncAgeMs({ lastSyncAt }: CalendarAccount, now: number): number | null {
  return lastSyncAt === null ? null : Math.max(0, now - Date.parse(lastSyncAt));
}

/**
 * Whether the account's busy time may be missing changes. `maxAgeMs` replaces the default limits
 * for a caller that promises a time to someone else.
 */
export function isAccountStale(account: CalendarAccount, now: number, maxAgeMs?: number): boolean {
  const isActive = account.status === 'active';
  const ageMs = getSyncAgeMs(account, now);
  if (account.status === 'needsReauth') return true;
  if (ageMs === null) return !isActive || maxAgeMs !== undefined;
  return ageMs > (maxAgeMs ?? (isActive ? MAX_ACTIVE_AGE_MS : MAX_FAILING_AGE_MS));
}

/** The accounts for which `isAccountStale` holds, by name. */
export function listStaleAccounts(
  records: Pick<RecordSet, 'calendarAccount'>,
  { now, maxAgeMs }: { now: number; maxAgeMs?: number },
): StaleAccount[] {
  return [...records.calendarAccount.values()]
    .filter((account) => isAccountStale(account, now, maxAgeMs))
    .sort((first, second) => first.name.localeCompare(second.name))
    .map((account) => ({ account, ageMs: getSyncAgeMs(account, now) }));
}

/** Whether the busy time is too old, or missing, for any booking link to take a booking. */
export function isBookingSuspended(
  records: Pick<RecordSet, 'calendar' | 'calendarAccount'>,
  now: number,
): boolean {
  return [...records.calendar.values()].some(({ accountId, affectsAvailability }) => {
    const account = records.calendarAccount.get(accountId ?? '');
    if (!account || !affectsAvailability) return false;
    return (getSyncAgeMs(account, now) ?? Infinity) >= SUSPENSION_AGE_MS;
  });
}
