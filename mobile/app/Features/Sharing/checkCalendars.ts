import { type CalendarAccount, filterRecords, type Interval, type RecordSet } from '@daylark/core';
import type { CalendarSync } from '@Store/calendars/calendarSync';
import type { Client } from '@Store/client';
import { selectIsSyncInterrupted } from '@Store/selectors';

const CHECK_TIMEOUT_MS = 3_000;

export type CheckResult = {
  startTime: number;
  /** Null if no time was concerned, so that no account was asked. */
  range: Interval | null;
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

/** Pulls the changes, and asks Google, Outlook and the device about `range`. Never rejects. */
export async function checkCalendars(
  { store, requestSync }: Client,
  { verifyAccount }: CalendarSync,
  { startTime, range }: Pick<CheckResult, 'startTime' | 'range'>,
): Promise<CheckResult> {
  const listAccounts = (): CalendarAccount[] =>
    listBusyTimeAccounts(store.getState().replica.records);
  const pull = requestSync();
  const answeredIds = new Set<string>();
  const verifications = listAccounts().map(async (account) => {
    if (!range || (await verifyAccount(account, range, pull))) answeredIds.add(account.id);
  });
  const isFinished = await waitWithTimeout(Promise.all([pull, ...verifications]), CHECK_TIMEOUT_MS);
  const hasPulled = isFinished || (await waitWithTimeout(pull, 0));
  const hasServerAnswered = hasPulled && !selectIsSyncInterrupted(store.getState());
  const unansweredAccounts = listAccounts().filter(
    ({ id }) => hasServerAnswered && !answeredIds.has(id),
  );
  return { startTime, range, hasServerAnswered, unansweredAccounts };
}
