import { type Calendar, type CalendarAccount, filterRecords, type RecordSet } from '@daylark/core';

/** Google's primary calendar has the address as its id; Outlook and iOS name theirs "Calendar". */
function getSortRank(calendar: Calendar, account: CalendarAccount | null): number {
  if (!calendar.writable) return 2;
  return calendar.externalId === account?.name || calendar.name === 'Calendar' ? 0 : 1;
}

/** The primary calendar, then writable ones, then the rest. A null `account` is the built-in one. */
export function listAccountCalendars(
  calendars: RecordSet['calendar'],
  account: CalendarAccount | null,
): Calendar[] {
  return filterRecords(calendars, ({ accountId }) => accountId === (account?.id ?? null)).sort(
    (left, right) =>
      getSortRank(left, account) - getSortRank(right, account) ||
      left.name.localeCompare(right.name) ||
      left.id.localeCompare(right.id),
  );
}
