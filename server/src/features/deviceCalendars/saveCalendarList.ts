import type {
  Calendar,
  CalendarAccount,
  DeviceCalendar,
  DeviceCalendarListing,
} from '@daylark/core';
import { eq, ne } from 'drizzle-orm';

import { selectRecords } from '../../db/records.ts';
import type { UserTransaction } from '../../db/runUserTransaction.ts';
import { reconcileCalendars } from '../calendars/reconcileCalendars.ts';
import { getSyncWindow } from '../calendars/syncWindow.ts';
import { calendarAccounts, calendars } from '../calendars/tables.ts';
import { executeEdit } from '../edits/executeEdit.ts';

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

/**
 * A full sync on iOS replaces a calendar's id. Its settings pass to the one new calendar of the same
 * name and colour. Its events pass only when an upload lists them, since they would count as deleted
 * if that is another calendar after all.
 */
async function transferSettings(
  tx: UserTransaction,
  previousCalendars: readonly Calendar[],
  listedCalendars: readonly Calendar[],
): Promise<Calendar[]> {
  const listAbsent = (source: readonly Calendar[], other: readonly Calendar[]): Calendar[] =>
    source.filter(({ id }) => !other.some((calendar) => calendar.id === id));
  const removedCalendars = listAbsent(previousCalendars, listedCalendars);
  const addedCalendars = listAbsent(listedCalendars, previousCalendars);
  const updatedCalendars = new Map<string, Calendar>();
  for (const added of addedCalendars) {
    const isSame = ({ name, color, writable }: Calendar): boolean =>
      name === added.name && color === added.color && writable === added.writable;
    const [removed, ...otherMatches] = removedCalendars.filter(isSame);
    if (!removed || otherMatches.length > 0 || addedCalendars.filter(isSame).length > 1) continue;
    const { visible, affectsAvailability, isDefaultWrite } = removed;
    const fields = { visible, affectsAvailability, ...(isDefaultWrite && { isDefaultWrite }) };
    await executeEdit(tx, { type: 'updateCalendar', id: added.id, fields });
    updatedCalendars.set(added.id, { ...added, ...fields });
  }
  return listedCalendars.map((calendar) => updatedCalendars.get(calendar.id) ?? calendar);
}

/** A new calendar starts off if hidden or a connected account's mirror, and not busy if read-only. */
export async function saveCalendarList(
  tx: UserTransaction,
  accountId: string,
  deviceCalendars: readonly DeviceCalendar[],
): Promise<DeviceCalendarListing> {
  const condition = ne(calendarAccounts.provider, 'device');
  const providerAccounts = await selectRecords(tx.db, 'calendarAccount', tx.user.id, condition);
  const mirroredSources = findMirroredSources(deviceCalendars, providerAccounts);
  const externalCalendars = deviceCalendars.map((calendar) => {
    const visible = !calendar.isHidden && !mirroredSources.has(calendar.sourceName);
    return { ...calendar, visible, affectsAvailability: visible && calendar.writable };
  });
  const previousCalendars = await selectRecords(
    tx.db,
    'calendar',
    tx.user.id,
    eq(calendars.accountId, accountId),
  );
  const listedCalendars = await reconcileCalendars(tx, accountId, externalCalendars);
  return {
    calendars: await transferSettings(tx, previousCalendars, listedCalendars),
    window: getSyncWindow(tx.now),
  };
}
