import { type CalendarAccount, DAY_MS } from '@daylark/core';

/** An installation that has not synced for this long has probably been removed. */
export const MAX_SYNC_AGE_MS = 2 * DAY_MS;

/** Zero for an account that has never synced. */
export function getSyncAgeMs({ lastSyncAt }: CalendarAccount, now: number): number {
  return lastSyncAt ? now - Date.parse(lastSyncAt) : 0;
}
