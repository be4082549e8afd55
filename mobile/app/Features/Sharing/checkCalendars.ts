import { type CalendarAccount, filterRecords, MINUTE_MS, type RecordSet } from '@daylark/core';
import type { CalendarSync } from '@Store/calendars/calendarSync';
import type { Client } from '@Store/client';
import { selectIsSyncInterrupted } from '@Store/selectors';

const CHECK_TIMEOUT_MS = 3_000;
/** The end of the timeout, kept for pulling the accounts that answered while another one hangs. */
const FINAL_PULL_MS = 600;
/** `lastSyncAt` is on the server's clock. */
const MAX_CLOCK_SKEW_MS = MINUTE_MS;

export type CheckResult = {
  startTime: number;
  hasServerAnswered: boolean;
  /** As they were when the check ended. Empty if the server did not answer. */
  unansweredAccounts: CalendarAccount[];
};

/** Resolves to whether `task` resolved within `timeoutMs`. `task` must not reject. */
export function waitWithTimeout(task: Promise<unknown>, timeoutMs: number): Promise<boolean> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(false), timeoutMs);
    void task.then(() => {
      clearTimeout(timer);
      resolve(true);
    });
  });
}

/** All accounts but those whose every calendar is excluded from busy time. */
export function listBusyTimeAccounts(
  records: Pick<RecordSet, 'calendar' | 'calendarAccount'>,
): CalendarAccount[] {
  return filterRecords(records.calendarAccount, ({ id }) => {
    const calendars = filterRecords(records.calendar, ({ accountId }) => accountId === id);
    return calendars.length === 0 || calendars.some((calendar) => calendar.affectsAvailability);
  });
}

/** Refreshes Google, Outlook and the device, and pulls the changes. Never rejects. */
export async function checkCalendars(
  { store, requestSync }: Client,
  { syncCalendars }: CalendarSync,
  startTime: number,
): Promise<CheckResult> {
  const previousAccounts = store.getState().replica.records.calendarAccount;
  const pull = requestSync();
  const refresh = Promise.all([pull, syncCalendars()]);
  const isFinished = await waitWithTimeout(refresh, CHECK_TIMEOUT_MS - FINAL_PULL_MS);
  if (!isFinished) await waitWithTimeout(requestSync(), FINAL_PULL_MS);
  const hasPulled = isFinished || (await waitWithTimeout(pull, 0));
  const hasServerAnswered = hasPulled && !selectIsSyncInterrupted(store.getState());

  function hasAnswered({ id, lastSyncAt }: CalendarAccount): boolean {
    const syncTime = Date.parse(lastSyncAt ?? '');
    return lastSyncAt === previousAccounts.get(id)?.lastSyncAt
      ? isFinished && syncTime >= startTime
      : syncTime >= startTime - MAX_CLOCK_SKEW_MS;
  }

  const accounts = hasServerAnswered ? listBusyTimeAccounts(store.getState().replica.records) : [];
  const unansweredAccounts = accounts.filter((account) => !hasAnswered(account));
  return { startTime, hasServerAnswered, unansweredAccounts };
}
