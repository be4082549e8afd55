import { type Calendar, type CalendarAccount, filterRecords, type RecordSet } from '@daylark/core';

/** The names of Outlook's and iCloud's primary calendars. Google's has the address as its id. */
const PRIMARY_NAMES = ['Outlook', 'Calendar', 'Home'];

function getSortRank(calendar: Calendar, account: CalendarAccount | null): number {
  if (!calendar.writable) return 2;
  return calendar.externalId === account?.name || PRIMARY_NAMES.includes(calendar.name) ? 0 : 1;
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
