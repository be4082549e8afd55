import { type CalendarAccount, filterRecords, type RecordSet } from '@daylark/core';
import type { Replica } from '@Store/replica';

/** An unreachable account that holds one of `pendingIds` whose event differs between the sets. */
export function findBlockedAccount(
  before: RecordSet,
  { records: after, pendingIds }: Replica,
): CalendarAccount | undefined {
  return filterRecords(after.calendarAccount, ({ status }) => status !== 'active').find((account) =>
    [...pendingIds].some((id) => {
      const events = [before.event.get(id), after.event.get(id)];
      return (
        events[0] !== events[1] &&
        events.some(
          (event) => event && after.calendar.get(event.calendarId)?.accountId === account.id,
        )
      );
    }),
  );
}
