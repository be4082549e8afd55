import type { CalendarAccount, DeviceCalendar, DeviceCalendarListing } from '@daylark/core';
import { ne } from 'drizzle-orm';

import { selectRecords } from '../../db/records.ts';
import type { UserTransaction } from '../../db/runUserTransaction.ts';
import { reconcileCalendars } from '../calendars/reconcileCalendars.ts';
import { getSyncWindow } from '../calendars/syncWindow.ts';
import { calendarAccounts } from '../calendars/tables.ts';

/** Android names a source after its address. iOS names it "Gmail", and its primary calendar so. */
function findMirroredSources(
  deviceCalendars: readonly DeviceCalendar[],
  providerAccounts: readonly CalendarAccount[],
): Set<string> {
  const addresses = new Set(providerAccounts.map(({ name }) => name.toLowerCase()));
  const matchingCalendars = deviceCalendars.filter(
    ({ name, sourceName, writable }) =>
      addresses.has(sourceName.toLowerCase()) ||
      (writable && !sourceName.includes('@') && addresses.has(name.toLowerCase())),
  );
  return new Set(matchingCalendars.map(({ sourceName }) => sourceName));
}

/** A new calendar starts off if it mirrors a connected account, and not busy if it is read-only. */
export async function saveCalendarList(
  tx: UserTransaction,
  accountId: string,
  deviceCalendars: readonly DeviceCalendar[],
): Promise<DeviceCalendarListing> {
  const condition = ne(calendarAccounts.provider, 'device');
  const providerAccounts = await selectRecords(tx.db, 'calendarAccount', tx.user.id, condition);
  const mirroredSources = findMirroredSources(deviceCalendars, providerAccounts);
  const externalCalendars = deviceCalendars.map((calendar) => {
    const visible = !mirroredSources.has(calendar.sourceName);
    return { ...calendar, visible, affectsAvailability: visible && calendar.writable };
  });
  const calendars = await reconcileCalendars(tx, accountId, externalCalendars);
  return { calendars, window: getSyncWindow(tx.now) };
}
