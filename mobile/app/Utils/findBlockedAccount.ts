import { type CalendarAccount, filterRecords, type RecordSet } from '@daylark/core';

/** An unreachable account that holds an event which differs between the two record sets. */
export function findBlockedAccount(
  before: RecordSet,
  after: RecordSet,
): CalendarAccount | undefined {
  if (before.event === after.event) return undefined;
  return filterRecords(after.calendarAccount, ({ status }) => status !== 'active').find((account) =>
    [...before.event.values(), ...after.event.values()].some(
      ({ id, calendarId }) =>
        before.event.get(id) !== after.event.get(id) &&
        after.calendar.get(calendarId)?.accountId === account.id,
    ),
  );
}
